import {AppState} from 'react-native';

/** Calls back whenever the app, or its browser tab, returns to view. Returns the way to stop. */
export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      listener();
    }
  });
  return () => subscription.remove();
}

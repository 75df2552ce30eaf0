import type {FollowBackButton} from './backButton.types';

const depthOfEntry = (): number => window.history.state?.depth ?? 0;

/**
 * The browser's history gets an entry for each open screen. They all have the app's one address, so
 * that it shows no record's id.
 */
export const followBackButton: FollowBackButton = navigation => {
  window.history.replaceState(null, '');
  let depth = 0;

  function addEntries() {
    const screens = navigation.getRootState()?.index ?? 0;
    while (depth < screens) window.history.pushState({depth: ++depth}, '');
  }

  function follow() {
    const isBack = depthOfEntry() < depth;
    depth = depthOfEntry();
    if (!isBack) return;
    // react-native-web closes a dialog only for this key.
    if (document.querySelector('[aria-modal]'))
      document.dispatchEvent(new KeyboardEvent('keydown', {key: 'Escape'}));
    else if (navigation.canGoBack()) navigation.goBack();
    addEntries();
  }

  const stopAdding = navigation.addListener('state', addEntries);
  window.addEventListener('popstate', follow);
  return () => {
    stopAdding();
    window.removeEventListener('popstate', follow);
  };
};

/** Reports each key that is pressed, such as `7` or `Backspace`. Returns the way to stop. */
export function onHardwareKey(listener: (key: string) => void) {
  const report = ({key, ctrlKey, metaKey, altKey}: KeyboardEvent) =>
    ctrlKey || metaKey || altKey || listener(key);
  document.addEventListener('keydown', report);
  return () => document.removeEventListener('keydown', report);
}

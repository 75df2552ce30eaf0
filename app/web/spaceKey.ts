const CONTROLS =
  'div:is([role=checkbox], [role=switch], [role=radio], [role=tab], [role=menuitem])';

// react-native-web lets the space bar press only buttons. Keyboard users expect it of these too.
document.addEventListener('keydown', event => {
  const {key, target, repeat} = event;
  if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CONTROLS)) return;
  event.preventDefault();
  if (!repeat) target.click();
});

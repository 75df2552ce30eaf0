const ROW_BUTTON = '[role=cell] > button';

// The arrows, Home and End move between the rows of a table.
document.addEventListener('keydown', event => {
  const {key, target} = event;
  if (!(target instanceof HTMLElement)) return;
  const rows = [
    ...(target.closest('[role=table]')?.querySelectorAll<HTMLElement>(ROW_BUTTON) ?? []),
  ];
  const at = rows.indexOf(target);
  const next = rows[{ArrowDown: at + 1, ArrowUp: at - 1, Home: 0, End: rows.length - 1}[key] ?? -1];
  if (!next) return;
  event.preventDefault();
  next.focus();
});

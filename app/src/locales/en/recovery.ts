export const recovery = {
  title: 'After the restore',
  waitingRow: 'The restored server is waiting for phones',
  why: 'The server was restored from a backup',
  whyDetail:
    'Phones bring back the work done since, in its first order. New work waits on the phones until all of it is back.',
  awaited: 'Phones still awaited',
  awaitedDetail: 'Must open the app where there is a signal',
  awaitedOwn: 'Open the app on your other phone or browser',
  waiting: 'Work that waits for them',
  saves_one: '{{count}} save',
  saves_other: '{{count}} saves',
  savesWithCash_one: '{{count}} save, with {{cash}} collected',
  savesWithCash_other: '{{count}} saves, with {{cash}} collected',
  unknownOfficer: 'An officer added since the backup',
  proceed: 'Go on without them',
  question: 'Go on without these phones?',
  questionDetail:
    'Their work since the backup will be missing from the books. If one returns later, its work is judged as new, and you may be asked about it again.',
  confirm: 'Go on',
  done: 'Nothing is awaited',
  doneDetail: 'The server has all the work that phones have told it of.',
};

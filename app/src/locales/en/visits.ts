export const visits = {
  title: 'Visits',
  record: 'Record a visit',
  recorded: 'Visit recorded',
  empty: 'No visits yet',
  emptyDetail: 'Each visit is noted with its time and place, also offline.',
  purpose: 'Purpose',
  note: 'Note',
  by: '{{date}}, {{time}} · {{officer}}',
  noPosition: 'No location',
  showAll: 'Show all {{count}}',
  position: {
    finding: 'Finding your location…',
    located: 'Location found, to ±{{meters}}\u00a0m',
    noSignal: 'No GPS signal. The visit is saved without a location.',
    off: 'Location is off or not allowed. The visit is saved without it.',
  },
} as const;

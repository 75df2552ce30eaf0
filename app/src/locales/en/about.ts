export const about = {
  title: 'About',
  branch: 'Branch',
  currency: 'Currency',
  timeZone: 'Time zone',
  version: 'Version {{version}}',
} as const;

export const about = {
  title: 'About',
  branch: 'Branch',
  currency: 'Currency',
  timeZone: 'Time zone',
  server: 'Server',
  offlineUntil: 'Works offline until',
  version: 'Version {{version}}',
} as const;

export const map = {
  of: 'Map of {{places}}',
  meters: '{{length}} m',
  kilometers: '{{length}} km',
  north: 'N',
} as const;

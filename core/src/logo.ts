/** The sprout of the launcher icon, as SVG paths, for the app and the server's sign-in page. */
export const LOGO = {
  viewBox: '26 24 58 58',
  leaves: 'M53,58C41,59 32,52 32,40C44,39 53,46 53,58ZM55,52C54,39 63,31 77,31C78,44 69,53 55,52Z',
  stem: 'M54,76L54,58C54,52 57,47 63,43M54,62C52,57 49,53 44,50M43,76L65,76',
};

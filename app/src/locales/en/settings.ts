export const settings = {
  title: 'Branch settings',
  requiresPin: 'Each phone locks at launch and after five idle minutes.',
  masksAadhaar:
    'A new Aadhaar number is checked, and only its last four digits are kept. The client then needs a second card.',
  complaintsContact: 'A name and phone number, printed on every loan card.',
};

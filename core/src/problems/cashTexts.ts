/** Why a payment or a handover is refused. */
export const cashTexts = {
  notToday: "A payment is dated the day on which it is saved. Check the phone's clock.",
  referenceUsed: 'Another payment has this reference. Check it against the message.',
  referenceWithCash: 'Only mobile money has a reference.',
  correctionNeedsNote: 'Say in the note why the amount is corrected.',
};

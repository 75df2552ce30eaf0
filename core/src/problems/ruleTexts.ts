/** Why a change is refused although each of its values is well formed. */
export const ruleTexts = {
  forbidden: 'You do not have access to this.',
};

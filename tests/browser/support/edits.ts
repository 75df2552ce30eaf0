import type {Phone} from './phone';
import {openProfile} from './profile';

/** Edits one of Zoya's personal details, and returns to Home. */
export async function editZoya(phone: Phone, label: string, text: string) {
  await openProfile(phone);
  await phone.tap('Edit personal details');
  await phone.field(label).fill(text);
  await phone.tap('Save');
  await phone.see('Not synced');
  await phone.backToHome();
}

export const updateOf = (entity: string, recordId: string, payload: object) => ({
  ...{entity, recordId, payload},
  ...{op: 'update', baseVersion: 1},
});

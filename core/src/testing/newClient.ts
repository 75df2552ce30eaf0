import type {Fields} from '../records/record';

const ASHA = {firstName: 'Asha', lastName: 'Devi', dateOfBirth: '1990-03-14', gender: 'female'};
export const HOME = {type: 'home', village: 'Rampur', district: 'Gaya'};

/** The three creates of the smallest onboarding. The identifier is a passport unless told. */
export function newClient(
  [clientId, identifierId, addressId]: [string, string, string],
  client: Fields,
  identifier: Fields,
  address?: Fields,
) {
  const create = <const Name>(entity: Name, recordId: string, payload: Fields) =>
    ({op: 'create', entity, recordId, payload}) as const;
  return [
    create('client', clientId, {...ASHA, ...client}),
    create('identifier', identifierId, {clientId, type: 'passport', ...identifier}),
    create('address', addressId, {clientId, ...HOME, ...address}),
  ] as const;
}

import {z} from 'zod';
import {type Address, addressSchema, addressTexts} from './address';
import {textsForm, toTypedTexts} from './optionalTexts';

export type Pin = {lat: number; lng: number; accuracyM?: number};

export const pinOf = ({lat, lng, accuracyM}: Partial<Pin>): Pin | null =>
  lat === undefined || lng === undefined ? null : {lat, lng, accuracyM};

/** A pin as a record's fields. Without one, all three are cleared. */
export const pinColumns = (pin: Pin | null) => ({
  lat: pin?.lat ?? null,
  lng: pin?.lng ?? null,
  accuracyM: pin?.accuracyM ?? null,
});

/** Gives the fields of an address, for a creation or a revision. */
export const addressForm = addressSchema
  .pick({type: true, village: true, district: true})
  .extend({...textsForm(addressTexts).shape, pin: z.custom<Pin | null>()})
  .transform(({pin, ...fields}) => ({...fields, ...pinColumns(pin)}));

export type TypedAddress = z.input<typeof addressForm>;

export function toTypedAddress(address: Partial<Address>): TypedAddress {
  const {type = 'home', village = '', district = ''} = address;
  return {type, village, district, ...toTypedTexts(addressTexts, address), pin: pinOf(address)};
}

export const BLANK_ADDRESS = toTypedAddress({});

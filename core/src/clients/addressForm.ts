import {z} from 'zod';
import {type Address, addressSchema} from '../entities/address';
import {lineField} from '../entities/fields';
import {clearable} from './formSchema';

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
  .extend({
    line: clearable(lineField),
    landmark: clearable(lineField),
    pin: z.custom<Pin | null>(),
  })
  .transform(({pin, ...fields}) => ({...fields, ...pinColumns(pin)}));

export type TypedAddress = z.input<typeof addressForm>;
export const BLANK_ADDRESS: TypedAddress = {
  type: 'home',
  village: '',
  district: '',
  line: '',
  landmark: '',
  pin: null,
};

export function toTypedAddress(address: Omit<Address, 'id' | 'version'>): TypedAddress {
  const {type, village, district, line = '', landmark = ''} = address;
  return {type, village, district, line, landmark, pin: pinOf(address)};
}

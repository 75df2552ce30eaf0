import type {Random} from '@field/core/testing/random';
import {addDaysTo, type IsoDate} from '@field/core/values/dates';
import type {Point} from '@field/core/values/geo';
import {judgeIdentifier} from '@field/core/values/identifiers';
import type {SampleAuthor} from './author';
import {LANDMARKS, MEN, OCCUPATIONS, SURNAMES, WOMEN} from './names';

export type Place = Point & {centerId: string; village: string; district: string};

export const madeUpPhone = (random: Random) => `+9181234${random.digits(5)}`;

export const near = ({lat, lng}: Point, degrees: number, random: Random): Point => {
  const shifted = (value: number) => Number((value + (random.float() - 0.5) * degrees).toFixed(6));
  return {lat: shifted(lat), lng: shifted(lng)};
};

/** Distinct for each serial, yet with no visible order. */
const scrambled = (serial: number) =>
  String((serial * 7_368_787 + 1_234_567) % 1e7).padStart(7, '0');

/** Numbers that start with 9999 are for tests, and belong to nobody. */
export function madeUpAadhaar(serial: number): string {
  const candidates = Array.from({length: 10}, (_, digit) => `9999${scrambled(serial)}${digit}`);
  const isValid = (value: string) => judgeIdentifier('nationalId', value, 'IN') === 'valid';
  return candidates.find(isValid) ?? `9999${scrambled(serial)}0`;
}

export const madeUpVoterId = (serial: number) => `ZZB${scrambled(serial)}`;

type Recorder = Pick<SampleAuthor, 'create'> & {startUnit(): Recorder};

type Onboarding = {serial: number; place: Place; groupId?: string; today: IsoDate; random: Random};

/** One client with her identifiers, addresses and family, as one unit. Returns her id. */
export function onboard(author: Recorder, {serial, place, groupId, today, random}: Onboarding) {
  const yearsAgo = (min: number, max: number) =>
    addDaysTo(today, -random.int(min * 365, max * 365));
  const sometimes = <T>(probability: number, make: () => T) =>
    random.chance(probability) ? make() : undefined;
  const isWoman = random.chance(0.94);
  const lastName = isWoman ? random.pick(SURNAMES) : 'Kumar';
  const clientId = author.startUnit().create('client', {
    firstName: random.pick(isWoman ? WOMEN : MEN),
    lastName,
    relativeName: serial % 3 === 0 ? `${MEN[serial % MEN.length]} Lal` : undefined,
    gender: isWoman ? 'female' : 'male',
    dateOfBirth: yearsAgo(22, 62),
    birthDateEstimated: sometimes(0.12, () => true),
    phone: sometimes(0.85, () => madeUpPhone(random)),
    status: 'pending',
    centerId: place.centerId,
    groupId,
  });
  author.create('identifier', {clientId, type: 'nationalId', value: madeUpAadhaar(serial)});
  if (random.chance(0.45)) {
    author.create('identifier', {clientId, type: 'voterId', value: madeUpVoterId(serial)});
  }
  if (random.chance(0.05)) {
    const expiry = addDaysTo(today, random.int(-200, 600));
    author.create('identifier', {
      clientId,
      type: 'passport',
      value: `Z${scrambled(serial)}`,
      expiry,
    });
  }
  const {village, district} = place;
  for (const type of random.chance(0.5) ? (['home', 'business'] as const) : (['home'] as const)) {
    author.create('address', {
      clientId,
      type,
      village,
      district,
      line: `${type === 'home' ? 'House' : 'Stall'} ${random.int(1, 240)}, Ward ${random.int(1, 12)}`,
      landmark: sometimes(0.4, () => random.pick(LANDMARKS)),
      isPrimary: type === 'home',
      ...sometimes(0.85, () => ({...near(place, 0.012, random), accuracyM: random.int(5, 30)})),
    });
  }
  author.create('familyMember', {
    clientId,
    name: `${random.pick(isWoman ? MEN : WOMEN)} ${isWoman ? 'Kumar' : 'Devi'}`,
    relation: 'spouse',
    occupation: random.pick(OCCUPATIONS),
  });
  for (let children = random.int(1, 2); children > 0; children--) {
    author.create('familyMember', {
      clientId,
      name: random.pick(random.chance(0.5) ? WOMEN : MEN),
      relation: 'child',
      dateOfBirth: sometimes(0.7, () => yearsAgo(3, 17)),
      isDependent: true,
    });
  }
  return clientId;
}

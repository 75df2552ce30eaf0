import {SETTINGS_ID} from '../branch/branchSettings';
import {create, idsOf, MemoryBranch, onboarding, remove, update} from '../testing/memoryBranch';
import {clientWithMemberNumber} from './client';

const [ASHA, GITA] = ['asha', 'gita'].map(name => idsOf(name).clientId);
const NEEDS_CARD = {code: 'needsSecondCard', field: 'value'};
const aadhaar = (clientId: string, value: string) =>
  create('identifier', `aadhaar-${clientId}`, {clientId, type: 'nationalId', value});
const onboardingWith = (value: string) => onboarding('hema').with(1, aadhaar('client-hema', value));

let branch: MemoryBranch;
beforeEach(() => void (branch = new MemoryBranch()));
const cardOf = (clientId: string) => branch.book.get('identifier', `aadhaar-${clientId}`);

describe('a masked Aadhaar number', () => {
  test('is not unique, and not unverified', () => {
    for (const id of [ASHA, GITA]) branch.save([aadhaar(id, 'xxxx xxxx 2346')]);
    expect(cardOf(GITA).value).toBe('XXXXXXXX2346');
    expect(cardOf(GITA).unverified).toBeUndefined();
  });

  test('never becomes the only identifier', () => {
    const masked = {type: 'nationalId', value: 'XXXX XXXX 2346'};
    expect(branch.attempt(onboardingWith(masked.value))).toEqual(NEEDS_CARD);
    expect(branch.attempt([update('identifier', 'card-of-gita', masked)])).toEqual(NEEDS_CARD);
    branch.save([aadhaar(GITA, masked.value)]);
    expect(branch.attempt([remove('identifier', 'card-of-gita')])).toEqual(NEEDS_CARD);
  });

  test('is what a masking branch keeps of each new number, after checking it', () => {
    branch.save([aadhaar(ASHA, '234123412346')]);
    branch.save([create('branchSettings', SETTINGS_ID, {masksAadhaar: true})]);
    branch.save([aadhaar(GITA, '999941057059')]);
    branch.save(onboardingWith('999941057058'));
    for (const id of [ASHA, 'client-hema'])
      branch.save([update('identifier', cardOf(id).id, {expiry: '2030-01-01'})]);
    expect(
      [ASHA, GITA, 'client-hema'].map(id => [cardOf(id).value, cardOf(id).unverified]),
    ).toEqual([
      ['234123412346', undefined],
      ['XXXXXXXX7059', true],
      ['XXXXXXXX7058', undefined],
    ]);
  });
});

test('a short number and phone from release 0.1.0 are still taken', () => {
  branch.save([aadhaar(GITA, '5678'), update('client', GITA, {phone: '+9198765432'})]);
  expect(cardOf(GITA)).toMatchObject({value: '5678', unverified: true});
});

describe('a member number', () => {
  const numbering = (id: string, memberNumber: string | null) =>
    update('client', id, {memberNumber});
  beforeEach(() => branch.save([numbering(ASHA, 'RP-1/23')]));

  test.each(['RP-1/23', 'rp 1-23', 'RP१/२३'])('%s is taken', text => {
    expect(branch.attempt([numbering(GITA, text)])).toEqual({
      code: 'memberNumberTaken',
      field: 'memberNumber',
    });
    expect(clientWithMemberNumber(branch.book, text).id).toBe(ASHA);
  });

  test.each(['RP-12/3', 'RP123', '1/23'])('%s is another one', text => {
    expect(branch.attempt([numbering(GITA, text)])).toBeUndefined();
  });

  test('is free again once it is cleared', () => {
    expect(branch.attempt([numbering(GITA, 'RP-1/23'), numbering(ASHA, null)])).toBeUndefined();
  });
});

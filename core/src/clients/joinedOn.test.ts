import {MemoryBranch, NEXT_WEEK, OFFICER, onboarding, update} from '../testing/memoryBranch';

const elder = (joinedOn?: string) => onboarding('uma', {dateOfBirth: '1940-01-01', joinedOn});

test('the age limits hold on the day of joining, where that is given', () => {
  const branch = new MemoryBranch();
  expect(branch.attempt(elder())).toMatchObject({code: 'ageOutOfRange'});
  expect(branch.attempt(elder('2016-01-01'))).toMatchObject({params: {age: 76}});
  expect(branch.attempt(elder('2015-12-31'))).toBeUndefined();
  const earlier = update('client', 'client-uma', {joinedOn: '1957-01-01'});
  expect(branch.attempt([earlier])).toMatchObject({params: {age: 17}});
});

test('only an administrator gives that day, and it is not in the future', () => {
  const branch = new MemoryBranch();
  const field = 'joinedOn';
  expect(branch.attempt(elder('2010-01-01'), {actor: OFFICER})).toEqual({code: 'forbidden', field});
  expect(branch.attempt(elder(NEXT_WEEK))).toEqual({code: 'inTheFuture', field});
});

import {MemoryBranch, onboarding, OTHER_CENTER} from '@field/core/testing/memoryBranch';
import {distinctName} from './clientName';

test('only namesakes of one center are told apart, by relative or else by member number', () => {
  const branch = new MemoryBranch();
  const names = Object.entries({
    hema: {relativeName: 'Ramesh', memberNumber: '0101'},
    indu: {memberNumber: '0102'},
    jaya: {},
    kala: {relativeName: 'Mahesh', centerId: OTHER_CENTER},
  }).map(([name, fields]) => {
    branch.save(onboarding(name, {firstName: 'Sunita', ...fields}));
    return name;
  });
  const {book} = branch;
  expect(names.map(name => distinctName(`client-${name}`, book))).toEqual([
    'Sunita Rao (c/o Ramesh)',
    'Sunita Rao (0102)',
    'Sunita Rao',
    'Sunita Rao',
  ]);
});

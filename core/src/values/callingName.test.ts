import {callingName} from './callingName';

test.each([
  ['Ravi Kumar', 'Ravi'],
  ['K. Lakshmi', 'Lakshmi'],
  ['K.S.Lakshmi', 'Lakshmi'],
  ['K Lakshmi', 'Lakshmi'],
  ['KS Lakshmi', 'Lakshmi'],
  ['Lakshmi K.', 'Lakshmi'],
  ['RAM KUMAR', 'RAM'],
  ['Om Prakash', 'Om'],
  ['Md. Irfan', 'Irfan'],
  ['Smt Sunita Devi', 'Sunita'],
  ['के. लक्ष्मी', 'लक्ष्मी'],
  ['A. K.', 'A. K.'],
])('%s is greeted as %s', (name, expected) => expect(callingName(name)).toBe(expected));

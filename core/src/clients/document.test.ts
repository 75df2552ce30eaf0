import {documentNameOf} from './document';

test.each([
  ['Loan.2027.final.jpeg', 'Loan.2027.final'],
  [`${'a'.repeat(120)}.pdf`, 'a'.repeat(100)],
  ['.pdf', undefined],
  [undefined, undefined],
])("a file's name gives a document its own (%#)", (fileName, name) => {
  expect(documentNameOf(fileName)).toBe(name);
});

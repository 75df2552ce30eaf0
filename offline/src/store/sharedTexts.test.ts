import {ConfirmedBook} from './confirmedBook';

test('sharing texts changes no record, and reads no history, while pulls go on between its steps', () => {
  const book = new ConfirmedBook();
  const load = jest.fn();
  book.deferLoad({run: load, mayAdd: () => true});
  book.put('client', {id: 'client-0', version: 1, centerId: 'center-elsewhere'});
  const addressAt = (index: number) => ({
    ...{id: `address-${index}`, version: 1, clientId: `client-${index % 2}`},
    ...{village: index % 3 ? 'Rampur' : 'client-0', line: '', lat: 24.8},
  });
  const addresses = Array.from({length: 700}, (_, index) => addressAt(index));
  for (const address of addresses) book.put('address', address);

  let steps = 0;
  while (book.shareSomeTexts()) book.forget('address', `address-${699 - steps++}`);
  expect(steps).toBe(2);
  expect(book.all('address')).toEqual(Array.from({length: 698}, (_, index) => addressAt(index)));
  expect(book.get('address', 'address-5')).toBe(addresses[5]);
  expect(load).not.toHaveBeenCalled();
});

import fc from 'fast-check';
import {emptyBook} from '../entities';
import {lookAlikesOf, sharersOfPhone} from './lookAlikes';
import {createClientSearch} from './search';
import {suggestVillages} from './villages';

function bookOf(...clients: Record<string, unknown>[]) {
  const book = emptyBook();
  clients.forEach((client, index) => book.put('client', {id: `c${index}`, version: 1, ...client}));
  return book;
}

const namesOf = (clients: {displayName: string}[]) => clients.map(each => each.displayName);

describe('search', () => {
  const book = bookOf(
    {displayName: 'Ma Nu', centerId: 'east', groupId: 'lotus', status: 'active'},
    {displayName: 'Anu Gurung', phone: '+9779841234567', centerId: 'east', status: 'pending'},
    {displayName: 'José  Ñúñez', centerId: 'west', status: 'active'},
    {displayName: 'सुनीता देवी', centerId: 'west', status: 'closed'},
  );
  book.put('identifier', {id: 'i1', version: 1, clientId: 'c3', value: 'K1234999'});
  book.put('identifier', {id: 'i2', version: 1, clientId: 'c0', value: 'GURUNGX7'});
  const find = (query: string, filters = {}) => namesOf(createClientSearch()(book, query, filters));

  test.each([
    ['nu', ['José  Ñúñez', 'Ma Nu', 'Anu Gurung']],
    ['  NU   ma ', ['Ma Nu']],
    ['manu', ['Ma Nu']],
    ['nunez jose', ['José  Ñúñez']],
    ['देवी', ['सुनीता देवी']],
    ['9841234567', ['Anu Gurung']],
    ['984-1234567', ['Anu Gurung']],
    ['009779841234567', ['Anu Gurung']],
    ['९८४१२३', ['Anu Gurung']],
    ['k 1234-999', ['सुनीता देवी']],
    ['४९९९', ['सुनीता देवी']],
    ['gurung', ['Anu Gurung']],
    ['.*(', ['Anu Gurung', 'José  Ñúñez', 'Ma Nu', 'सुनीता देवी']],
    ['zed', []],
  ])('%s', (query, names) => expect(find(query)).toEqual(names));

  test('filters narrow each other and the query', () => {
    expect(find('', {centerId: 'east'})).toEqual(['Anu Gurung', 'Ma Nu']);
    expect(find('', {groupId: 'lotus'})).toEqual(['Ma Nu']);
    expect(find('nu', {centerId: 'west', status: 'active'})).toEqual(['José  Ñúñez']);
  });

  test('an index that has followed edits answers as a new one does', () => {
    const name = fc.constantFrom('Asha Devi', 'Devi Asha', 'Ma Nu', 'Zoë Das', undefined);
    const edits = fc.array(fc.tuple(fc.nat(6), name, fc.constantFrom('', 'de', 'zoe')));
    const property = fc.property(edits, steps => {
      const [changing, search] = [emptyBook(), createClientSearch()];
      for (const [id, displayName, query] of steps) {
        if (displayName) changing.put('client', {id: `c${id}`, version: 1, displayName});
        else changing.forget('client', `c${id}`);
        expect(search(changing, query)).toEqual(createClientSearch()(changing, query));
      }
    });
    fc.assert(property, {seed: 1});
  });
});

describe('look-alikes', () => {
  const book = bookOf(
    {displayName: 'Sunita Devi', dateOfBirth: '1992-03-14', phone: '+254712123456'},
    {displayName: 'Sunita Devi', dateOfBirth: '1968-03-14'},
    {displayName: 'Savita Devi', dateOfBirth: '1992-03-14'},
  );
  const idsFor = (person: object) =>
    lookAlikesOf(book, {name: 'Suneeta Devi', dateOfBirth: '1992-09-01', ...person}).map(c => c.id);

  test('need a similar name and a similar age', () => {
    expect(idsFor({})).toEqual(['c0']);
    expect(idsFor({dateOfBirth: '1996-07-06'})).toEqual([]);
    expect(idsFor({dateOfBirth: '1996-07-06', birthDateEstimated: true})).toEqual(['c0']);
  });

  test('a client never resembles herself', () => {
    expect(idsFor({id: 'c0'})).toEqual([]);
    expect(namesOf(sharersOfPhone(book, '+254712123456'))).toEqual(['Sunita Devi']);
    expect(sharersOfPhone(book, '+254712123456', 'c0')).toEqual([]);
  });
});

test('villages are suggested once each, with their district, until one is chosen', () => {
  const book = emptyBook();
  const known = ['Rampur Gaya', 'Rampur Gaya', 'rampur GAYA', 'Rampur Nawada', 'Balrampur Gaya'];
  known.forEach((place, index) => {
    const [village, district] = place.split(' ');
    book.put('address', {id: `a${index}`, version: 1, village, district});
  });
  expect(suggestVillages(book, {village: 'Ram', district: ''})).toEqual([
    {village: 'Rampur', district: 'Gaya'},
    {village: 'Rampur', district: 'Nawada'},
  ]);
  expect(suggestVillages(book, {village: 'Rampur', district: 'Nawada'})).toEqual([]);
});

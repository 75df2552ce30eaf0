import fc from 'fast-check';
import {emptyBook} from '../entities';
import {likelyDuplicatesOf, lookAlikesOf, sharersOfPhone} from './lookAlikes';
import {applicantMatcher, createClientSearch, filterByName} from './search';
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
    ['nu', ['Ma Nu', 'José  Ñúñez', 'Anu Gurung']],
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
    const name = fc.constantFrom(
      'Asha Devi',
      'Devi Asha',
      'Ma Nu',
      'Zoë Das',
      'zoe das',
      undefined,
    );
    const edits = fc.array(fc.tuple(fc.nat(6), name, fc.constantFrom('', 'd', 'de', 'zoe')));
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

describe('search in a register', () => {
  const book = bookOf(
    {displayName: 'सोमरी देवी', relativeName: 'बुधन मांझी', memberNumber: 'RP-1/23'},
    {displayName: 'Lakshmi Rao', phone: '+919876540034', memberNumber: '123'},
    {displayName: 'Laxmi Rao', relativeName: 'Mohan Rao', memberNumber: '12'},
    {displayName: 'चाँदनी Bano'},
    {displayName: 'उषा कांता', relativeName: 'Laxmi Narayan'},
    {displayName: 'फूलकुमारी Oraon'},
  );
  book.put('identifier', {id: 'i1', version: 1, clientId: 'c3', value: '999941050012'});
  book.put('identifier', {id: 'i2', version: 1, clientId: 'c4', value: 'XXXXXXXX7058'});
  book.put('address', {id: 'a1', version: 1, clientId: 'c1', village: 'Gaya Bazar'});
  book.put('address', {id: 'a2', version: 1, clientId: 'c1', village: 'रामपुर'});
  const search = createClientSearch();
  const find = (query: string) =>
    search(book, query)
      .map(({id}) => id)
      .join(' ');

  test.each([
    ['Somri', 'c0'],
    ['devi somari', 'c0'],
    ['Somri de', 'c0'],
    ['Som', 'c0'],
    ['r', 'c1 c2 c5'],
    ['g', ''],
    ['Rao g', 'c1'],
    ['स', 'c0'],
    ['3', 'c1 c0'],
    ['Laxmi', 'c2 c1 c4'],
    ['Lakshmi', 'c1 c2 c4'],
    ['लक्ष्मी राव', 'c1 c2'],
    ['Laks', 'c1'],
    ['चांदनी', 'c3'],
    ['Ushakanta', 'c4'],
    ['Phool Kumari', 'c5'],
    ['Budhan', 'c0'],
    ['laxmi moh', 'c2'],
    ['Rao Rampur', 'c1'],
    ['gaya', 'c1'],
    ['12', 'c2 c1'],
    ['rp 1-23', 'c0'],
    ['0012', 'c3'],
    ['०\u200d०१२', 'c3'],
    ['0034', 'c1'],
    ['९८७\u200c६५', 'c1'],
    ['xxxx xxxx 0012', 'c3'],
    ['9999 4105 7058', 'c4'],
    ['xxxx', ''],
    ['Sima', ''],
  ])('%s finds %s', (query, ids) => expect(find(query)).toBe(ids));

  test('a changed village is followed, with or without a warm-up', () => {
    for (const village of ['Dobhi', 'Konch']) {
      book.put('address', {id: 'a3', version: 1, clientId: 'c0', village});
      if (village === 'Dobhi') Array.from(search.warmUp(book));
      expect(find(village)).toBe('c0');
    }
    expect(find('Dobhi')).toBe('');
  });

  test('a draft is found as a client would be', () => {
    const draft = {
      displayName: 'सोमरी',
      phone: '098765-43210',
      villages: ['Rampur'],
      identifiers: ['9999 4105 0012'],
    };
    const queries = [
      '',
      'Somri',
      '+91 98765 43210',
      '919876543210',
      '९८७६५४',
      '050012',
      'rampur',
      'Gita',
      '555',
    ];
    expect(queries.filter(query => !applicantMatcher(query, 'IN')(draft))).toEqual(['Gita', '555']);
    expect(applicantMatcher('98765', 'IN')({...draft, phone: '987 65'})).toBe(true);
  });

  test('a list to choose from is searched across scripts too', () => {
    for (const query of ['devi somri', 'som']) {
      expect(filterByName(['सोमरी देवी', 'Gita Devi'], query, String)).toEqual(['सोमरी देवी']);
    }
  });
});

describe('look-alikes', () => {
  const book = bookOf(
    {displayName: 'Sunita Devi', dateOfBirth: '1992-03-14', phone: '+254712123456'},
    {displayName: 'Sunita Devi', dateOfBirth: '1968-03-14'},
    {displayName: 'Savita Devi', dateOfBirth: '1992-03-14'},
    {
      displayName: 'Sunita Devi',
      dateOfBirth: '1992-03-14',
      phone: '+254712123456',
      mergedIntoId: 'c0',
    },
  );
  const idsFor = (person: object) =>
    lookAlikesOf(book, {name: 'Suneeta Devi', dateOfBirth: '1992-09-01', ...person}).map(c => c.id);

  test('need a similar name and a similar age', () => {
    expect(idsFor({})).toEqual(['c0']);
    expect(idsFor({name: 'सुनीता देवी'})).toEqual(['c0']);
    expect(idsFor({dateOfBirth: '1996-07-06'})).toEqual([]);
    expect(idsFor({dateOfBirth: '1996-07-06', birthDateEstimated: true})).toEqual(['c0']);
  });

  test('for a merge they come before those who only share the phone', () => {
    const savita = {...book.get('client', 'c2'), id: 'new', phone: '+254712123456'};
    expect(likelyDuplicatesOf(book, savita).map(({id}) => id)).toEqual(['c2', 'c0']);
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

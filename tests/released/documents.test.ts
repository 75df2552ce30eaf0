import {upgradedServer} from './support/server';

test('the documents of 0.1.0 say who uploaded them, and when', async () => {
  const priya = await (await upgradedServer()).signIn('priya');
  const {document, officer} = await priya.pull();
  const added = Object.values(document).map(({officerId, at}) => [officer[officerId].role, at]);
  expect(added).toEqual(Array(2).fill(['officer', expect.any(Number)]));
});

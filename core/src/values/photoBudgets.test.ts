import {type Encoding, fitToBudget, PHOTO_BUDGETS, type PhotoShape} from './photoBudgets';

/** `detail` is a picture's bytes for each pixel, at full quality. */
async function fit(shape: PhotoShape, width: number, height: number, detail: number) {
  const alive = new Set<unknown>();
  async function encode(encoding: Encoding) {
    const {target, quality} = encoding;
    const photo = {...encoding, sizeBytes: target.width * target.height * quality * detail};
    alive.add(photo);
    return photo;
  }
  const discard = async (photo: unknown) => void alive.delete(photo);
  const photo = await fitToBudget(shape, {width, height}, {encode, discard});
  expect([...alive]).toEqual([photo]);
  return photo;
}

test.each(['portrait', 'card', 'page'] as const)(
  'a busier %s is made smaller, to fit',
  async shape => {
    const [plain, busy] = [await fit(shape, 4000, 3000, 0.05), await fit(shape, 4000, 3000, 0.3)];
    expect(plain.target.width * plain.target.height).toBe(PHOTO_BUDGETS[shape].steps[0].pixels);
    expect(busy.target.width).toBeLessThan(plain.target.width);
    expect(busy.sizeBytes).toBeLessThanOrEqual(PHOTO_BUDGETS[shape].bytes);
  },
);

test('a card that cannot fit stays readable', async () => {
  expect((await fit('card', 3000, 4000, 2)).target).toEqual({width: 840, height: 1120});
});

test('a portrait is the middle square', async () => {
  const {source} = await fit('portrait', 3000, 4001, 0.1);
  expect(source).toEqual({x: 0, y: 500, width: 3000, height: 3000});
});

test.each([
  [300, 200],
  [700, 6000],
])('a page of %d by %d keeps its size', async (width, height) => {
  expect((await fit('page', width, height, 0.1)).target).toEqual({width, height});
});

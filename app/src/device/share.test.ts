import {existsSync, readFileSync} from 'node:fs';
import Share from 'react-native-share';
import {pathOfUri} from './pickedFiles';
import {shareFile, shareText} from './share';

const lastSharedPath = () => pathOfUri(jest.mocked(Share.open).mock.lastCall![0].url!);

test('shares a file under its own name, and keeps only the latest', async () => {
  await shareFile({name: 'आशा 1/2.html', mime: 'text/html', content: '₹100'});
  const first = lastSharedPath();
  expect(first).toMatch(/shared\/आशा 1-2\.html$/);
  expect(readFileSync(first, 'utf8')).toBe('₹100');

  const content = Uint8Array.of(0, 255, 7);
  expect(await shareFile({name: 'a.bin', mime: 'application/zip', content})).toBe('offered');
  expect([...readFileSync(lastSharedPath())]).toEqual([0, 255, 7]);
  expect(existsSync(first)).toBe(false);
});

test('says when the share sheet did not open', async () => {
  jest.mocked(Share.open).mockRejectedValueOnce(new Error('No activity found'));
  expect(await shareText('Receipt')).toBe('failed');
});

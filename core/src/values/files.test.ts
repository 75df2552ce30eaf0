import {checkFile} from './files';

const outcome = (start: string, mime: string) => {
  const head = Buffer.from(start, 'latin1');
  const checked = checkFile({name: 'card', mime, sizeBytes: head.length, head});
  return checked.ok ? checked.value : checked.problem.code;
};

test.each([
  ['\xff\xd8\xff\xe1', 'IMAGE/JPG', 'image/jpeg'],
  ['\x89PNG\r\n\x1a\n', 'image/png', 'image/png'],
  ['RIFF\n\0\0\0WEBP', '', 'image/webp'],
  ['%PDF-1.7', 'application/octet-stream', 'application/pdf'],
  ['RIFF\n\0\0\0WAVE', 'image/webp', 'fileNotAsClaimed'],
  ['%PDF-1.7', 'text/html', 'application/pdf'],
  ['\x89PNG\r\n\x1a\n', 'image/jpeg', 'image/png'],
  ['GIF89a', 'image/gif', 'fileType'],
  ['', 'image/png', 'fileEmpty'],
])('%j claimed as "%s" is %s', (start, mime, expected) => {
  expect(outcome(start, mime)).toBe(expected);
});

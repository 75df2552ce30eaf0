import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {readdirSync, writeFileSync} from 'node:fs';
import {pickDocument} from './documentPicker';
import {discardPicked} from './pickedFiles';

jest.mock('@react-native-documents/picker', () => ({
  ...jest.requireActual(
    `${require('node:path').dirname(require.resolve('@react-native-documents/picker'))}/errors`,
  ),
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

function choose(details: object, content = '%PDF-') {
  const chosen = {uri: 'content://1', name: '../loan.pdf', type: 'application/pdf', size: null};
  jest.mocked(pick).mockResolvedValue([{...chosen, ...details}] as any);
  jest.mocked(keepLocalCopy).mockImplementation(async ({files: [{fileName}]}): Promise<any> => {
    writeFileSync(`${CachesDirectoryPath}/${fileName}`, content);
    return [{status: 'success', localUri: `file://${CachesDirectoryPath}/${fileName}`}];
  });
}

afterEach(() => expect(readdirSync(CachesDirectoryPath)).toEqual([]));

test('the copy gets a generated name, and is measured', async () => {
  choose({});
  const {file}: any = await pickDocument(10);
  expect(file).toMatchObject({name: '../loan.pdf', mime: 'application/pdf', sizeBytes: 5});
  expect(file.uri).toMatch(/\/[0-9a-f]{32}\.pdf$/);
  await discardPicked(file);
});

test.each([11, null])('a file over the limit is refused when its size reads %s', async size => {
  choose({size}, size ? '' : 'eleven long');
  expect(await pickDocument(10)).toEqual({kind: 'tooLarge', name: '../loan.pdf'});
});

test('a failed copy, which the library resolves, is a failure', async () => {
  choose({});
  jest.mocked(keepLocalCopy).mockResolvedValue([{status: 'error', copyError: 'offline'}] as any);
  expect(await pickDocument(10)).toEqual({kind: 'unreadable'});
});

test.each([
  ['OPERATION_CANCELED', 'cancelled'],
  ['ASYNC_OP_IN_PROGRESS', 'cancelled'],
  ['UNABLE_TO_OPEN_FILE_TYPE', 'unreadable'],
])('%s is "%s"', async (code, kind) => {
  jest.mocked(pick).mockRejectedValue({code});
  expect(await pickDocument(10)).toEqual({kind});
});

import {utils, write} from '@e965/xlsx';
import {MEGABYTE} from '@field/core/register/sheet';
import {strFromU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {readSpreadsheet} from './readSpreadsheet';

async function read(content: string | Uint8Array) {
  const [{rows}] = await readSpreadsheet(Buffer.from(content));
  return rows.map(({number, cells}) => [number, ...cells]);
}

const problemOf = (content: string | Uint8Array) => read(content).catch(error => error.problem);

const TEXT = 'Name,Village\nZoé Gonçalves,"São Tomé, Água Grande"\n';

test.each([
  ['UTF-8', TEXT],
  ['UTF-16', iconv.encode(TEXT, 'utf16')],
  ['Windows-1252', iconv.encode(TEXT, 'windows-1252')],
  ['old Mac line ends', TEXT.replaceAll('\n', '\r')],
  ['semicolons', 'Name;Village\r\nZoé Gonçalves;São Tomé, Água Grande'],
  ['a line that names the delimiter', `\ufeffsep=,\n${TEXT}`],
  ['spaces after commas', TEXT.replace(',"', ', "')],
  [
    'HTML',
    '<table><tr><td>Name</td><td>Village</td></tr><tr><td>Zoé Gonçalves</td><td>São Tomé, Água Grande</td></tr></table>',
  ],
])('text is read alike with %s', async (_, content) => {
  expect(await read(content)).toEqual([
    [1, 'Name', 'Village'],
    [2, 'Zoé Gonçalves', 'São Tomé, Água Grande'],
  ]);
});

test('rows are numbered as a spreadsheet shows them', async () => {
  expect(await read('a,b\n\n"two\nlines",c\n,\nd,e')).toEqual([
    [1, 'a', 'b'],
    [3, 'two\nlines', 'c'],
    [5, 'd', 'e'],
  ]);
});

test.each(['a,b,c\n1,"x,3\n4,5,6', 'a,b,c\n1,"x,3\n4,5,6\n7,y",9'])(
  'a stray quote hides no row',
  async text => {
    expect(await problemOf(text)).toEqual({code: 'strayQuote', row: 2});
  },
);

function workbookOf(cells: unknown[][], bookType, date1904 = false) {
  const sheet = Object.assign(utils.aoa_to_sheet(cells), {
    '!merges': [utils.decode_range('A1:A2')],
  });
  return write(
    {...utils.book_new(sheet), Workbook: {WBProps: {date1904}}},
    {type: 'buffer', bookType},
  );
}

test.each(['xlsx', 'xls'])(
  'an .%s file gives values, dates, errors and merged cells',
  async type => {
    const formatted = (v: number, z: string) => ({t: 'n', v, z});
    const cells = [
      ['Silao', 234123412346, formatted(71, '0000'), {t: 'e', v: 42}],
      [
        null,
        formatted(46386, 'dd/mm/yy'),
        formatted(0.395833333, 'h:mm'),
        formatted(13000.5, '#,##0'),
      ],
    ];
    expect(await read(workbookOf(cells, type))).toEqual([
      [1, 'Silao', 234123412346, '0071', '#N/A'],
      [2, 'Silao', {date: '2026-12-30'}, '9:30', 13000.5],
    ]);
  },
);

test('dates may count from 1904, and a formula without a result is no empty cell', async () => {
  const cells = [
    [
      {t: 'n', v: 44924, z: 'dd/mm/yy'},
      {t: 'n', f: 'A1+1', v: 7},
    ],
  ];
  const parts = unzipSync(workbookOf(cells, 'xlsx', true));
  const sheet = 'xl/worksheets/sheet1.xml';
  parts[sheet] = new Uint8Array(
    Buffer.from(strFromU8(parts[sheet]).replace('<v>7</v>', '<v></v>')),
  );
  expect(await read(zipSync(parts))).toEqual([[1, {date: '2026-12-30'}, '#FORMULA!']]);
});

describe('limits', () => {
  function zipDeclaring(size?: number) {
    const xml = '<row><c><v>1</v></c></row>'.repeat(100_002);
    const zip = Buffer.from(
      zipSync({'xl/worksheets/sheet1.xml': new Uint8Array(Buffer.from(xml))}, {level: 1}),
    );
    if (size) zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24);
    return zip;
  }

  test.each([
    ['registerTooLarge', () => Buffer.alloc(30 * MEGABYTE + 1)],
    ['tooManyRows', () => 'a,b\n'.repeat(100_002)],
    ['tooManyRows', () => zipDeclaring()],
    ['tooManyColumns', () => 'a,'.repeat(201)],
    ['unzipsTooLarge', () => zipDeclaring(419 * MEGABYTE)],
    ['notASpreadsheet', () => zipDeclaring(1000)],
    ['notASpreadsheet', () => workbookOf([['a']], 'xlsx').subarray(0, 900)],
  ])('a file is refused as %s', async (code, make) => {
    expect(await problemOf(make())).toMatchObject({code});
  });
});

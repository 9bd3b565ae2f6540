import { buffer as readAllBytes } from 'node:stream/consumers';

import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { ZipFile } from 'yazl';

import { limits } from '@scheduling/domain/api/limits';

import { createDateCell, createTimeCell, toCsv, toWorkbook } from '../support/imports';
import { setUpServer } from '../support/set-up-server';
import { createTestCompany } from '../support/test-company';

const server = await setUpServer();
const { manager } = await createTestCompany(server);

async function previewFile(operationName, fileContent, answers?) {
  const input = { dryRun: true, fileContent: await fileContent, answers: JSON.stringify(answers) };
  return (await manager.request(operationName, input)).body;
}

it.each(
  Object.entries({
    commas: 'Name,Address,Latitude,Longitude\nKöln Süd,"Ring 2, Köln",50.92,6.95\n',
    'semicolons under a title':
      'Sites, 2027, all\n\nName;Address;Lat;Lon\nKöln Süd;Ring 2, Köln;50,92;6,95',
    'tabs and mixed line ends':
      '\ufeffSITE\tAddress\tGPS\r\n\rKöln Süd\tRing 2, Köln\t50.92, 6.95\n',
    'a separator line and an extra column':
      'sep=|\nClient|Lng|Lat|Address|Name\nX|6.95|50.92|Ring 2, Köln|Köln Süd',
    'spaces before quotes':
      'Name, Address, Latitude, Longitude\n"Köln Süd", "Ring 2, Köln", 50.92, 6.95',
  }),
)('reads CSV with %s', async (_, text) => {
  const { rows } = await previewFile('importSites', Buffer.from(text));

  expect(rows).toMatchObject([
    { action: 'new', values: { name: 'Köln Süd', address: 'Ring 2, Köln', lat: 50.92, lng: 6.95 } },
  ]);
});

describe('a workbook', () => {
  const SITES = [
    ['Name', 'Address', 'Latitude', 'Longitude'],
    ['Depot', 'Ring 2', 50.92, 6.95],
  ];

  it('has its date and time cells read as wall-clock values', async () => {
    const Plan = [
      ['Name', 'Site', 'Date', 'Start', 'End'],
      [
        42,
        'Harbour Gate',
        createDateCell('2027-06-03T00:00'),
        createTimeCell(16 + 1 / 3),
        createTimeCell(24),
      ],
    ];

    const { rows } = await previewFile('importShifts', toWorkbook({ Plan }));

    expect(rows[0].values).toMatchObject({
      fullName: 'Amira Haddad',
      startAt: '2027-06-03T14:20:00.000Z',
      endAt: '2027-06-03T22:00:00.000Z',
    });
  });

  it('has a start cell of 24:00 read as the end of its day', async () => {
    const Plan = [
      ['Name', 'Site', 'Date', 'Start', 'End'],
      ['Amira Haddad', 'Harbour Gate', '2027-06-03', createTimeCell(24), createTimeCell(8)],
    ];

    const { rows } = await previewFile('importShifts', toWorkbook({ Plan }));

    expect(rows[0].values.startAt).toBe('2027-06-03T22:00:00.000Z');
  });

  it('has its only table read without a question', async () => {
    const report = await previewFile(
      'importSites',
      toWorkbook({ Cover: [['Our sites']], North: SITES }),
    );

    expect(report).toMatchObject({ questions: [], counts: { new: 1 } });
  });

  it('raises a question when it has two tables', async () => {
    const report = await previewFile('importSites', toWorkbook({ North: SITES, South: SITES }));

    expect(report).toMatchObject({ questions: [{ id: 'sheet', answer: null }], rows: [] });
  });

  it('has the chosen sheet read', async () => {
    const workbook = toWorkbook({ North: SITES, South: [SITES[0], ['Mill', 'Weg 1', 48, 11]] });

    const { rows } = await previewFile('importSites', workbook, { sheet: 'South' });

    expect(rows).toMatchObject([{ values: { name: 'Mill' } }]);
  });

  it('is refused when a stray cell lies far outside its table', async () => {
    const files = unzipSync(await toWorkbook({ North: SITES }));
    const sheetXml = Buffer.from(files['xl/worksheets/sheet1.xml']).toString();
    const strayRow = '<row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData>';
    files['xl/worksheets/sheet1.xml'] = strToU8(sheetXml.replace('</sheetData>', strayRow));

    expect((await previewFile('importSites', zipSync(files))).message).toContain(
      '20,000,000 cells',
    );
  });

  it('is refused when it is too large when unpacked', async () => {
    const zipFile = new ZipFile();
    zipFile.addBuffer(Buffer.alloc(limits.importUnpackedBytes + 1), 'xl/workbook.xml');
    zipFile.end();
    const archive = await readAllBytes(zipFile.outputStream);

    expect((await previewFile('importSites', archive)).message).toContain('100 MB when unpacked');
  });
});

it.each([
  ['Windows-1252 text', Buffer.from('Name\nKöln', 'latin1'), 'import_not_utf8'],
  ['UTF-16 text', Buffer.from('\ufeffName\nKöln', 'utf16le'), 'import_not_utf8'],
  [
    'an .xls workbook',
    Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex')], 512),
    'import_type_unsupported',
  ],
  [
    'a truncated workbook',
    toWorkbook({ North: [['Name']] }).then((bytes) => bytes.subarray(0, 300)),
    'import_type_unsupported',
  ],
  [
    'an unclosed quote',
    toCsv('Name,Address', '"Depot,Ring 2', 'Mill,Weg 1'),
    'import_quotes_unbalanced',
  ],
  ['a file of empty lines', toCsv('', ' '), 'file_empty'],
  ['too many rows', toCsv('Name', 'Depot\n'.repeat(limits.importRows + 1)), 'import_too_large'],
  ['too many bytes', Buffer.alloc(limits.importBytes + 1), 'file_too_large'],
])('refuses %s', async (_, fileContent, expectedCode) => {
  expect((await previewFile('importSites', fileContent)).code).toBe(expectedCode);
});

it.each(['{', '[]', '{"column:A":"role"}'])('refuses the answers %s', async (answers) => {
  const { body } = await manager.request('importSites', {
    answers,
    fileContent: toCsv('Name', 'Depot'),
  });

  expect(body).toMatchObject({ code: 'invalid_input', fields: { answers: expect.any(String) } });
});

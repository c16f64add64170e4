import { FakeFileStorage } from '../../../dev/fakes/FakeFileStorage';
import { HEADER_LINE } from '../format/sampleRow';
import { readSampleRows } from './readSampleRows';

const FIRST_LINE =
  '0,37.461100,-122.115000,1066.8,,100.2,45.0,2.1,-15.4,32.0,-1200,104.0,0.012,1.04\n';
const SECOND_LINE = '100,,,,1070.5,,,2.2,-15.5,,300,,-0.003,0.98\n';
const CLEAN_TEXT = HEADER_LINE + FIRST_LINE + SECOND_LINE;

function createFiles(text) {
  const files = new FakeFileStorage('memory://documents');
  files.setFile('data.csv', text);
  return files;
}

async function readRows(text, options) {
  const rows = [];
  await readSampleRows(createFiles(text), 'data.csv', (row) => rows.push(row), options);
  return rows;
}

function readProblem(text) {
  return readRows(text).catch((error) => error.problem);
}

function createLongText(rowCount) {
  const lines = Array.from({ length: rowCount }, (_, index) => index * 100 + FIRST_LINE.slice(1));
  return HEADER_LINE + lines.join('');
}

function convertToSemicolons(text) {
  return text.replaceAll(',', ';').replaceAll('.', ',');
}

test('reads every column, with null for a blank value', async () => {
  const [row] = await readRows(CLEAN_TEXT);
  expect(row).toEqual({
    t: 0,
    lat: 37.4611,
    lon: -122.115,
    gpsAltM: 1066.8,
    baroAltM: null,
    gsKt: 100.2,
    trackDeg: 45,
    pitchDeg: 2.1,
    rollDeg: -15.4,
    headingDeg: 32,
    vsFpm: -1200,
    iasEstKt: 104,
    slipG: 0.012,
    gLoad: 1.04,
  });
});

test.each([
  ['a byte-order mark', (text) => `\ufeff${text}`],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['CR', (text) => text.replaceAll('\n', '\r')],
  ['mixed line breaks', (text) => text.replace('\n', '\r\n')],
  ['tabs', (text) => text.replaceAll(',', '\t')],
  ['semicolons and decimal commas', convertToSemicolons],
  ['quoted decimal commas', (text) => text.replace(/(-?\d+)\.(\d+)/g, '"$1,$2"')],
  ['empty rows', (text) => `\n${text.replaceAll('\n', '\n,,,,,,,,,,,,,\n\n')}`],
  ['no final line break', (text) => text.trimEnd()],
  ['an extra column', (text) => text.replace(/^(?=.)/gm, 'note,')],
  ['a typographic minus', (text) => text.replaceAll('-', '−')],
])('reads the same rows from a file with %s', async (_name, convertText) => {
  const text = createLongText(1000);
  expect(await readRows(convertText(text))).toEqual(await readRows(text));
});

test('keeps every row across chunk boundaries', async () => {
  const rows = await readRows(createLongText(2000));
  expect(rows.map(({ t }) => t)).toEqual(Array.from({ length: 2000 }, (_, index) => index * 100));
});

test.each(['2', '200,37.46', '200,,,,,,,,,,,,,-', '\0\0\0\0', '200,,,,,,,,,,,,,1.\0\0'])(
  'drops the truncated last line %j',
  async (lastLine) => {
    expect(await readRows(CLEAN_TEXT + lastLine)).toHaveLength(2);
  },
);

test.each(['', 't,lat,lo', HEADER_LINE])('reads no rows from %j', async (text) => {
  expect(await readRows(text)).toEqual([]);
});

test.each([
  ['1066.8', 'n/a', { kind: 'notNumber', column: 'gpsAltM', value: 'n/a', lineNumber: 2 }],
  ['\n100,', '\n,', { kind: 'notNumber', column: 't', lineNumber: 3 }],
  ['-1200', '-1.200', { kind: 'ambiguousNumber', column: 'vsFpm', value: '-1.200' }],
  ['37.461100', '37461100', { kind: 'outOfRange', column: 'lat', minimum: -90, maximum: 90 }],
  ['\n0,', '\n500,', { kind: 'timeOrder', value: '100', lineNumber: 3 }],
  ['100.2', '100,2', { kind: 'fieldCount', expectedCount: 14, actualCount: 15, lineNumber: 2 }],
  [',1.04', '', { kind: 'fieldCount', actualCount: 13, lineNumber: 2 }],
  ['1066.8', '"1066.8', { kind: 'unmatchedQuote', lineNumber: 2 }],
  ['rollDeg', 'bank', { kind: 'missingColumn', column: 'rollDeg', lineNumber: 1 }],
  ['gLoad', 'gLoad,lat', { kind: 'duplicateColumn', column: 'lat' }],
])('names the problem when %j becomes %j', async (original, replacement, expectedProblem) => {
  const problem = await readProblem(CLEAN_TEXT.replace(original, replacement));
  expect(problem).toMatchObject(expectedProblem);
});

test('counts empty lines and earlier chunks in a line number', async () => {
  const text = `\n\n${createLongText(1500).replace('\n120000,', '\nlate,')}`;
  const problem = await readProblem(text.replaceAll('\n', '\r\n'));
  expect(problem).toMatchObject({ value: 'late', lineNumber: 1204 });
});

test('refuses a file without line breaks', async () => {
  expect(await readProblem('x'.repeat(200_000))).toMatchObject({ kind: 'notCsv' });
});

test('refuses a file above 100 MB without reading it', async () => {
  const files = { getFileSize: () => 100_000_001, readBytes: jest.fn() };
  await expect(readSampleRows(files, 'data.csv', jest.fn())).rejects.toMatchObject({
    problem: { kind: 'tooLarge' },
  });
  expect(files.readBytes).not.toHaveBeenCalled();
});

test('reports a missing file', async () => {
  await expect(readSampleRows(createFiles(''), 'other.csv', jest.fn())).rejects.toMatchObject({
    problem: { kind: 'missingFile' },
  });
});

test('stops at the next chunk when it is cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn((progress) => progress > 0 && controller.abort());
  const reading = readRows(createLongText(2000), { signal: controller.signal, onProgress });
  await expect(reading).rejects.toThrow('cancelled');
  expect(onProgress).toHaveBeenCalledTimes(2);
});

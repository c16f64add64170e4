import fc from 'fast-check';
import { formatRecordingFileName, parseStartTime, sanitizeFileName } from './fileNames';

const STARTED_AT = '2027-01-10T17:42:08.250Z';

test.each([
  ['KPAO to KHAF', 'KPAO to KHAF'],
  ['Zürich → Genève ✈️', 'Zürich → Genève ✈️'],
  ['../../etc/passwd', 'etc passwd'],
  ['a:b*c?"d"<e>|f\\g', 'a b c d e f g'],
  ['100% [dual] #2', '100 dual 2'],
  ['line\nbreak\u0000', 'line break'],
  ['...', ''],
])('%j becomes the file name %j', (name, expectedFileName) => {
  expect(sanitizeFileName(name)).toBe(expectedFileName);
});

test('any name gives one well-formed path segment of at most 240 bytes', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (name) => {
      const fileName = formatRecordingFileName(STARTED_AT, name);
      expect(fileName).toMatch(/^2027-01-10 1742Z( [^/\\]*[^/\\. ])?$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(240);
      expect(() => encodeURIComponent(fileName)).not.toThrow();
    }),
    { seed: 1 },
  );
});

test('a name cut inside an emoji loses the lone surrogate', () => {
  expect(sanitizeFileName('Solo 🛩'.slice(0, -1))).toBe('Solo');
});

test.each([
  ['2027-01-10 174208Z.csv', '2027-01-10T17:42:08.000Z'],
  ['2027-01-10 174208Z audio 12.aac', '2027-01-10T17:42:08.000Z'],
  ['2027-01-10 174208Z copy.csv', null],
  ['2027-13-40 994208Z.csv', null],
])('the start time of %j is %j', (fileName, expectedStartTime) => {
  expect(parseStartTime(fileName)).toBe(expectedStartTime);
});

/** Leaves room for the start time and a counter within the 255-byte limit of a file name. */
const MAXIMUM_NAME_CHARACTER_COUNT = 50;
/** Control and text-direction characters, and those that FAT, APFS or a URI path reserve. */
const UNSAFE_CHARACTERS =
  /[\x00-\x1f\x7f-\x9f\u200e\u200f\u202a-\u202e\u2066-\u2069"#%*/:<>?[\\\]^`{|}]/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const RECORDING_FILE_NAME =
  /^(\d{4}-\d\d-\d\d) (\d\d)(\d\d)(\d\d)Z(?:\.csv|\.jsonl| audio \d+\.(?:aac|caf))$/;

/** Returns `name` as a file name that every file system accepts. It can be empty. */
export function sanitizeFileName(name: string): string {
  const words = name.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').trim().split(/\s+/);
  return Array.from(words.join(' '))
    .filter((character) => !LONE_SURROGATE.test(character))
    .slice(0, MAXIMUM_NAME_CHARACTER_COUNT)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
}

/** For example "2027-01-10 1742Z Steep turns". It also suits an exported file. */
export function formatRecordingFileName(startedAt: string, name: string): string {
  const startMinute = `${formatFileStem(startedAt).slice(0, -3)}Z`;
  return `${startMinute} ${sanitizeFileName(name)}`.trimEnd();
}

export function getDataFilePath(directoryPath: string, startedAt: string): string {
  return `${directoryPath}/${formatFileStem(startedAt)}.csv`;
}

export function getMetadataFilePath(directoryPath: string, startedAt: string): string {
  return `${directoryPath}/${formatFileStem(startedAt)}.jsonl`;
}

/** `segmentNumber` starts at 1. The extension is that of `capturePath`. */
export function getAudioFileName(
  startedAt: string,
  segmentNumber: number,
  capturePath: string,
): string {
  const extension = capturePath.slice(capturePath.lastIndexOf('.'));
  return `${formatFileStem(startedAt)} audio ${segmentNumber}${extension}`;
}

/** Returns the ISO start time in the name of a recording's file, or null for any other file. */
export function parseStartTime(fileName: string): string | null {
  const match = RECORDING_FILE_NAME.exec(fileName);
  if (match === null) return null;
  const [, date, hours, minutes, seconds] = match;
  const startTime = new Date(`${date}T${hours}:${minutes}:${seconds}Z`);
  return Number.isNaN(startTime.getTime()) ? null : startTime.toISOString();
}

export function isFileOfRecording(fileName: string, startedAt: string): boolean {
  return fileName.startsWith(formatFileStem(startedAt)) && RECORDING_FILE_NAME.test(fileName);
}

export function isAudioFileName(fileName: string): boolean {
  return /\.(aac|caf)$/.test(fileName);
}

export function getAudioMimeType(fileName: string): string {
  return fileName.endsWith('.caf') ? 'audio/x-caf' : 'audio/aac';
}

export function getDirectoryPath(filePath: string): string {
  return filePath.slice(0, Math.max(filePath.lastIndexOf('/'), 0));
}

/** For example "2027-01-10 174208Z". */
function formatFileStem(startedAt: string): string {
  return `${startedAt.slice(0, 10)} ${startedAt.slice(11, 19).replace(/:/g, '')}Z`;
}

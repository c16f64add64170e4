export const MAXIMUM_CODE_LENGTH = 4;

/** Removes all white space and converts to upper case, including full-width characters. */
export function normalizeAirportCode(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
}

export function isValidAirportCode(code: string): boolean {
  return /^[A-Z0-9]{3,4}$/.test(code);
}

/** Whether more characters can make `code` valid. */
export function isIncompleteAirportCode(code: string): boolean {
  return /^[A-Z0-9]{0,2}$/.test(code);
}

export function hasIcaoFormat(code: string): boolean {
  return /^[A-Z]{4}$/.test(code);
}

import { strFromU8, strToU8 } from 'fflate';

const IS_LATIN_1 = true;

export function decodeBase64(text: string): Uint8Array {
  return strToU8(atob(text), IS_LATIN_1);
}

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(strFromU8(bytes, IS_LATIN_1));
}

import { useWindowDimensions } from 'react-native';
import { useIsWidePortrait } from './useIsWidePortrait';

export type KeypadAction = 'backspace' | 'close' | 'submit' | 'digits' | 'letters';

/** Each key is a single character or a `KeypadAction`. */
export type KeypadRows = readonly (readonly string[])[];

export interface KeypadLayout {
  readonly letterRows: KeypadRows;
  /** The second page of a layout that has no room for the digits. */
  readonly digitRows?: KeypadRows;
}

const ALPHABET_ROWS = ['ABCDEF', 'GHIJKL', 'MNOPQR', 'STUVWX'].map((row) => [...row]);
const ACTIONS: readonly KeypadAction[] = ['backspace', 'close', 'submit'];

/** Ten columns by four rows. */
const QWERTY_LAYOUT: KeypadLayout = {
  letterRows: [
    [...'1234567890'],
    [...'QWERTYUIOP'],
    [...'ASDFGHJKL', 'backspace'],
    [...'ZXCVBNM', 'close', 'submit'],
  ],
};

/** Six columns by seven rows. */
const TALL_LAYOUT: KeypadLayout = {
  letterRows: [...ALPHABET_ROWS, [...'YZ0123'], [...'456789'], ACTIONS],
};

/** Six columns by five rows: what fits beside the horizon on a phone. */
const PAGED_LAYOUT: KeypadLayout = {
  letterRows: [...ALPHABET_ROWS, ['Y', 'Z', 'digits', ...ACTIONS]],
  digitRows: [[...'123'], [...'456'], [...'789'], ['0'], ['letters', ...ACTIONS]],
};

const TALL_WINDOW_HEIGHT = 520;

export function useKeypadLayout(): KeypadLayout {
  const { width, height } = useWindowDimensions();
  if (useIsWidePortrait()) return QWERTY_LAYOUT;
  // A narrow portrait window gives the keypad only its lower half.
  return width > height && height >= TALL_WINDOW_HEIGHT ? TALL_LAYOUT : PAGED_LAYOUT;
}

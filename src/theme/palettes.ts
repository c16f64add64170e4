export type ColorMode = 'day' | 'night' | 'nvc';

export interface Palette {
  readonly skyFill: string;
  readonly groundFill: string;
  readonly markOnSky: string;
  readonly markOnGround: string;
  readonly background: string;
  readonly surface: string;
  readonly border: string;
  readonly textPrimary: string;
  readonly textSecondary: string;
  /** Text on a `textPrimary` or `cautionFlag` fill. */
  readonly textOnFill: string;
  readonly recordIndicator: string;
  readonly cautionFlag: string;
}

export const PALETTES: Readonly<Record<ColorMode, Palette>> = {
  day: {
    skyFill: '#DADADA',
    groundFill: '#333333',
    markOnSky: '#111111',
    markOnGround: '#FFFFFF',
    background: '#111111',
    surface: '#1E1E1E',
    border: '#FFFFFF24',
    textPrimary: '#FFFFFF',
    textSecondary: '#ABABAB',
    textOnFill: '#111111',
    recordIndicator: '#FF3B30',
    cautionFlag: '#FFB300',
  },
  night: {
    skyFill: '#3D3D3D',
    groundFill: '#0A0A0A',
    markOnSky: '#C8C8C8',
    markOnGround: '#C8C8C8',
    background: '#000000',
    surface: '#121212',
    border: '#FFFFFF1F',
    textPrimary: '#C8C8C8',
    textSecondary: '#8C8C8C',
    textOnFill: '#000000',
    recordIndicator: '#C22B24',
    cautionFlag: '#C98D00',
  },
  nvc: {
    skyFill: '#06300F',
    groundFill: '#000000',
    markOnSky: '#35B856',
    markOnGround: '#35B856',
    background: '#000000',
    surface: '#021206',
    border: '#35B85640',
    textPrimary: '#35B856',
    textSecondary: '#249040',
    textOnFill: '#000000',
    recordIndicator: '#8A1F1A',
    cautionFlag: '#8F7A00',
  },
};

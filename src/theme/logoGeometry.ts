/** The Levelwing mark in a 100 × 100 box: level wings in front of a banked horizon. */
export const LOGO_GEOMETRY = {
  size: 100,
  cornerRadius: 26,
  /** Extends past the box, so it also fills an adaptive icon's margins. */
  groundPath: 'M-90 90L190 10V190H-90Z',
  /** Stroked with round caps and joins: first the outline, then the wings. */
  wingsPath: 'M15 50H37L50 63L63 50H85',
  outlineWidth: 12.5,
  wingsWidth: 7,
} as const;

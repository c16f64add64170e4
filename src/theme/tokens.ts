import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  title: 'Fredoka_600SemiBold',
  instrument: 'Barlow_600SemiBold',
} as const;

export const RADII = { tile: 14, card: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET_SIZE = 48;

/** Text follows the system font size up to this factor, which every layout accommodates. */
export const MAXIMUM_FONT_SCALE = 1.5;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILIES.title, fontSize: 30 },
  title: { fontFamily: FONT_FAMILIES.title, fontSize: 23 },
  heading: { fontFamily: FONT_FAMILIES.title, fontSize: 17 },
  button: { fontFamily: FONT_FAMILIES.title, fontSize: 15 },
  sectionLabel: {
    fontFamily: FONT_FAMILIES.title,
    fontSize: 12,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  number: {
    fontFamily: FONT_FAMILIES.instrument,
    fontSize: 18,
    fontVariant: ['tabular-nums'],
    // Any spacing stops the font from joining "---" into one dash.
    letterSpacing: 0.2,
  },
} satisfies Record<string, TextStyle>;

import { createContext, useContext, useMemo } from 'react';
import { PALETTES, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(PALETTES.day);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Returns `buildStyles(palette)`, built again when the colour mode changes. */
export function usePaletteStyles<Styles>(buildStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette();
  return useMemo(() => buildStyles(palette), [buildStyles, palette]);
}

import { asArray, type Color } from 'ol/color';
import Fill from 'ol/style/Fill';
import Stroke from 'ol/style/Stroke';
import Text, { type Options as TextOptions } from 'ol/style/Text';
import type { MapColors } from '../mapUpdate';

/** `generate:map-page` embeds the font under this name. */
export const LABEL_FONT_FAMILY = 'Barlow';

/** Returns the opaque colour that lies `fraction` of the way from the background to the text. */
export function mixColors({ background, textPrimary }: MapColors, fraction: number): Color {
  const textChannels = asArray(textPrimary);
  return asArray(background).map((channel, index) => {
    return channel + (textChannels[index] - channel) * fraction;
  });
}

export interface LabelOptions extends TextOptions {
  color: string;
  sizePx: number;
}

/** Creates an upright label with a halo. It is drawn on the canvas, so it is never markup. */
export function createLabel(colors: MapColors, { color, sizePx, ...options }: LabelOptions): Text {
  return new Text({
    font: `${sizePx}px ${LABEL_FONT_FAMILY}, sans-serif`,
    fill: new Fill({ color }),
    stroke: new Stroke({ color: colors.background, width: 3 }),
    padding: [2, 3, 2, 3],
    ...options,
  });
}

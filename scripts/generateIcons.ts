import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { LOGO_GEOMETRY } from '../src/theme/logoGeometry';
import { PALETTES, type Palette } from '../src/theme/palettes';

const OUTPUT_DIRECTORY = 'assets';
const IMAGE_SIZE_PX = 1024;
/** Android shows the middle two thirds of an adaptive icon. */
const ADAPTIVE_ICON_MARGIN = 28;

const { size, cornerRadius, groundPath, wingsPath, outlineWidth, wingsWidth } = LOGO_GEOMETRY;

function drawHorizon({ skyFill, groundFill }: Palette): string {
  return `<rect x="${-size}" y="${-size}" width="${3 * size}" height="${3 * size}" fill="${skyFill}"/>
    <path d="${groundPath}" fill="${groundFill}"/>`;
}

function drawWingsStroke(color: string, width: number): string {
  return `<path d="${wingsPath}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round"/>`;
}

function drawWings({ background, markOnGround }: Palette): string {
  return drawWingsStroke(background, outlineWidth) + drawWingsStroke(markOnGround, wingsWidth);
}

function drawRoundedLogo(palette: Palette): string {
  const tile = `width="${size}" height="${size}" rx="${cornerRadius}"`;
  return `<clipPath id="tile"><rect ${tile}/></clipPath>
    <g clip-path="url(#tile)">
      ${drawHorizon(palette)}
      <rect ${tile} fill="none" stroke="${palette.skyFill}" stroke-width="2"/>
    </g>
    ${drawWings(palette)}`;
}

function writeImage(
  fileName: string,
  artwork: string,
  { margin = 0, sizePx = IMAGE_SIZE_PX } = {},
) {
  const viewBox = [-margin, -margin, size + 2 * margin, size + 2 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${artwork}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } }).render();
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, image.asPng());
  console.log(`Wrote ${OUTPUT_DIRECTORY}/${fileName}`);
}

const { day, night } = PALETTES;
const adaptiveOptions = { margin: ADAPTIVE_ICON_MARGIN };

writeImage('icon.png', drawHorizon(day) + drawWings(day));
writeImage('adaptive-icon-background.png', drawHorizon(day), adaptiveOptions);
writeImage('adaptive-icon-foreground.png', drawWings(day), adaptiveOptions);
writeImage('adaptive-icon-monochrome.png', drawWingsStroke('#000', outlineWidth), adaptiveOptions);
// The color mode is unknown at launch, so the splash uses the night palette.
writeImage('splash-icon.png', drawRoundedLogo(night));

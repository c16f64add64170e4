import type { EdgeInsets } from 'react-native-safe-area-context';

export interface Rect {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export interface InstrumentFrame {
  readonly width: number;
  readonly height: number;
  /** Only the horizon extends under these. */
  readonly insets?: EdgeInsets;
  /** Height above the tapes that stays free for the caller's controls. */
  readonly headerHeight?: number;
}

/** Positions in points from the frame's top left corner. */
export interface InstrumentLayout {
  readonly width: number;
  readonly height: number;
  /** Factor on every size and font; 1 on a small phone. */
  readonly scale: number;
  /** Too narrow for anything between the speed tape and the roll scale. */
  readonly isCompact: boolean;
  /** The frame without its insets and margins. */
  readonly content: Rect;
  readonly centerX: number;
  readonly centerY: number;
  readonly rollRadius: number;
  /** Rungs fade out at this distance from the centre. */
  readonly ladderRadius: number;
  readonly pointsPerPitchDeg: number;
  readonly aircraftHalfSpan: number;
  readonly speedTape: Rect;
  readonly altitudeTape: Rect;
  readonly verticalSpeed: Rect;
  readonly headingTape: Rect;
  readonly slipIndicator: Rect;
}

const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };
const COMPACT_WIDTH_LIMIT = 580;
/**
 * A smaller frame, such as a pop-up window beside a sheet, crops the instruments. Android throws
 * on a font size that is not positive, and on NaN in an SVG path.
 */
const MINIMUM_SIZE = 140;
/** Frame sizes at which `scale` is 1. */
const REFERENCE_SIZE = { width: 667, compactWidth: 450, height: 375 };
/** The share of a larger frame's extra size that goes to text and tapes, not to the horizon. */
const SCALE_GROWTH = 0.55;
const MAXIMUM_SCALE = 1.5;
const MAXIMUM_TAPE_HEIGHT = 640;
const LADDER_HALF_RANGE_DEG = 17.5;
/** The roll scale ends at 60° of bank. */
const ROLL_SCALE_WIDTH_PER_RADIUS = Math.sin(Math.PI / 3);
/** Width, at `scale` 1, that a wide layout leaves beside the speed tape. */
export const FLAG_COLUMN_WIDTH = 116;

export function isCompactFrame({ width, insets = NO_INSETS }: InstrumentFrame): boolean {
  return width - insets.left - insets.right < COMPACT_WIDTH_LIMIT;
}

export function getRight({ left, width }: Rect): number {
  return left + width;
}

export function getBottom({ top, height }: Rect): number {
  return top + height;
}

export function computeInstrumentLayout(frame: InstrumentFrame): InstrumentLayout {
  const { insets = NO_INSETS, headerHeight = 0 } = frame;
  const width = Math.max(frame.width, insets.left + insets.right + MINIMUM_SIZE);
  const height = Math.max(frame.height, insets.top + insets.bottom + headerHeight + MINIMUM_SIZE);
  const isCompact = isCompactFrame(frame);
  const safeWidth = width - insets.left - insets.right;
  const safeHeight = height - insets.top - insets.bottom;
  const fittedScale = Math.min(
    safeWidth / (isCompact ? REFERENCE_SIZE.compactWidth : REFERENCE_SIZE.width),
    safeHeight / REFERENCE_SIZE.height,
  );
  const scale = Math.min(fittedScale, 1 + (fittedScale - 1) * SCALE_GROWTH, MAXIMUM_SCALE);
  const marginX = (isCompact ? 6 : 10) * scale;
  const marginY = 6 * scale;
  const content = {
    left: insets.left + marginX,
    top: insets.top + marginY,
    width: safeWidth - 2 * marginX,
    height: safeHeight - 2 * marginY,
  };

  const headingHeight = Math.max(48 * scale, Math.min(headerHeight, 48));
  const headingTop = getBottom(content) - headingHeight;
  const tapes = layOutTapes(content, content.top + headerHeight, headingTop - marginY, scale);
  const innerLeft = getRight(tapes.speedTape);
  const innerRight = tapes.altitudeTape.left;
  const centerX = isCompact ? (innerLeft + innerRight) / 2 : content.left + content.width / 2;
  const centerY = tapes.speedTape.top + tapes.speedTape.height / 2;

  const centerHorizontally = (rectWidth: number, top: number, rectHeight: number): Rect => ({
    left: centerX - rectWidth / 2,
    top,
    width: rectWidth,
    height: rectHeight,
  });
  const headingWidth = isCompact
    ? Math.min(innerRight - innerLeft - 12 * scale, 270 * scale)
    : Math.min(content.width * 0.44, 350 * scale);
  const slipIndicator = centerHorizontally(104 * scale, headingTop - 24 * scale, 20 * scale);

  const flagColumnWidth = isCompact ? 0 : (FLAG_COLUMN_WIDTH + 6) * scale;
  const freeHalfWidth = Math.min(centerX - innerLeft - flagColumnWidth, innerRight - centerX);
  // In a wide layout the caller's controls are in the corners, and the scale rises between them.
  const rollScaleTop = content.top + (isCompact ? headerHeight : 0);
  const rollRadius = Math.min(
    (freeHalfWidth - 3 * scale) / ROLL_SCALE_WIDTH_PER_RADIUS - 13 * scale,
    centerY - rollScaleTop - 15 * scale,
    headingTop - centerY + 4 * scale,
  );
  const ladderRadius = Math.min(rollRadius - 24 * scale, slipIndicator.top - centerY - 6 * scale);

  return {
    width,
    height,
    scale,
    isCompact,
    content,
    centerX,
    centerY,
    rollRadius,
    ladderRadius,
    pointsPerPitchDeg: Math.min(ladderRadius / LADDER_HALF_RANGE_DEG, 7.5 * scale),
    aircraftHalfSpan: Math.min(freeHalfWidth - 10 * scale, 128 * scale),
    ...tapes,
    headingTape: centerHorizontally(headingWidth, headingTop, headingHeight),
    slipIndicator,
  };
}

function layOutTapes(content: Rect, minimumTop: number, maximumBottom: number, scale: number) {
  const height = Math.min(maximumBottom - minimumTop, MAXIMUM_TAPE_HEIGHT * scale);
  const top = (minimumTop + maximumBottom - height) / 2;
  const verticalSpeed = { left: getRight(content) - 46 * scale, top, width: 46 * scale, height };
  return {
    speedTape: { left: content.left, top, width: 70 * scale, height },
    altitudeTape: { left: verticalSpeed.left - 87 * scale, top, width: 84 * scale, height },
    verticalSpeed,
  };
}

import fc from 'fast-check';
import { computeInstrumentLayout, getBottom, getRight } from './instrumentLayout';

const RECT_NAMES = ['speedTape', 'altitudeTape', 'verticalSpeed', 'headingTape', 'slipIndicator'];
const SEED = { seed: 1, numRuns: 500 };

const replayFrames = fc.record({
  width: fc.integer({ min: 300, max: 1400 }),
  height: fc.integer({ min: 180, max: 1100 }),
});
const panelFrames = fc.record({
  width: fc.integer({ min: 320, max: 1400 }),
  height: fc.integer({ min: 320, max: 1100 }),
  headerHeight: fc.constantFrom(53, 80),
});
const layouts = fc.oneof(replayFrames, panelFrames).map(computeInstrumentLayout);

function areOverlapping(first, second) {
  return (
    first.left < getRight(second) &&
    second.left < getRight(first) &&
    first.top < getBottom(second) &&
    second.top < getBottom(first)
  );
}

test('no two instruments overlap', () => {
  const property = fc.property(layouts, (layout) =>
    RECT_NAMES.every((name, index) =>
      RECT_NAMES.slice(index + 1).every((other) => !areOverlapping(layout[name], layout[other])),
    ),
  );

  fc.assert(property, SEED);
});

test('the pitch ladder shows at least 15° on each side', () => {
  fc.assert(
    fc.property(layouts, (layout) => layout.ladderRadius / layout.pointsPerPitchDeg >= 15),
    SEED,
  );
});

test('a frame of any size gives positive dimensions', () => {
  const frames = fc.record({
    width: fc.integer({ min: -100, max: 700 }),
    height: fc.integer({ min: 0, max: 400 }),
    headerHeight: fc.constantFrom(0, 53, 80),
  });
  const property = fc.property(frames.map(computeInstrumentLayout), (layout) =>
    [
      layout.scale,
      layout.pointsPerPitchDeg,
      layout.aircraftHalfSpan,
      ...RECT_NAMES.flatMap((name) => [layout[name].width, layout[name].height]),
    ].every((dimension) => dimension > 0),
  );

  fc.assert(property, SEED);
});

test('every instrument stays inside the safe area', () => {
  const insets = { top: 0, right: 59, bottom: 21, left: 59 };
  const layout = computeInstrumentLayout({ width: 852, height: 393, insets, headerHeight: 53 });

  for (const rect of RECT_NAMES.map((name) => layout[name])) {
    expect(rect.left).toBeGreaterThan(59);
    expect(getRight(rect)).toBeLessThan(852 - 59);
    expect(getBottom(rect)).toBeLessThan(393 - 21);
  }
});

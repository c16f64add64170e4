/** Returns the last index below `count` whose time is at most `timeMs`, or -1. Times ascend. */
export function findIndexAt(
  count: number,
  getTimeMs: (index: number) => number,
  timeMs: number,
): number {
  let lowIndex = 0;
  let highIndex = count;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (getTimeMs(middleIndex) <= timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}

/** Returns the change in effect at `timeMs`. The first change also covers the time before it. */
export function findChangeAt<Change extends { readonly t: number }>(
  changes: readonly Change[],
  timeMs: number,
): Change | undefined {
  const changeIndex = findIndexAt(changes.length, (index) => changes[index].t, timeMs);
  return changes[Math.max(changeIndex, 0)];
}

/** Formats `angleDeg` with "+" or "−". An angle that rounds to zero has no sign. */
export function formatSignedAngle(angleDeg: number, fractionDigits: number): string {
  const magnitudeText = Math.abs(angleDeg).toFixed(fractionDigits);
  if (Number(magnitudeText) === 0) return `${magnitudeText}°`;
  return `${angleDeg > 0 ? '+' : '−'}${magnitudeText}°`;
}

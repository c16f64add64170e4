import type { FlightState } from '../../estimation/flightState';

const UPSET_ENTRY_LIMITS_DEG = { noseUp: 30, noseDown: -20, bank: 65 };
const UPSET_EXIT_LIMITS_DEG = { noseUp: 25, noseDown: -15, bank: 60 };
const PITCH_ZERO_HINT_LIMIT_DEG = 10;

/** Returns whether the attitude is unusual enough to hide the secondary items. */
export function detectUpset(wasUpset: boolean, { attitude }: FlightState): boolean {
  const { pitchDeg, rollDeg } = attitude;
  if (pitchDeg === null || rollDeg === null) return false;
  const { noseUp, noseDown, bank } = wasUpset ? UPSET_EXIT_LIMITS_DEG : UPSET_ENTRY_LIMITS_DEG;
  return pitchDeg > noseUp || pitchDeg < noseDown || Math.abs(rollDeg) > bank;
}

/** Returns whether the pitch has stayed beyond the hint's limit ever since the last alignment. */
export function detectUntrimmedAlignment(
  wasUntrimmed: boolean,
  { attitude }: FlightState,
): boolean {
  const { pitchDeg, status, reason } = attitude;
  if (status === 'aligning' || reason === 'realigning' || reason === 'deviceMoved') return true;
  return wasUntrimmed && (pitchDeg === null || Math.abs(pitchDeg) > PITCH_ZERO_HINT_LIMIT_DEG);
}

import { hasEnded, hasStarted } from './period';
import type { Shift, SkipReason } from '../api/shifts';

type ConfirmableShift = Pick<Shift, 'state' | 'version' | 'startAt' | 'endAt'>;

/** An open shift awaits confirmation. A late stand-in can still confirm it while it runs. */
export function isOpenShift(shift: ConfirmableShift, now: Date): boolean {
  return shift.state === 'assigned' && !hasEnded(shift, now);
}

/**
 * Returns why "Confirm all" passes over a shift, or undefined when the shift ends up confirmed.
 * An already confirmed shift has no reason, which makes repeating the request harmless.
 */
export function findSkipReason(
  shift: ConfirmableShift,
  now: Date,
  seenVersion = shift.version,
): SkipReason | undefined {
  if (shift.state === 'cancelled') return 'cancelled';
  if (shift.state === 'confirmed') return undefined;
  if (shift.version !== seenVersion) return 'changed';
  return hasStarted(shift, now) ? 'started' : undefined;
}

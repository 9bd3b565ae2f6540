import type { ConfirmationResult, Shift, SkipReason } from '../api/shifts';
import { formatCount } from '../text/format-count';

import { hasEnded, hasStarted } from './period';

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

const describeReason: Record<SkipReason, (count: number) => string> = {
  started: (count) =>
    `${formatCount(count, 'shift has', 'shifts have')} already started. Use its own Confirm button if you are working it.`,
  changed: (count) =>
    `${formatCount(count, 'shift was', 'shifts were')} changed just now. Check the new details, then confirm again.`,
  cancelled: (count) => `${formatCount(count, 'shift was', 'shifts were')} cancelled.`,
};

export function describeSkippedShifts(skipped: ConfirmationResult['skipped']): string {
  const reasons = skipped.map(({ reason }) => reason);
  return [...new Set(reasons)]
    .map((reason) => describeReason[reason](reasons.filter((other) => other === reason).length))
    .join(' ');
}

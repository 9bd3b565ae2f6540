import type { Rotation } from '../api/rotations';
import type { DailyTimes } from '../shifts/daily-period';

export const standardTimes: Record<string, DailyTimes> = {
  D: { startTime: '06:00', endTime: '18:00' },
  N: { startTime: '18:00', endTime: '06:00' },
  W: { startTime: '06:00', endTime: '06:00' },
};

const PITMAN_DAYS = 'DD--DDD--DD---';
const PITMAN_NIGHTS = PITMAN_DAYS.replace(/D/g, 'N');

export function buildCrews(pattern: string, offsets: number[]): Rotation['crews'] {
  return offsets.map((offset) => ({ pattern, offset }));
}

/** With these offsets, every shift of every day has exactly one crew. */
export const presetRotations: Rotation[] = [
  { name: '4 on, 4 off', crews: buildCrews('DDDD----NNNN----', [0, 4, 8, 12]) },
  { name: '2 days, 2 nights, 4 off', crews: buildCrews('DDNN----', [0, 2, 4, 6]) },
  {
    name: 'Pitman',
    crews: [...buildCrews(PITMAN_DAYS, [0, 7]), ...buildCrews(PITMAN_NIGHTS, [0, 7])],
  },
  {
    name: 'Panama',
    crews: buildCrews(PITMAN_DAYS.repeat(2) + PITMAN_NIGHTS.repeat(2), [0, 7, 28, 35]),
  },
  { name: 'DuPont', crews: buildCrews('NNNN---DDD-NNN---DDDD-------', [0, 7, 14, 21]) },
  { name: '24/48', crews: buildCrews('W--', [0, 1, 2]) },
].map((preset) => ({ ...preset, times: standardTimes }));

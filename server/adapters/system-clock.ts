import type { Clock } from '../src/ports';

export const systemClock: Clock = { now: () => new Date() };

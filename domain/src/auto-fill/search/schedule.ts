import type { Pricing } from './cover-prices';

const KEYFRAMES = [
  // A high penalty finds the level of the multipliers quickly,
  { progress: 0, penalty: 15, reinforcement: 0.03 },
  // a low one lets the small costs decide,
  { progress: 0.3, penalty: 4, reinforcement: 0.15 },
  // rising reinforcement turns the mixes into whole rows,
  { progress: 0.75, penalty: 3, reinforcement: 1 },
  { progress: 0.9, penalty: 4, reinforcement: 4 },
  // and a last rise of both settles the shifts that are still contested.
  { progress: 1, penalty: 15, reinforcement: 15 },
];

const MIXED_MULTIPLIER_RATE = 3;
/** Whole rows answer a price change with a jump, so multipliers must then move slowly. */
const WHOLE_MULTIPLIER_RATE = 0.7;

/** So steep that every price is at a bound, which makes it the true cost of a change in cover. */
export const EXACT_PRICING: Pricing = { penalty: 1e7, reinforcement: 1e7 };

/** Interpolates the keyframes geometrically. `progress` is in [0, 1). */
export function getPricing(progress: number, scale: number): Pricing {
  const index = KEYFRAMES.findIndex((keyframe) => keyframe.progress > progress);
  const from = KEYFRAMES[index - 1]!;
  const to = KEYFRAMES[index]!;
  const share = (progress - from.progress) / (to.progress - from.progress);
  return {
    penalty: scale * from.penalty * (to.penalty / from.penalty) ** share,
    reinforcement: scale * from.reinforcement * (to.reinforcement / from.reinforcement) ** share,
  };
}

/** How many times its penalty a multiplier moves in one sweep. */
export function getMultiplierRate({ penalty, reinforcement }: Pricing): number {
  return WHOLE_MULTIPLIER_RATE + MIXED_MULTIPLIER_RATE * (1 - reinforcement / penalty) ** 2;
}

/** How much of the space of rows one plan looks at. */
export interface Effort {
  /** Per day. */
  maxChoiceCount: number;
  /** How far a row's running duration may be from its guide's, in longest shifts. */
  durationRadius: number;
  weekendRadius: number;
  beamWidth: number;
}

export const QUICK_EFFORT: Effort = {
  maxChoiceCount: 4,
  durationRadius: 0.7,
  weekendRadius: 1,
  beamWidth: 4,
};

export const THOROUGH_EFFORT: Effort = {
  maxChoiceCount: 12,
  durationRadius: 1.2,
  weekendRadius: 1,
  beamWidth: 12,
};

/** Fitting one more shift into a nearly full year can take moving several weekends at once. */
export const REPAIR_EFFORT: Effort = {
  maxChoiceCount: 12,
  durationRadius: 2,
  weekendRadius: 8,
  beamWidth: 32,
};

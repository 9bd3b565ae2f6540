/** What auto-fill minimises, most important first. The search is tuned to small costs near 1. */
export const COSTS = {
  vacancy: 2000,
  /** Per average shift below `minHours`, and per run shorter than its minimum term. */
  unmetMinimum: 30,
  unmetWish: 8,
  /** Per squared distance from the fair share of hours (in average shifts), nights or weekends. */
  unfairShare: 0.5,
  unknownSite: 1.5,
  /** Between consecutive days, such as from a day shift to a night. */
  kindChange: 1,
  /** A working day between two days off, or the reverse. */
  singleDay: 1,
  /** The range of an arbitrary, fixed cost per person and site, which keeps a person to few sites. */
  siteAffinity: 0.5,
};

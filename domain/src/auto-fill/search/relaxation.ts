import type { Budget } from './budget';
import { CoverPrices, type Pricing } from './cover-prices';
import type { Model, Person } from './model';
import { CapPrices } from './planner/cap-prices';
import type { Effort } from './planner/effort';
import { RowPlanner } from './planner/row-planner';
import { type Random, toShuffled } from './random';
import { assembleRoster, type Roster } from './roster';
import { evaluateRow } from './row';
import { RowMix } from './row-mix';
import { EXACT_PRICING, getMultiplierRate } from './schedule';

const REBALANCES_PER_SWEEP = 6;
/** The bonus puts cover first, since the first roster may be the only one. */
const CONSTRUCTION_PRICING: Pricing = { penalty: 10, reinforcement: 10, shortageBonus: 100 };
const SHORTAGE_BONUSES = [4, 6, 8, 12, 16, 24, 32, 48, 64, 96];
/** How many people are replanned at each bonus. */
const BATCH_SHARE = 0.2;
const MIN_BATCH_SIZE = 10;

interface Member {
  person: Person;
  mix: RowMix;
  capPrices: CapPrices;
  /** Exact prices are on another scale, and would spoil `capPrices` for the next dive. */
  exactCapPrices: CapPrices;
}

/** A roster in which people may work fractions of several rows. Every pass stops with the budget. */
export class Relaxation {
  private readonly cover: CoverPrices;
  private readonly planner: RowPlanner;
  private readonly members: Member[];

  constructor(
    private readonly model: Model,
    private readonly random: Random,
    private readonly budget: Budget,
  ) {
    this.cover = new CoverPrices(model.shifts);
    this.planner = new RowPlanner(model, this.cover.prices, random, budget);
    this.members = model.people.map((person) => ({
      person,
      mix: new RowMix(this.cover, evaluateRow(model, person, [])),
      capPrices: new CapPrices(person),
      exactCapPrices: new CapPrices(person),
    }));
  }

  /** Gives each person in turn a first row, from the shifts that are shortest of people. */
  constructRows(personIndexes: number[]): void {
    this.cover.setPricing(CONSTRUCTION_PRICING);
    for (const { person, mix, capPrices } of this.shuffleMembers(personIndexes)) {
      if (this.budget.isExhausted()) return;
      const row = this.planner.planFirstRow(person, capPrices);
      mix.setRow(
        this.model.requiresMinDurations
          ? this.planner.repairShortfall(person, capPrices, row)
          : row,
      );
    }
  }

  /** Replans each person once, then lets weights and multipliers adapt to the new rows. */
  runSweep(personIndexes: number[], pricing: Pricing, effort: Effort): void {
    const members = this.shuffleMembers(personIndexes);
    this.cover.setPricing(pricing);
    for (const { person, mix, capPrices } of members) {
      if (this.budget.isExhausted()) return;
      mix.replan((guide) => this.planner.improveRow(person, { guide, capPrices, effort }));
    }
    for (let count = 0; count < REBALANCES_PER_SWEEP && !this.budget.isExhausted(); count++) {
      for (const { mix } of members) mix.rebalance();
      this.cover.updateMultipliers(getMultiplierRate(pricing) / REBALANCES_PER_SWEEP);
      this.budget.poll();
    }
  }

  /** Rounds each mix to its heaviest row, then replans each person at the true costs of cover. */
  polishRows(personIndexes: number[], effort: Effort): void {
    const members = this.shuffleMembers(personIndexes);
    for (const { mix } of members) mix.setRow(mix.getHeaviestRow());
    this.replanExactly(members, effort, 0);
  }

  countShortages(): number {
    return this.cover.countShortages();
  }

  /**
   * Pays people a rising bonus to leave a covered shift for a short one. Each shortage then wanders
   * from shift to shift, until it reaches one that somebody is free to take.
   */
  displaceShortages(personIndexes: number[], effort: Effort): void {
    const batchSize = Math.max(MIN_BATCH_SIZE, personIndexes.length * BATCH_SHARE);
    for (const shortageBonus of SHORTAGE_BONUSES) {
      if (this.budget.isExhausted() || this.countShortages() === 0) return;
      this.replanExactly(
        this.shuffleMembers(personIndexes).slice(0, batchSize),
        effort,
        shortageBonus,
      );
    }
  }

  roundToRoster(): Roster {
    const rows = this.members.map(({ mix }) => mix.getHeaviestRow());
    return assembleRoster(this.model, rows);
  }

  restoreRoster({ rows }: Roster): void {
    this.members.forEach(({ mix }, personIndex) => mix.setRow(rows[personIndex]!));
  }

  private replanExactly(members: Member[], effort: Effort, shortageBonus: number): void {
    this.cover.setPricing({ ...EXACT_PRICING, shortageBonus });
    for (const { person, mix, exactCapPrices: capPrices } of members) {
      if (this.budget.isExhausted()) return;
      mix.replan((guide) => this.planner.improveRow(person, { guide, capPrices, effort }));
    }
  }

  private shuffleMembers(personIndexes: number[]): Member[] {
    return toShuffled(personIndexes, this.random).map((index) => this.members[index]!);
  }
}

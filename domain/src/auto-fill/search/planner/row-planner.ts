import type { Budget } from '../budget';
import type { Model, Person } from '../model';
import type { Random } from '../random';
import { evaluateRow, getReducedCost, type Row } from '../row';

import { type BeamOptions, BeamSearch } from './beam-search';
import type { CapPrices } from './cap-prices';
import { groupShifts, listChoices, TIE_NOISE } from './choices';
import { createCorridor, createDurationScale, type DurationScale } from './corridor';
import { CostToGo, type RowProblem } from './cost-to-go';
import { type Effort, QUICK_EFFORT, REPAIR_EFFORT, THOROUGH_EFFORT } from './effort';
import { Layers } from './layers';
import { createRationing } from './rationing';

const TARGET_SHARES = [1, 0.95, 0.8, 0.6, 0.3, 0];

/** Tried in order while a row gets no longer. */
const REPAIR_ATTEMPTS = [THOROUGH_EFFORT, THOROUGH_EFFORT, REPAIR_EFFORT, REPAIR_EFFORT].flatMap(
  (effort) => [true, false].map((rationsKinds) => ({ effort, rationsKinds })),
);

/** Smaller savings are rounding errors. */
const MIN_SAVING = 1e-3;

interface PlanRequest {
  /** A legal row to improve on. */
  guide: Row;
  capPrices: CapPrices;
  effort: Effort;
  targetShare?: number;
  /** Finds a worse row, but finds it even where the beam search would run into caps on kinds. */
  rationsKinds?: boolean;
}

/** Finds one person's cheapest legal row, given what each shift earns at `prices`. */
export class RowPlanner {
  private readonly layers = new Layers();
  private readonly scale: DurationScale;
  private readonly shiftGroups: Int32Array;

  constructor(
    private readonly model: Model,
    private readonly prices: Float64Array,
    private readonly random: Random,
    private readonly budget: Budget,
  ) {
    this.scale = createDurationScale(model);
    this.shiftGroups = groupShifts(model);
  }

  /** A row that spreads the person's target over the horizon, or as much of it as fits. */
  planFirstRow(person: Person, capPrices: CapPrices): Row {
    const guide = evaluateRow(this.model, person, []);
    for (const targetShare of TARGET_SHARES) {
      const row = this.improveRow(person, {
        guide,
        capPrices,
        effort: QUICK_EFFORT,
        targetShare,
        rationsKinds: targetShare < 1,
      });
      if (row) return row;
    }
    return guide;
  }

  /** Improves `row` until it reaches the person's minimum duration, or stops improving. */
  repairShortfall(person: Person, capPrices: CapPrices, row: Row): Row {
    let guide = row;
    let stallCount = 0;
    while (guide.duration < person.duration.min && !this.budget.isExhausted()) {
      const attempt = REPAIR_ATTEMPTS[stallCount];
      if (!attempt) break;
      const improved = this.improveRow(person, { guide, capPrices, ...attempt }) ?? guide;
      stallCount = improved.duration > guide.duration ? 0 : stallCount + 1;
      guide = improved;
    }
    return guide;
  }

  /** A legal row with a lower reduced cost than the guide, or null if none is found. */
  improveRow(person: Person, request: PlanRequest): Row | null {
    const { model, prices, scale, shiftGroups, random } = this;
    const { guide, capPrices, effort, targetShare, rationsKinds } = request;
    const { maxChoiceCount, durationRadius, weekendRadius } = effort;
    const charges = capPrices.getCharges(guide);
    const isAllowed = rationsKinds ? createRationing(model, person, guide, random) : null;
    const problem = {
      model,
      person,
      choices: listChoices(model, person, {
        prices,
        charges,
        scale,
        guide,
        maxChoiceCount,
        shiftGroups,
        isAllowed,
        random,
      }),
      corridor: createCorridor(model, person, scale, {
        guide,
        targetShare,
        durationRadius,
        weekendRadius,
      }),
    };
    const costToGo = new CostToGo(problem, this.layers);
    this.budget.addMoves(problem.choices.filter((choices) => choices.length > 0).length);

    // The table's own best row is usually legal, and then its cost prunes the whole second search.
    const uncappedRows = findRows(problem, costToGo, {
      width: 1,
      cutoff: Infinity,
      bindingKinds: null,
    });
    for (const row of uncappedRows) capPrices.adjust(row);
    const incumbent = this.selectCheapest(guide, uncappedRows);
    const rows = findRows(problem, costToGo, {
      width: effort.beamWidth,
      cutoff: getReducedCost(incumbent, prices) - charges.offset - TIE_NOISE * model.dayCount,
      bindingKinds: charges.bindingKinds,
    });
    const cheapest = this.selectCheapest(incumbent, rows);
    return cheapest === guide ? null : cheapest;
  }

  private selectCheapest(incumbent: Row, rows: Row[]): Row {
    const { prices } = this;
    return rows.reduce(
      (cheapest, row) =>
        getReducedCost(row, prices) < getReducedCost(cheapest, prices) - MIN_SAVING
          ? row
          : cheapest,
      incumbent,
    );
  }
}

function findRows(problem: RowProblem, costToGo: CostToGo, options: BeamOptions): Row[] {
  return new BeamSearch(problem, costToGo, options)
    .findRows()
    .map((shiftIndexes) => evaluateRow(problem.model, problem.person, shiftIndexes));
}

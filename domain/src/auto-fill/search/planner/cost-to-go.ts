import { getQuotaCost, type Model, type Person } from '../model';
import { countNewWeekend, extendRun, getRunCost } from '../runs';

import type { Choice } from './choices';
import type { Corridor } from './corridor';
import { INFEASIBLE_LAYER, type Layer, type Layers, type Transition } from './layers';

export interface RowProblem {
  model: Model;
  person: Person;
  choices: Choice[][];
  corridor: Corridor;
}

/** What the rest of a row depends on at the start of a day. */
export interface RowState {
  run: number;
  /** The index of the first of the day's choices that leaves enough rest. */
  firstChoice: number;
  units: number;
  weekendCount: number;
}

/**
 * The least cost of finishing a row from each state, by dynamic programming from the last day.
 * It is exact for runs, rest between consecutive days, duration and weekends, and ignores the rest.
 */
export class CostToGo {
  private readonly minRun: number;
  private readonly maxRun: number;
  /** By day and run: where its layers, one for each `firstChoice`, start in `stateLayers`. */
  private readonly dayOffsets: number[] = [0];
  private readonly stateLayers: Layer[];
  private readonly transition: Transition = { cost: 0, unitShift: 0, weekendShift: 0 };

  constructor(
    private readonly problem: RowProblem,
    private readonly layers: Layers,
  ) {
    const { model, person, choices, corridor } = problem;
    this.minRun = -Math.max(1, person.offRunCosts.length);
    this.maxRun = Math.max(1, ...person.maxRuns);
    const runCount = this.maxRun - this.minRun + 1;
    for (let day = 0; day < model.dayCount; day++) {
      this.dayOffsets.push(this.dayOffsets[day]! + (choices[day]!.length + 1) * runCount);
    }
    const stateCount = this.dayOffsets[model.dayCount]! + runCount;
    this.stateLayers = new Array<Layer>(stateCount);
    layers.reset(corridor, stateCount + model.dayCount * runCount);

    this.stateLayers.fill(this.createFinalLayer(), stateCount - runCount);
    for (let day = model.dayCount - 1; day > 0; day--) {
      if (person.isBooked[day]) {
        this.solveBookedDay(day);
      } else {
        this.solveAfterDayOff(day);
        this.solveAfterWork(day);
      }
    }
  }

  /** `day` is at least 1. */
  getCost(day: number, { run, firstChoice, units, weekendCount }: RowState): number {
    const { minUnits, minWeekends } = this.problem.corridor;
    const layer = this.getLayer(day, run, firstChoice);
    return this.layers.getCost(layer, units - minUnits[day]!, weekendCount - minWeekends[day]!);
  }

  private createFinalLayer(): Layer {
    const { person, corridor } = this.problem;
    return this.layers.createLayer(
      (unitIndex, weekendIndex) =>
        getQuotaCost(person.duration, corridor.minDuration + unitIndex * corridor.unitDuration) +
        getQuotaCost(person.weekends, corridor.minWeekends.at(-1)! + weekendIndex),
    );
  }

  private solveBookedDay(day: number): void {
    const { model, person } = this.problem;
    for (let run = this.minRun; run <= this.maxRun; run++) {
      const cost = getRunCost(person, day, run, true);
      this.stateLayers[this.getStateIndex(day, run, 0)] = this.layers.relaxLayer(
        INFEASIBLE_LAYER,
        this.getLayer(day + 1, extendRun(run, true), 0),
        this.crossDay(day, cost, 0, countNewWeekend(model, day, run)),
      );
    }
  }

  private solveAfterDayOff(day: number): void {
    const { person, choices } = this.problem;
    let working = INFEASIBLE_LAYER;
    for (const choice of choices[day]!) working = this.relaxChoice(working, day, -1, choice);
    for (let run = this.minRun; run < 0; run++) {
      this.stateLayers[this.getStateIndex(day, run, 0)] = this.layers.relaxLayer(
        this.takeDayOff(day, run),
        working,
        this.addCost(getRunCost(person, day, run, true)),
      );
    }
  }

  private solveAfterWork(day: number): void {
    const { person } = this.problem;
    const choices = this.problem.choices[day]!;
    const dayOff = this.takeDayOff(day, 1);
    for (let run = 1; run <= this.maxRun; run++) {
      const runCost = getRunCost(person, day, run, false);
      let layer = this.layers.relaxLayer(INFEASIBLE_LAYER, dayOff, this.addCost(runCost));
      this.stateLayers[this.getStateIndex(day, run, choices.length)] = layer;
      // Whoever may take one choice may take every later one, so each layer builds on the last.
      for (let index = choices.length - 1; index >= 0; index--) {
        if (run < person.maxRuns[day]!) layer = this.relaxChoice(layer, day, run, choices[index]!);
        this.stateLayers[this.getStateIndex(day, run, index)] = layer;
      }
    }
  }

  private takeDayOff(day: number, run: number): Layer {
    const next = this.getLayer(day + 1, extendRun(run, false), 0);
    return this.layers.relaxLayer(INFEASIBLE_LAYER, next, this.crossDay(day, 0, 0, 0));
  }

  private relaxChoice(base: Layer, day: number, run: number, choice: Choice): Layer {
    const next = this.getLayer(day + 1, extendRun(run, true), choice.firstSuccessor);
    const weekends = countNewWeekend(this.problem.model, day, run);
    return this.layers.relaxLayer(
      base,
      next,
      this.crossDay(day, choice.cost, choice.units, weekends),
    );
  }

  // These two reuse one object, because a plan makes thousands of transitions.

  private crossDay(day: number, cost: number, units: number, weekends: number): Transition {
    const { minUnits, minWeekends } = this.problem.corridor;
    this.transition.cost = cost;
    this.transition.unitShift = units + minUnits[day]! - minUnits[day + 1]!;
    this.transition.weekendShift = weekends + minWeekends[day]! - minWeekends[day + 1]!;
    return this.transition;
  }

  private addCost(cost: number): Transition {
    this.transition.cost = cost;
    this.transition.unitShift = 0;
    this.transition.weekendShift = 0;
    return this.transition;
  }

  private getLayer(day: number, run: number, firstChoice: number): Layer {
    return this.stateLayers[this.getStateIndex(day, run, firstChoice)]!;
  }

  /** Runs beyond `minRun` and `maxRun` behave like those two. */
  private getStateIndex(day: number, run: number, firstChoice: number): number {
    const { minRun, maxRun } = this;
    const runIndex = Math.min(maxRun, Math.max(minRun, run)) - minRun;
    return this.dayOffsets[day]! + firstChoice * (maxRun - minRun + 1) + runIndex;
  }
}

import { getSuccessionCost } from '../row';
import { countNewWeekend, extendRun, getRunCost, getWeekIndex } from '../runs';

import type { Choice } from './choices';
import type { CostToGo, RowProblem, RowState } from './cost-to-go';

/** The choices of a partial row, last first. */
interface Path {
  choice: Choice;
  previous: Path | null;
  duration: number;
  /** In the week of `choice`, if that week has a limit. */
  weekDuration: number;
  /** Only kinds that have a cap are counted. */
  kindCounts: readonly number[];
  /** A hash of the counts of the binding kinds. */
  kindHash: number;
}

interface Label extends RowState {
  path: Path | null;
  cost: number;
  /** `cost` plus the cost to go. */
  estimate: number;
}

export interface BeamOptions {
  width: number;
  /** Partial rows whose estimate reaches this are dropped. */
  cutoff: number;
  /** By kind: whether partial rows with different counts of it are kept apart. Null ignores caps. */
  bindingKinds: boolean[] | null;
}

/** Builds rows day by day under every rule, keeping the partial rows with the best estimates. */
export class BeamSearch {
  private labels: Label[] = [];
  private cutoff = Infinity;

  constructor(
    private readonly problem: RowProblem,
    private readonly costToGo: CostToGo,
    private readonly options: BeamOptions,
  ) {}

  /** The shift indexes of each row that reaches the last day. */
  findRows(): number[][] {
    const { model, person, choices } = this.problem;
    this.labels = [
      {
        run: person.runBefore,
        firstChoice: 0,
        units: 0,
        weekendCount: 0,
        path: null,
        cost: 0,
        estimate: 0,
      },
    ];
    for (let day = 0; day < model.dayCount && this.labels.length > 0; day++) {
      const parents = this.labels;
      const dayChoices = choices[day]!;
      this.labels = [];
      this.cutoff = this.options.cutoff;
      for (const parent of parents) {
        this.extendLabel(parent, day, null);
        if (extendRun(parent.run, true) > person.maxRuns[day]!) continue;
        for (let index = parent.firstChoice; index < dayChoices.length; index++) {
          this.extendLabel(parent, day, dayChoices[index]!);
        }
      }
    }
    return this.labels.map(({ path }) => listShiftIndexes(path));
  }

  private extendLabel(parent: Label, day: number, choice: Choice | null): void {
    const { model, person } = this.problem;
    const isWorking = choice !== null || person.isBooked[day]!;
    let cost = parent.cost + getRunCost(person, day, parent.run, isWorking);
    if (choice) cost += choice.cost;
    if (choice && parent.path)
      cost += getSuccessionCost(model, parent.path.choice.shift, choice.shift);

    const run = extendRun(parent.run, isWorking);
    const firstChoice = choice ? choice.firstSuccessor : 0;
    const units = parent.units + (choice ? choice.units : 0);
    const weekendCount =
      parent.weekendCount + (isWorking ? countNewWeekend(model, day, parent.run) : 0);
    const estimate =
      cost + this.costToGo.getCost(day + 1, { run, firstChoice, units, weekendCount });
    if (estimate >= this.cutoff) return;

    const path = choice ? this.extendPath(parent.path, choice) : parent.path;
    if (choice && !path) return;
    this.insertLabel({ run, firstChoice, units, weekendCount, path, cost, estimate });
  }

  /** Null if `choice` exceeds a cap. */
  private extendPath(previous: Path | null, choice: Choice): Path | null {
    const { model, person } = this.problem;
    const { bindingKinds } = this.options;
    const { shift } = choice;
    const week = getWeekIndex(model, shift.day);
    const isSameWeek = previous && getWeekIndex(model, previous.choice.shift.day) === week;
    const maxWeekDuration = person.maxWeekDurations[week]!;
    const weekDuration =
      (isSameWeek ? previous.weekDuration : 0) + (maxWeekDuration < Infinity ? shift.duration : 0);
    const duration = (previous ? previous.duration : 0) + shift.duration;
    let kindCounts = previous
      ? previous.kindCounts
      : new Array<number>(person.kinds.length).fill(0);
    let kindHash = previous ? previous.kindHash : 0;
    if (bindingKinds) {
      const maxCount = person.kinds[shift.kind]!.max;
      if (kindCounts[shift.kind]! >= maxCount) return null;
      if (duration > person.duration.max || weekDuration > maxWeekDuration) return null;
      if (maxCount < Infinity) kindCounts = incrementAt(kindCounts, shift.kind);
      if (bindingKinds[shift.kind]) kindHash += (shift.kind + 2) ** 4;
    }
    return { choice, previous, duration, weekDuration, kindCounts, kindHash };
  }

  /** Keeps `labels` ordered by estimate, with the best label of each state. */
  private insertLabel(label: Label): void {
    const { labels } = this;
    const { width } = this.options;
    let index = 0;
    while (index < labels.length && !haveSameState(labels[index]!, label)) index++;
    if (index < labels.length && labels[index]!.estimate <= label.estimate) return;

    index = Math.min(index, width - 1);
    for (; index > 0 && labels[index - 1]!.estimate > label.estimate; index--) {
      labels[index] = labels[index - 1]!;
    }
    labels[index] = label;
    if (labels.length === width) this.cutoff = labels[width - 1]!.estimate;
  }
}

function incrementAt(counts: readonly number[], index: number): number[] {
  const copy = counts.slice();
  copy[index]!++;
  return copy;
}

function haveSameState(left: Label, right: Label): boolean {
  return (
    left.units === right.units &&
    left.run === right.run &&
    left.firstChoice === right.firstChoice &&
    left.weekendCount === right.weekendCount &&
    left.path?.weekDuration === right.path?.weekDuration &&
    left.path?.kindHash === right.path?.kindHash
  );
}

function listShiftIndexes(lastPath: Path | null): number[] {
  const shiftIndexes = [];
  for (let path = lastPath; path; path = path.previous) shiftIndexes.push(path.choice.shiftIndex);
  return shiftIndexes.reverse();
}

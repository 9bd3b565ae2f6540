import type { Corridor } from './corridor';

/** The offset of one layer: a cost for each pair of running totals in the corridor. */
export type Layer = number;

/** Every cost in this layer is Infinity. */
export const INFEASIBLE_LAYER: Layer = 0;

/** A cost, and how far it moves the running totals relative to the corridor. */
export interface Transition {
  cost: number;
  unitShift: number;
  weekendShift: number;
}

/** An arena of immutable layers, reused between plans. Most of the search's time is spent here. */
export class Layers {
  private costs = new Float64Array(0);
  private weekendWidth = 0;
  private size = 0;
  private nextLayer = 0;

  reset({ unitWidth, weekendWidth }: Corridor, layerCount: number): void {
    // `| 0` keeps these fields in V8's integer representation, and the loops below with them.
    this.weekendWidth = weekendWidth | 0;
    this.size = (unitWidth * weekendWidth) | 0;
    const length = (layerCount + 1) * this.size;
    if (this.costs.length < length) this.costs = new Float64Array(2 * length);
    this.costs.fill(Infinity, INFEASIBLE_LAYER, this.size);
    this.nextLayer = this.size;
  }

  getCost(layer: Layer, unitIndex: number, weekendIndex: number): number {
    const index = unitIndex * this.weekendWidth + weekendIndex;
    const isInside =
      weekendIndex >= 0 && weekendIndex < this.weekendWidth && index >= 0 && index < this.size;
    return isInside ? this.costs[layer + index]! : Infinity;
  }

  createLayer(getCost: (unitIndex: number, weekendIndex: number) => number): Layer {
    const { costs, size, weekendWidth } = this;
    const layer = this.allocateLayer();
    for (let index = 0; index < size; index++) {
      costs[layer + index] = getCost(Math.floor(index / weekendWidth), index % weekendWidth);
    }
    return layer;
  }

  /** The elementwise minimum of `base` and of reaching `next` through `transition`. */
  relaxLayer(base: Layer, next: Layer, { cost, unitShift, weekendShift }: Transition): Layer {
    if (cost === Infinity || next === INFEASIBLE_LAYER) return base;
    const isIdentity = cost === 0 && unitShift === 0 && weekendShift === 0;
    if (isIdentity && base === INFEASIBLE_LAYER) return next;

    const { costs, size, weekendWidth } = this;
    const layer = this.allocateLayer();
    const shift = (unitShift * weekendWidth + weekendShift) | 0;
    const source = next + shift;
    const start = Math.min(size, Math.max(0, 0 - shift));
    const end = Math.min(size, size - shift);
    let index = 0;
    for (; index < start; index++) costs[layer + index] = costs[base + index]!;
    for (; index < end; index++) {
      const baseCost = costs[(base + index) | 0]!;
      const nextCost = costs[(source + index) | 0]! + cost;
      costs[(layer + index) | 0] = nextCost < baseCost ? nextCost : baseCost;
    }
    for (; index < size; index++) costs[layer + index] = costs[base + index]!;

    // One flat loop is fastest, but wraps around where the weekend count leaves the corridor.
    if (weekendShift !== 0) {
      for (index = weekendShift > 0 ? weekendWidth - 1 : 0; index < size; index += weekendWidth) {
        costs[layer + index] = costs[base + index]!;
      }
    }
    return layer;
  }

  private allocateLayer(): Layer {
    const layer = this.nextLayer;
    this.nextLayer += this.size;
    return layer;
  }
}

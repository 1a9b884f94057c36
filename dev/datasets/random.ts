import {v7} from 'uuid';
import type {Timestamp} from '../../src/domain/dates';

export interface Random {
  /** From 0, inclusive, to 1, exclusive. */
  drawFraction(): number;
  /** From `min` to `max`, both inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
  /** A UUID like the one that the app generates at `createdAt`. */
  drawId(createdAt: Timestamp): string;
}

// The constants of the Park-Miller generator.
const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** `seed` is a non-negative integer. The same seed gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = ((seed + 1) * MULTIPLIER) % MODULUS;

  function drawFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  const idBytes = Uint8Array.from({length: 16}, () => drawInteger(0, 255));
  return {
    drawFraction,
    drawInteger,
    drawBoolean: probability => drawFraction() < probability,
    drawItem: items => items[drawInteger(0, items.length - 1)],
    drawId: createdAt => v7({msecs: createdAt, seq: drawInteger(0, MODULUS), random: idBytes}),
  };
}

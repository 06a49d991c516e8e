import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A prime, so that no daily or weekly rhythm ever lines up with the table. */
const TABLE_SIZE = 65_537;
const generator = mersenne(1);
const TABLE = Float64Array.from({ length: TABLE_SIZE }, () =>
  uniformFloat64(generator),
);

const lookUp = (index: number): number =>
  TABLE[Math.abs(index) % TABLE_SIZE] ?? 0;

/**
 * Seeded chance that is looked up, not drawn in turn, so that any moment can be
 * simulated without the ones before it. Every value is from 0 up to 1.
 */
export class Noise {
  private readonly offset: number;

  constructor(seed: number) {
    this.offset = Math.floor(lookUp(seed) * TABLE_SIZE);
  }

  /** Unrelated noise of the same seed. */
  fork(name: string): Noise {
    return [...name].reduce<Noise>(
      (noise, letter) => new Noise(noise.offset + letter.charCodeAt(0)),
      this,
    );
  }

  /** Jumps to a new value at each whole position. */
  pick(position: number): number {
    return lookUp(this.offset + Math.floor(position));
  }

  /** Glides from the value at one whole position to that at the next. */
  drift(position: number): number {
    const share = position - Math.floor(position);
    return this.pick(position) * (1 - share) + this.pick(position + 1) * share;
  }
}

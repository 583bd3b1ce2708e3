import { createHash } from 'node:crypto';

/** Choices that are the same whenever the key is. */
export class Chance {
  private draws = 0;

  constructor(private readonly key: string) {}

  private next(): number {
    return createHash('sha1').update(`${this.draws++} ${this.key}`).digest().readUInt32BE();
  }

  /** Choices of their own, which do not depend on how many have been made here. */
  branch(name: string): Chance {
    return new Chance(`${this.key} ${name}`);
  }

  pick<Option>(options: readonly Option[]): Option {
    return options[this.next() % options.length];
  }

  toss(): boolean {
    return this.pick([true, false]);
  }

  shuffle<Option>(options: readonly Option[]): Option[] {
    return options
      .map((option) => ({ option, rank: this.next() }))
      .sort((a, b) => a.rank - b.rank)
      .map(({ option }) => option);
  }
}

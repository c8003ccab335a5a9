import { hash } from 'node:crypto';

export type Dice = ReturnType<typeof seededDice>;

/** The same seed gives the same throws. */
export function seededDice(seed: number | string) {
  let throws = 0;
  const below = (count: number) =>
    hash('sha1', `${seed}/${throws++}`, 'buffer').readUInt32BE() % count;
  return {
    below,
    oneIn: (count: number) => below(count) === 0,
    pick: <T>(choices: readonly T[]) => choices[below(choices.length)] as T,
    some: <T>(choices: readonly T[]) => choices.filter(() => below(2) === 0),
  };
}

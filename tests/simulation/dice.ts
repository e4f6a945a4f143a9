// Seeded chance.
import { hash } from "node:crypto";

/** Each name has its own sequence, so that one phone's luck does not depend on when the others ran. */
export function createDice(name) {
  let throws = 0;
  const nextHex = () => hash("sha256", `${name} ${throws++}`);
  const random = () => parseInt(nextHex().slice(0, 8), 16) / 2 ** 32;
  const below = (count) => Math.floor(random() * count);

  return {
    random,
    below,
    nextHex,
    chance: (probability) => random() < probability,
    pick: (items) => items[below(items.length)],
    /** Takes `{ name: { weight } }`, and gives one name. */
    weighted(options) {
      const entries = Object.entries(options);
      let mark = random() * entries.reduce((sum, [, { weight }]) => sum + weight, 0);
      return entries.find(([, { weight }]) => (mark -= weight) < 0)[0];
    },
    newId: () => nextHex().replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5"),
  };
}

/** Values that never repeat, so that one names the save that it came from. */
export function createUnique() {
  let made = 0;
  return { text: () => `Sample ${++made}.`, figure: () => 1 + ++made / 1000 };
}

// Seeded chance.
import { createHash } from "node:crypto";

/** Each name has its own sequence, so that one phone's luck does not depend on when the others ran. */
export function createDice(name) {
  let throws = 0;
  const nextBytes = () => createHash("sha256").update(`${name} ${throws++}`).digest();
  const random = () => nextBytes().readUInt32BE() / 2 ** 32;
  const below = (count) => Math.floor(random() * count);

  return {
    random,
    below,
    chance: (probability) => random() < probability,
    pick: (items) => items[below(items.length)],
    /** Takes `{ name: { weight } }`, and gives one name. */
    weighted(options) {
      const entries = Object.entries(options);
      let mark = random() * entries.reduce((sum, [, { weight }]) => sum + weight, 0);
      return entries.find(([, { weight }]) => (mark -= weight) < 0)[0];
    },
    newId: () =>
      nextBytes()
        .toString("hex", 0, 16)
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-"),
  };
}

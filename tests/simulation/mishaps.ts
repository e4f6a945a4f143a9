// What happens to the phones and the server, apart from the network's faults.
import { mkdtemp, rename, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

const minuteMs = 60_000;
const dayMs = 24 * 60 * minuteMs;

export const mishaps = {
  actions: {
    "loses or finds the signal": {
      weight: 6,
      run: ({ dice }, { device }) => (device.online = dice.chance(0.6)),
    },
    "is killed soon": { weight: 6, run: ({ dice }, phone) => phone.killAfter(dice.below(60)) },
    "is killed": { weight: 1, run: (_world, phone) => phone.kill() },
    "has its clock set": {
      weight: 2,
      run: ({ dice }, phone) =>
        (phone.skewMs = dice.pick([0, 0, 1, -1]) * dice.pick([5 * minuteMs, dayMs, 365 * dayMs])),
    },
    "has its cache purged": {
      weight: 1,
      run: (_world, { device }) => rm(join(device.folder, "cache"), { recursive: true, force: true }),
    },
  },

  events: {
    "the access tokens expire": { weight: 3, run: ({ time }) => time.advance(20 * minuteMs) },
    "a day passes": { weight: 1, run: ({ time }) => time.advance(dayMs) },
    "an app's folder moves": {
      weight: 1,
      async run({ dice, phones }) {
        const phone = dice.pick(phones);
        phone.kill();
        const moved = await mkdtemp(join(tmpdir(), "restoration-phone-"));
        await rename(phone.device.folder, moved);
        phone.device.folder = moved;
      },
    },
    "the server restarts": {
      weight: 0.5,
      async run({ server, time }) {
        await server.stop();
        await time.advance(minuteMs);
        await server.start();
      },
    },
  },
};

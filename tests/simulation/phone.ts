// One simulated phone: a real device with a bad network and its own clock, and a journal of what its user saved.
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { savedProgress } from "@/services/records/syncProgress";
import { openDevice } from "../support/device";
import { createDice } from "./dice";
import { createFaultyFetch } from "./faultyNetwork";

/** Sync treats a clock within half a minute as right, and a delayed request can add as much again. */
export const clockSlackMs = 60_000;

export async function openPhone(world, name, account) {
  const { time, seed } = world;
  const ownDice = (purpose) => createDice(`${seed} ${name} ${purpose}`);
  let statementsLeft = Infinity;
  let death;

  const phone = {
    name,
    account,
    /** How wrong its clock is. */
    skewMs: 0,
    /** How many of its next calls the network spares, so that a long exchange can reach its later steps. */
    soundCalls: 0,
    isAlive: false,
    device: undefined,
    workspace: undefined,

    kill() {
      phone.device.kill();
      phone.isAlive = false;
      statementsLeft = Infinity;
      death.resolve();
    },

    killAfter: (statements) => (statementsLeft = statements),
    spare: () => (statementsLeft = Infinity),

    launch() {
      death = newDeath();
      return phone.untilKilled(phone.device.launch);
    },

    /** A killed app never finishes what it was doing. */
    untilKilled: (work) => Promise.race([work(), death.promise]),

    /** Every record that the phone holds, as its screens would show it. */
    held: () => phone.device.sqliteFile.run("select data from records").map(([data]) => JSON.parse(data)),

    queue: () =>
      phone.device.sqliteFile
        .run("select sequence, change, refusal_code, refusal_reason from queued_changes")
        .map(([sequence, change, code, reason]) => ({ ...JSON.parse(change), sequence, code, reason })),

    async logOf(jobId) {
      return assembleJobLog(await phone.workspace.records.ofJob(jobId));
    },

    liveJobs: () => phone.held().filter(({ entity, deletedAt }) => entity === "job" && !deletedAt),
  };

  function keepJournal({ records }) {
    const { saveWithin } = records;
    records.saveWithin = async (tx, edits) => {
      const believedOffsetMs = (await savedProgress.read(tx.db))?.clock.offsetMs ?? 0;
      const knewTime = Math.abs(believedOffsetMs + phone.skewMs) <= clockSlackMs;
      await saveWithin(tx, edits);
      const saves = edits.map((edit) => ({ ...edit, phone, at: time.now(), knewTime, isCommitted: false }));
      world.saves.push(...saves);
      tx.afterCommit(() => saves.forEach((save) => (save.isCommitted = true)));
    };
  }

  function onOpened(workspace) {
    const { files, transfers, images } = workspace.media;
    const killed = death.promise;
    const tracked =
      (call) =>
      (...args) => {
        const result = call(...args);
        time.track(Promise.race([result, killed]));
        return result;
      };
    for (const [method, call] of Object.entries(files)) files[method] = tracked(call);
    const decode = tracked(images.decode);
    images.decode = (uri) => decode(uri).then((image) => ({ ...image, render: tracked(image.render) }));
    transfers.upload = async ({ url, ...head }, path, { signal }) => {
      const response = await transfers.fetch(url, { ...head, signal, body: await files.read(path) });
      return { status: response.status, text: await response.text() };
    };
    keepJournal(workspace);
    Object.assign(phone, { workspace, isAlive: true });
  }

  death = newDeath();
  phone.device = await openDevice(world.server, account, {
    onOpened,
    clock: { now: () => time.now() + phone.skewMs, schedule: time.schedule },
    fetch: createFaultyFetch(
      { ...world, isHealed: () => world.isHealed() || phone.soundCalls-- > 0 },
      ownDice("network"),
    ),
    random: ownDice("jitter").random,
    newId: ownDice("ids").newId,
  });
  phone.device.beforeStatement = () => {
    if (statementsLeft-- > 0) return;
    world.tally("kill between statements");
    phone.kill();
  };
  return phone;
}

function newDeath() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}

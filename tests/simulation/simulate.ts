// One seeded run: three phones work through faults, the faults stop, and every part checks its promises.
import assert from "node:assert/strict";
import { removalTooEarly } from "@restoration/core/records/equipment";
import { addTechnician, renewTokens, signUpOwner } from "@restoration/server/testing/accounts";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { seedJob } from "../support/sampleJob";
import { pullRecords } from "../support/seedRecords";
import { anyKindPart } from "./anyKindPart";
import { createDice, createUnique } from "./dice";
import { filesPart } from "./filesPart";
import { membersPart } from "./membersPart";
import { mishaps } from "./mishaps";
import { olderAppPart } from "./olderAppPart";
import { openPhone } from "./phone";
import { purchasesPart } from "./purchasesPart";
import { recordsPart } from "./recordsPart";
import { rejectedWorkPart } from "./rejectedWorkPart";
import { restorePart } from "./restorePart";
import { Transcript } from "./Transcript";
import { VirtualTime } from "./VirtualTime";

/**
 * A part may have `prepare(world)`; `actions` that a phone's user takes and `events` that befall the world, each
 * `{ weight, run, isPossible? }`; `heal(world)`; `isAtRest(world)`; and `check(world, serverRecords)`.
 */
const parts = [
  mishaps,
  recordsPart,
  anyKindPart,
  rejectedWorkPart,
  filesPart,
  purchasesPart,
  restorePart,
  membersPart,
  olderAppPart,
];
const actions = Object.assign({}, ...parts.map((part) => part.actions));
const events = Object.assign({}, ...parts.map((part) => part.events));

const firstActions = ["creates a job", "adds a chamber", "adds a point", "takes a reading"];
const steps = 200;
/** Several times the longest backoff. */
const healingMinutes = 30;
/** Longer than the poll of a phone that waits for notices. */
const quietHalfMinutes = 12;

async function createWorld(server, seed) {
  const time = new VirtualTime(server.now());
  server.now = time.now;
  const world = {
    server,
    seed,
    time,
    dice: createDice(`${seed} world`),
    unique: createUnique(),
    hasFaults: false,
    isHealed: () => !world.hasFaults,
    counts: {},
    tally: (what) => (world.counts[what] = (world.counts[what] ?? 0) + 1),
    story: [],
    tell: (what, detail) => world.story.push([time.now(), what, detail]),
    saves: [],
    transcript: new Transcript(),
    restoredAt: [],
    unfinished: new Set(),
    surprises: [],
    phones: [],
    owner: await signUpOwner(server),
    stranger: await signUpOwner(server),
  };
  await seedJob(server, world.stranger);
  world.strangersRecords = await pullRecords(server, world.stranger);

  world.technician = await addTechnician(server, world.owner);
  world.phones.push(
    await openPhone(world, "The owner's phone", world.owner),
    await openPhone(world, "The owner's tablet", world.owner, { isBehind: true }),
    await openPhone(world, "The technician's phone", world.technician),
  );
  await time.settle();
  for (const action of firstActions) await actions[action].run(world, world.phones[0]);
  for (const part of parts) await part.prepare?.(world);
  await time.advance(30_000);
  return world;
}

/** A picked placement never moves, so correcting a wrong clock can put a removal before it. The server refuses that too. */
const isBeforePlacement = ({ workspace }, { message }) =>
  message.endsWith(removalTooEarly) && workspace.sync.state.getState().serverOffsetMs !== 0;

/** An action that needs the network goes on beside the later steps. Any other must end with time standing still. */
async function act(world, phone, { run, needsNetwork }) {
  // By name, because outside Vitest the app loads its own copy of core.
  const isRefusal = (error) =>
    error.name === "AppError" && (needsNetwork || error.code === "deleted" || isBeforePlacement(phone, error));
  const acting = phone
    .untilKilled(async () => run(world, phone))
    .catch((error) => {
      world.tell(`${phone.name} is told`, { message: error.message });
      if (!isRefusal(error)) world.surprises.push(error);
    })
    .finally(() => world.unfinished.delete(acting));
  world.unfinished.add(acting);
  if (!needsNetwork) await acting;
}

const choose = (world, options, phone) =>
  world.dice.weighted(
    Object.fromEntries(Object.entries(options).filter(([, it]) => !it.isPossible || it.isPossible(world, phone))),
  );

async function takeStep(world) {
  const { dice, time, tell } = world;
  const phone = dice.pick(world.phones);
  if (dice.chance(0.08)) {
    const event = choose(world, events);
    tell(event);
    world.tally(event);
    await time.settle();
    await events[event].run(world);
  } else if (phone.isAlive) {
    const action = choose(world, actions, phone);
    tell(`${phone.name} ${action}`);
    world.tally(action);
    await act(world, phone, actions[action]);
  } else {
    tell(`${phone.name} is launched`);
    await phone.launch();
  }
  // Half of the time the next step begins while this one's requests are still on their way.
  if (dice.chance(0.5)) await time.advance(dice.below(20_000));
}

/** Nobody edits, and nothing is woken: only time passes. */
async function heal(world) {
  world.hasFaults = false;
  for (const phone of world.phones) {
    phone.spare();
    phone.device.online = true;
  }
  for (const part of parts) await part.heal?.(world);

  const isAtRest = () =>
    world.unfinished.size === 0 &&
    world.phones.every(({ isAlive, workspace }) => isAlive && !workspace.sync.state.getState().failure) &&
    parts.every((part) => part.isAtRest?.(world) ?? true);
  for (let halfMinutes = 0, quiet = 0; quiet < quietHalfMinutes; halfMinutes++) {
    assert(halfMinutes < 2 * healingMinutes, "The queues did not drain");
    // A reply that was held back can still tell a phone of a removal, which closes it.
    for (const phone of world.phones) if (!phone.isAlive) await phone.launch();
    await world.time.advance(30_000);
    quiet = isAtRest() ? quiet + 1 : 0;
  }
}

async function check(world) {
  const { server, owner, stranger, phones, time } = world;
  world.freshPhone = await openPhone(world, "A fresh phone", owner);
  await time.settle();
  await Promise.all([renewTokens(server, owner), renewTokens(server, stranger)]);
  const serverRecords = await pullRecords(server, owner);

  assert.ifError([...world.surprises, ...phones.flatMap(({ device }) => device.errors)][0]);
  for (const { name, device } of phones) assert(device.session.identity(), `${name} was signed out`);
  for (const part of parts) await part.check?.(world, serverRecords);
  assert.deepEqual(await pullRecords(server, stranger), world.strangersRecords, "Another company was touched");
}

const lineOf = ([at, what, detail]) => [new Date(at).toISOString(), what, JSON.stringify(detail)].join(" ");

/** Gives how often each action and fault occurred. A failure carries its whole `story`, since races differ on a rerun. */
export async function simulate(server, seed) {
  const emptyDatabase = await backUpDatabase(server);
  const world = await createWorld(server, seed);
  try {
    world.hasFaults = true;
    for (let step = 0; step < steps; step++) await takeStep(world);
    await heal(world);
    await check(world);
    return { ...world.counts, saves: world.saves.length };
  } catch (error) {
    throw Object.assign(error, { story: world.story.map(lineOf), counts: world.counts });
  } finally {
    const phones = [...world.phones, world.freshPhone].filter(Boolean);
    for (const phone of phones) phone.kill();
    await world.time.settle();
    await Promise.all(phones.map(({ device }) => device.close()));
    // Backups and the server's rounds cover every company, so each seed would cost more than the last.
    await emptyDatabase();
  }
}

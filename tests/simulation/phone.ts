// One simulated phone: a real device with a bad network and its own clock.
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { LocalDatabase } from "@/database/LocalDatabase";
import { dropSyncedData } from "@/services/sync/dropSyncedData";
import { readUnsentWork } from "@/services/sync/unsentWork";
import { dropSyncedFiles } from "@/services/uploads/createLocalFiles";
import { openDevice } from "../support/device";
import { createNodeMedia } from "../support/nodeMedia";
import { createDice } from "./dice";
import { createFaultyFetch } from "./faultyNetwork";
import { createJournal } from "./journal";
import { whileBehind } from "./olderAppPart";

const queueColumns = "sequence, job_id, creates, automatic, refusal_code, refusal_reason, cause_id";

export async function openPhone(world, name, account, { isBehind = false } = {}) {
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
    /** See `olderAppPart`. */
    isBehind,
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

    async launch() {
      if (!JSON.parse(phone.device.keychain()).account.membership) {
        await leaveCompany();
        if (world.isRemoved) return undefined;
        // Its user signs in again, where there is a signal.
        Object.assign(phone, { soundCalls: 1 }).device.online = true;
      }
      death = newDeath();
      return phone.untilKilled(phone.device.launch);
    },

    /** A killed app never finishes what it was doing. */
    untilKilled: (work) => Promise.race([work(), death.promise]),

    /** The stored rows, with unsent edits laid on top. */
    held: (where = "true", ...params) =>
      phone.device.sqliteFile.run(`select data from records where ${where}`, params).map(([data]) => JSON.parse(data)),
    /** The server's rows beneath those edits. */
    serverCopies: () =>
      phone.device.sqliteFile
        .run("select server_copy from records where server_copy != 'null'", [])
        .map(([text]) => JSON.parse(text)),
    find: (id) => phone.held("id = ?", id)[0],
    liveJobs: () => phone.held("entity = 'job' and not deleted order by rowid"),
    logOf: async (jobId) => assembleJobLog(await phone.workspace.records.ofJob(jobId)),

    queue: (afterSequence = 0) =>
      phone.device.sqliteFile
        .run(`select change, ${queueColumns} from queued_changes where sequence > ?`, [afterSequence])
        .map(([change, sequence, jobId, creates, automatic, code, reason, causeId]) => {
          return { ...JSON.parse(change), sequence, jobId, creates, automatic, code, reason, causeId };
        }),

    /** As the Sync screen lists them. */
    async rejectedGroups() {
      const { database, identity } = phone.workspace;
      return (await database.read((db) => readUnsentWork(db, identity, { tempUnit: "C", lengthUnit: "m" }, time.now())))
        .rejected;
    },
  };

  const journal = createJournal(world, phone);

  /** What the app does once it hears that its user has been removed. */
  async function leaveCompany() {
    const { sqliteFile, folder } = phone.device;
    const database = await LocalDatabase.open(sqliteFile.open());
    await dropSyncedData(database);
    await dropSyncedFiles(database, createNodeMedia({ folder }).files, account.companyId);
    world.tally("drop of a former company");
  }

  function onOpened(workspace, session) {
    session.state.subscribe(
      ({ account: held }) => held && !held.membership && phone.workspace === workspace && phone.kill(),
    );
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
    journal.watch(workspace);
    Object.assign(phone, { workspace, isAlive: true });
  }

  const isHealed = () => world.isHealed() || phone.soundCalls-- > 0;
  death = newDeath();
  phone.device = await openDevice(world.server, account, {
    onOpened,
    // The older app polls.
    inFront: !isBehind,
    clock: { now: () => time.now() + phone.skewMs, schedule: time.schedule },
    fetch: whileBehind(phone, createFaultyFetch({ ...world, isHealed }, name, ownDice("network"))),
    random: ownDice("jitter").random,
    newId: ownDice("ids").newId,
  });
  phone.device.beforeStatement = (sql) => {
    if (statementsLeft-- > 0) return journal.beforeStatement(sql);
    world.tally("kill between statements");
    return phone.kill();
  };
  return phone;
}

function newDeath() {
  let resolve;
  return { promise: new Promise((settle) => (resolve = settle)), resolve };
}

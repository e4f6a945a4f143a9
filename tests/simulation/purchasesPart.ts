// The owner buys on two phones, while the store renews, lapses, refunds and scrambles its notifications.
import { nextOutcome, notificationWay } from "@restoration/core/protocol/testStore";
import { toInstant } from "@restoration/core/records/fields";
import { retryMs } from "@restoration/server/billing/ledger";
import { recheckCompany, recheckStores } from "@restoration/server/billing/recheck";
import { renewTokens } from "@restoration/server/testing/accounts";
import { customerFor } from "@restoration/server/testing/customer";
import { checkPurchases } from "./checkPurchases";

/** Longer than the network can hold a request back. */
const lastStragglerMs = 4 * 60_000;

function pickJob({ dice }, phone) {
  const withContent = phone
    .held()
    .flatMap(({ entity, jobId }) => (["photo", "reading", "airReading"].includes(entity) ? jobId : []));
  return dice.pick(phone.liveJobs().filter(({ id, unlockType }) => unlockType === "none" && withContent.includes(id)));
}

/** See `restorePart`. */
const isPossible = ({ backup }) => !backup;

const byOwner = (weight, work) => ({
  weight,
  needsNetwork: true,
  isPossible,
  run(world, phone) {
    if (phone.account !== world.owner) return undefined;
    // A purchase takes about eight calls, and few would get as far as paying if each could fail.
    phone.soundCalls = 4 + world.dice.below(8);
    phone.device.online ||= world.dice.chance(0.7);
    return work(world, phone, phone.workspace.purchases);
  },
});

/** Done straight at the store, over a sound network. */
const atStore = (weight, work) => ({
  weight,
  isPossible,
  async run(world) {
    await renewTokens(world.server, world.owner);
    await work(world, world.customer);
  },
});

/** Answers the sheet, sometimes slowly, and may die: at the sheet, once charged, or at any statement on the way. */
async function buy(world, phone, order) {
  const { dice, time } = world;
  const { workspace } = phone;
  const { purchases } = workspace;
  const fate = dice.pick(["lives", "lives", "lives", "at the sheet", "once charged", "at a statement"]);
  const [confirms, delayMs] = [dice.chance(0.9), dice.chance(0.3) && dice.below(120_000)];
  const dieIf = (moment) => {
    if (fate !== moment || world.isHealed() || !phone.isAlive || phone.workspace !== workspace) return false;
    world.tally(`kill ${moment}`);
    phone.kill();
    return true;
  };
  if (fate === "at a statement") phone.killAfter(dice.below(40));

  const subscriptions = [
    purchases.state.subscribe(({ confirming }) => confirming && dieIf("once charged")),
    purchases.testStore.state.subscribe(({ sheet }) => {
      if (!sheet || dieIf("at the sheet")) return;
      if (delayMs) time.schedule(delayMs, () => sheet.answer(confirms));
      else sheet.answer(confirms);
    }),
  ];
  const outcome = await purchases.buy(order).finally(() => subscriptions.forEach((end) => end()));
  world.tally(`purchase ends as ${outcome}`);
}

async function startEligibleJob({ unique }, { workspace: { records, newId, clock } }) {
  const jobId = newId();
  const air = { jobId, place: "outside", tempC: 20, rhPct: 50, takenAt: toInstant(clock.now()) };
  await records.save([
    { entity: "job", id: jobId, fields: { clientName: unique.text(), address: "1 Example Street" } },
    { entity: "airReading", id: newId(), fields: air },
  ]);
}

async function actOnPurchase({ dice, tally, refundedByHand }, customer) {
  const purchase = dice.pick((await customer.panel()).purchases.filter(({ actions }) => actions.length > 0));
  if (!purchase) return;
  const action = dice.pick(purchase.actions);
  // Nearly everything can be refunded, and nearly everything would be.
  if (action === "refund" && dice.chance(0.7)) return;
  tally(`store: ${action}`);
  if (action === "refund") refundedByHand.add(purchase.charges.at(-1).id);
  await customer.act({ purchaseId: purchase.id }, action);
}

/** Days never pass between a grant and its acknowledgement: the server finishes, or retries, within the first minute. */
async function advanceCompanyClock({ dice, time, server, owner }, customer) {
  await time.advance(retryMs);
  await recheckCompany(server.context, owner.companyId);
  await customer.advanceDays(dice.pick([1, 4, 31, 31]));
}

export const purchasesPart = {
  async prepare(world) {
    world.refundedByHand = new Set();
    world.customer = customerFor(world.server, world.owner);
    await world.customer.adjust({ notifications: world.dice.pick(notificationWay.options) });
  },

  actions: {
    "buys an unlock": byOwner(18, (world, phone) => {
      const job = pickJob(world, phone);
      return job && buy(world, phone, { product: "jobUnlock", jobId: job.id });
    }),
    subscribes: byOwner(4, (world, phone) => buy(world, phone, { product: "monthly" })),
    "spends the free unlock or a credit": byOwner(2, (world, phone, purchases) => {
      const job = pickJob(world, phone);
      const { credits } = phone.workspace.access.state.getState().entitlement;
      return job && purchases.unlock(job.id, credits > 0 ? "credit" : "free");
    }),
    "restores purchases": byOwner(1, (_world, _phone, purchases) => purchases.restore()),

    "starts a job that can be unlocked": {
      weight: 8,
      isPossible: (_world, { isBehind }) => !isBehind,
      run: startEligibleJob,
    },
    "sees the store change its ways": atStore(3, ({ dice }, customer) =>
      customer.adjust({
        nextOutcome: dice.pick(["pending", "errorButCharged", ...nextOutcome.options]),
        notifications: dice.pick(notificationWay.options),
      }),
    ),
    "sees the store act on a purchase": atStore(4, actOnPurchase),
    "sees the company's clock advance": atStore(3, advanceCompanyClock),
    "sees the server ask the store": atStore(1, ({ server }) => recheckStores(server.context)),
  },

  /** A day passes for the company, the owner opens the app once more, and the server makes its round. */
  async heal(world) {
    const { server, owner, customer, dice, time, phones } = world;
    await renewTokens(server, owner);
    await customer.adjust({ notifications: dice.pick(["once", "never"]), advanceHours: 25 });
    time.schedule(lastStragglerMs, () => {
      for (const { workspace } of phones) workspace.purchases.wake();
      time.track(recheckStores(server.context));
      world.isStoreQuiet = true;
    });
  },

  isAtRest: ({ isStoreQuiet, phones }) =>
    isStoreQuiet === true && phones.every(({ workspace }) => !workspace.purchases.state.getState().confirming),
  check: checkPurchases,
};

// A company's owner, doing through HTTP what the app does with jobs, unlocks and the test store.
import { randomUUID } from "node:crypto";
import { callOrThrow, changeOf, pullRecords, seedChanges } from "../../tests/support/seedRecords";
import { renewTokens, signUpOwner } from "./accounts";

const samplePdf = Buffer.from("%PDF-1.4\n%%EOF\n");

export const codeOf = ({ status, body }) => (status === 200 ? "ok" : body.code);

/** The company's calls. `owner` may also be a technician, to see them refused. */
export function customerFor(server, owner) {
  const deviceId = randomUUID();
  const now = () => server.now?.() ?? Date.now();
  const call = (route, body) => server.call(route, { as: owner, body });
  const succeed = (route, body) => callOrThrow(server, route, { as: owner, body });
  const change = (entity, fields, id, at = now()) => ({
    ...changeOf(entity, fields, id),
    updatedAt: new Date(at).toISOString(),
  });

  const customer = {
    owner,
    call,
    change,
    send: (...changes) => seedChanges(server, owner, changes),

    async addJob({ empty = false } = {}) {
      const job = change("job", { clientName: "Sample Client", address: "1 Example Street" });
      const takenAt = new Date(now()).toISOString();
      const photo = change("photo", { jobId: job.id, takenAt, width: 8, height: 6 });
      await customer.send(job, ...(empty ? [] : [photo]));
      return job.id;
    },
    deleteJob: (id) => customer.send(change("job", { deletedAt: new Date(now()).toISOString() }, id)),
    records: () => pullRecords(server, owner),
    job: async (id) => (await customer.records()).find((record) => record.id === id),
    unlockEntries: async () => (await customer.records()).filter(({ kind }) => kind === "unlock"),
    entitlement: async () => (await succeed("POST /sync", { cursor: null, changes: [] })).entitlement,
    overview: () => succeed("GET /purchases"),

    async mayEdit(jobId, madeAt = now()) {
      const changes = [change("chamber", { jobId, name: "Basement" }, undefined, madeAt)];
      const [{ outcome, code }] = (await succeed("POST /sync", { cursor: null, changes })).results;
      if (outcome === "rejected" && code !== "job_locked") throw new Error(`Rejected as ${code}`);
      return outcome === "applied";
    },
    storeReport: (jobId, query = "") =>
      server.call(`POST /jobs/${jobId}/report${query}`, { as: owner, body: samplePdf, type: "application/pdf" }),
    async mayDownload(jobId) {
      const codes = [codeOf(await customer.storeReport(jobId)), codeOf(await call(`GET /jobs/${jobId}/report`))];
      if (!codes.every((code) => code === codes[0] && ["ok", "unlock_required"].includes(code))) {
        throw new Error(`Storing and fetching a report answered ${codes}`);
      }
      return codes[0] === "ok";
    },
    /** "edit, download", "edit", "download" or "neither", as the server enforces them. */
    async rights(jobId) {
      const held = [(await customer.mayEdit(jobId)) && "edit", (await customer.mayDownload(jobId)) && "download"];
      return held.filter(Boolean).join(", ") || "neither";
    },

    unlock: (jobId, source = "free") => call(`POST /jobs/${jobId}/unlock`, { source }),
    /** For a job's unlock, or with no job for the subscription. */
    intend(jobId, device = deviceId) {
      const order = jobId ? { product: "jobUnlock", jobId } : { product: "monthly" };
      return call("POST /purchases/intents", { order, deviceId: device });
    },
    checkout: (product, accountToken, account = owner.userId) =>
      succeed("POST /test-store/purchases", { account, product, accountToken }),
    /** Pays, and goes no further. */
    async pay(jobId, account) {
      const intent = await customer.intend(jobId);
      if (intent.status !== 200) throw new Error(`The intent was refused as ${intent.body.code}`);
      return customer.checkout(jobId ? "jobUnlock" : "monthly", intent.body.accountToken, account);
    },
    verify: (receipt, jobId) => call("POST /purchases/verify", { receipt, jobId }),
    async buy(jobId) {
      const sale = await customer.pay(jobId);
      const verified = await succeed("POST /purchases/verify", { receipt: sale.receipt });
      await succeed(`POST /test-store/purchases/${sale.purchaseId}/finish`, { account: owner.userId });
      return { ...sale, ...verified };
    },
    subscribe: () => customer.buy(undefined),

    holdings: () => succeed(`GET /test-store/purchases?account=${owner.userId}`),
    panel: () => succeed("GET /test-store/panel"),
    adjust: (settings) => succeed("POST /test-store/panel", settings),
    advanceDays: (days) => customer.adjust({ advanceHours: days * 24 }),
    act: ({ purchaseId }, action) => succeed(`POST /test-store/purchases/${purchaseId}/actions`, { action }),
    charges: async () => (await customer.panel()).purchases.flatMap(({ charges }) => charges),

    /** Stops the server's own clock at that time. */
    async setServerTime(time) {
      server.now = () => time;
      await renewTokens(server, owner);
    },
  };
  return customer;
}

export async function newCustomer(server, panelSettings) {
  const customer = customerFor(server, await signUpOwner(server));
  if (panelSettings) await customer.adjust(panelSettings);
  return customer;
}

// One person with one phone, and which of the crew's doings that phone has heard of.
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { expect } from "vitest";
import { withPicked } from "@/services/editContext";
import { openDevice } from "../support/device";

export const [minute, hour, day] = [60_000, 3_600_000, 86_400_000];
export const instant = (time) => new Date(time).toISOString();

export class Technician {
  wrongBy = 0;
  /** The clock went wrong since the last sync. */
  isAdrift = false;
  doings = 0;
  sent = 0;
  heard = 0;

  static async hire(name, account, { server, time, dice, jobId }) {
    const self = Object.assign(new Technician(), { name, jobId, now: () => time.now() + self.wrongBy });
    const clock = { now: self.now, schedule: time.schedule };
    self.device = await openDevice(server, account, { idle: true, clock, newId: dice.newId });
    return self;
  }

  async sync() {
    await this.device.workspace.sync.runToEnd();
    Object.assign(this, { sent: this.doings, heard: this.colleague.sent, isAdrift: false });
  }

  /** Each failure makes the next request smaller. */
  async failToSync() {
    this.device.online = false;
    await expect(this.device.workspace.sync.runToEnd()).rejects.toMatchObject({ code: "offline" });
    this.device.online = true;
  }

  /** Notes that this phone wrote something about these facts. */
  touch(...facts) {
    const doing = { by: this, number: ++this.doings };
    for (const fact of facts) (fact.doings ??= []).push(doing);
  }

  hasHeard = ({ by, number }) => by === this || number <= this.heard;
  knowsOf = ({ doings }) => this.hasHeard(doings[0]);
  knowsAllOf = ({ doings = [] }) => doings.every(this.hasHeard);

  async look() {
    const { records, identity } = this.device.workspace;
    return {
      log: assembleJobLog(await records.ofJob(this.jobId)),
      company: await records.find("company", identity.companyId),
    };
  }

  /** As a form saves. `picked` are the times that were set by hand. */
  async save(build, ...picked) {
    const { records, newId } = this.device.workspace;
    const context = { ...(await this.look()), now: this.now(), newId };
    const edits = build(context, context.log);
    await records.save(withPicked(edits, picked.map(instant)));
    return edits;
  }
}

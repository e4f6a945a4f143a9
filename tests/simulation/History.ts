// The journal and the transcript, read together: what became of each save, and which save a value came from.
import { groupBy } from "@restoration/core/drying/groupBy";
import { isSame } from "@restoration/core/records/changedFields";
import { kindOf } from "@restoration/core/records/entities";

/** A clock may be half a minute out unnoticed, and a slow request can add as much again. */
export const clockSlackMs = 60_000;

export const describe = ({ phone, entity, id, fields, timing }) =>
  `${phone.name}'s ${entity} ${id} ${JSON.stringify(fields)} of ${new Date(timing.at).toISOString()}`;

export const writtenFields = ({ fields }) => Object.keys(fields).filter((name) => name !== "deletedAt");

/** When only some of what an automatic entry tells is applied, the server adds a remark and takes its mark away. */
const mayBePartlyReplaced = ({ tellsOf }) =>
  tellsOf.some(({ creates }) => !creates) && tellsOf.flatMap(writtenFields).length > 1;

export class History {
  constructor({ saves, transcript, phones, restoredAt }) {
    this.restoredAt = restoredAt;
    this.saves = saves;
    this.transcript = transcript;
    this.byRecord = groupBy(saves, ({ id }) => id);
    this.queues = new Map(phones.map((phone) => [phone, phone.queue()]));
  }

  savesTo = (id) => this.byRecord.get(id) ?? [];

  /** Its entry, if it is still in its phone's queue. At rest, those are all rejected. */
  queued = ({ phone, sequence }) => this.queues.get(phone).find((entry) => entry.sequence === sequence);

  /** Its phone has been told that the server took it, and has let go of it. */
  isSettled = (save) => !this.queued(save) && !save.isGivenUp && this.transcript.wasEver(save, "applied", "superseded");

  appliedTo = (id) => this.savesTo(id).filter((save) => this.transcript.wasEver(save, "applied"));

  /** The record, and all that it has ever been put under. */
  lineageOf(id) {
    const forms = [
      ...this.savesTo(id).map(({ entity, fields }) => ({ entity, ...fields })),
      ...this.transcript.formsOf(id),
    ];
    const parentIds = forms.flatMap((form) =>
      Object.keys(kindOf(form.entity).parents ?? {}).flatMap((field) => form[field] ?? []),
    );
    return [id, ...[...new Set(parentIds)].flatMap((parentId) => this.lineageOf(parentId))];
  }

  deletionsOver = (id) =>
    [...new Set(this.lineageOf(id))].flatMap(this.appliedTo).filter(({ fields }) => fields.deletedAt);

  /** Whether the save's own value of this field may have become `value`. */
  gives(save, name, value) {
    const given = save.fields[name];
    if (given === undefined) return false;
    const { times, links } = kindOf(save.entity);
    if (times?.[name] && given && value) return this.givesTime(save, name, Date.parse(value));
    if (links?.[name] && given && value === null) return this.deletionsOver(given).length > 0;
    if (mayBePartlyReplaced(save) && name === "text") return value?.startsWith(given);
    return isSame(given, value) || (mayBePartlyReplaced(save) && name === "mark" && value === null);
  }

  givesTime(save, name, time) {
    const { entity, fields, picked, updatedAt, clock, timing } = save;
    const given = Date.parse(fields[name]);
    if (timing.isExact || kindOf(entity).times[name] === "picked" || picked?.includes(name)) return time === given;

    const fromStampMs = given - Date.parse(updatedAt);
    // Far from the stamp, it may have come from a calendar or a colleague's record, and not from this clock.
    if (time === given && Math.abs(fromStampMs) > clockSlackMs) return true;
    if (timing.knewTime) return Math.abs(time - (given - timing.skewMs)) <= clockSlackMs;
    // With a clock that has jumped, all that is known is that it was made between two syncs.
    const arrivedAt = this.transcript.verdictsOn(save).at(-1)?.at ?? Infinity;
    const earliest = (clock?.serverTime ?? 0) + Math.min(0, fromStampMs) - clockSlackMs;
    return earliest <= time && time <= arrivedAt + fromStampMs + clockSlackMs;
  }

  /** The applied saves that this value may have come from. */
  sourcesOf = (record, name) => this.appliedTo(record.id).filter((save) => this.gives(save, name, record[name]));

  /** Whether the author of `save` had the value of `other` on the screen, and replaced it. */
  replacedKnowingly(save, other, name) {
    if (save.phone === other.phone) return save.order > other.order;
    const shown = save.before?.[name];
    const couldBe = this.savesTo(save.id).filter((each) => each.order < save.order && this.gives(each, name, shown));
    return couldBe.length === 1 && couldBe[0] === other;
  }

  mayBeat(winner, save, name) {
    if (save.creates) return true;
    if (winner.creates || this.replacedKnowingly(save, winner, name)) return false;
    if (winner.phone === save.phone) return true;
    const [won, lost] = [winner.timing, save.timing];
    return !(won.knewTime && lost.knewTime && lost.at > won.at + 2 * clockSlackMs);
  }

  /** A clock set back can let a colleague's save beat this one, and lose to an earlier one that a lock had held up. */
  mayBeatThroughAnother = (winner, save, name) =>
    !save.timing.knewTime &&
    this.transcript.wasEver(winner, "rejected") &&
    this.appliedTo(save.id).some(
      (between) => name in between.fields && this.mayBeat(between, save, name) && this.mayBeat(winner, between, name),
    );

  /** Whether the record holds the save's value, or that of a save that had the right to replace it. */
  accountsFor = (record, save, name) =>
    this.gives(save, name, record[name]) ||
    this.sourcesOf(record, name).some(
      (winner) => this.mayBeat(winner, save, name) || this.mayBeatThroughAnother(winner, save, name),
    );
}

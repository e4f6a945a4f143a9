// Works out the changes that save some rejected work again in another job, from the kinds' descriptions.
import { groupBy } from "@restoration/core/drying/groupBy";
import { foldForSearch } from "@restoration/core/input/searchText";
import { AppError } from "@restoration/core/protocol/errors";
import { isSame } from "@restoration/core/records/changedFields";
import type { Fields } from "@restoration/core/records/defineEntity";
import { isBare } from "@restoration/core/records/deletion";
import { jobIdOf, kindOf, type SyncedRecord } from "@restoration/core/records/entities";
import { recordId } from "@restoration/core/records/fields";
import { parentOf } from "@restoration/core/records/lineage";
import type { QueuedChange, QueueEntry } from "../records/changeQueue";
import { isLostRow } from "./lostRows";

type Held = SyncedRecord & Fields;

export interface Destination {
  job: SyncedRecord;
  /** The job's log. */
  shown: ReadonlyMap<string, Held>;
  /** It takes the place of every record of its kind. */
  chosen: SyncedRecord | undefined;
}

const asTyped = (value: unknown) => (typeof value === "string" ? foldForSearch(value) : value);

/** A record's fields without the ids in them, which a move changes. */
function contentOf(record: Held): unknown {
  const values = Object.keys(kindOf(record.entity).fields.shape).map((name) => record[name]);
  return JSON.parse(JSON.stringify(values), (_, value: unknown) => (recordId.safeParse(value).success ? null : value));
}

export class Move {
  readonly changes: QueuedChange[] = [];
  private readonly newIds = new Map<string, string>();
  private readonly madeIds = new Set<string>();
  private readonly shownByCreation: ReadonlyMap<string, Held[]>;

  /** `sources` has each record as the rejected work left it, and all that those belong to or name. */
  constructor(
    private readonly sources: ReadonlyMap<string, Held>,
    private readonly to: Destination,
    private readonly newId: () => string,
  ) {
    this.shownByCreation = groupBy([...to.shown.values()], ({ createdAt }) => createdAt);
  }

  /** A record's creation must come before its edits. A place that the job already has is left as it is. */
  add(entry: QueueEntry) {
    const { change, creates } = entry;
    const copy = isLostRow(entry) && !this.newIds.has(change.id) ? this.earlierCopyOf(change) : undefined;
    if (copy) this.newIds.set(change.id, copy.id);
    else if (creates) this.place(change.id, change, change);
    else if (this.madeIds.has(this.newIds.get(change.id) ?? "")) this.copy(change);
  }

  /** Every phone that held a lost row can move it. A copy has the moment of its making, to the millisecond. */
  private earlierCopyOf({ id, entity, updatedAt }: QueuedChange) {
    const source = this.sources.get(id);
    return this.shownByCreation
      .get(updatedAt)
      ?.filter((other) => source && other.entity === entity && isSame(contentOf(source), contentOf(other)))
      .find((other) => ![...this.newIds.values()].includes(other.id));
  }

  /** The record that stands for this one in the job, made if there is none. */
  private place(id: string, change: QueuedChange, creation?: QueuedChange): string {
    const placed = this.newIds.get(id);
    if (placed) return placed;
    const source = this.sources.get(id);
    if (!source) throw new AppError("sync_incomplete");
    const twinId = creation && source.deletedAt ? undefined : this.twinOf(source, change)?.id;
    const newId = twinId ?? this.newId();
    this.newIds.set(id, newId);
    if (twinId) return twinId;

    this.madeIds.add(newId);
    const { updatedAt, clock } = change;
    const fields = { ...source, deletedAt: undefined };
    // Its times are the server's already, and no clock may correct them again.
    const picked = Object.keys(kindOf(source.entity).times ?? {});
    this.copy(
      creation ?? ({ changeId: "", entity: source.entity, id, updatedAt, clock, fields, picked } as QueuedChange),
    );
    return newId;
  }

  private copy(change: QueuedChange) {
    const { parents, links } = kindOf(change.entity);
    const given: Fields = change.fields;
    const named: Fields = {};
    for (const [field, entity] of Object.entries({ ...parents, ...links })) {
      const id = given[field];
      if (typeof id !== "string") continue;
      const isNeeded = parents?.[field] ?? this.canBringAlong(id);
      named[field] = entity === "job" ? this.to.job.id : isNeeded ? this.place(id, change) : this.linkTo(id);
    }
    // An id can also lie in a field that is no link, as a unit's first placement does.
    const fields = JSON.parse(JSON.stringify(given), (_, value: unknown) =>
      typeof value === "string" ? (this.newIds.get(value) ?? value) : value,
    ) as Fields;
    const fresh = { changeId: this.newId(), id: this.newIds.get(change.id), seenRevision: undefined };
    this.changes.push({ ...change, ...fresh, describes: undefined, fields: { ...fields, ...named } } as QueuedChange);
  }

  /** A linked place comes too, unless it was deleted before this work needed it and nothing of it is left. */
  private canBringAlong(id: string) {
    const linked = this.sources.get(id);
    return linked !== undefined && kindOf(linked.entity).samePlace !== undefined && !isBare(linked);
  }

  /** A link holds if its record has moved too, is in the job, or is the company's. */
  private linkTo(id: string) {
    const linked = this.sources.get(id);
    const isAtHand = this.to.shown.has(id) || (linked && jobIdOf(linked) === null);
    return this.newIds.get(id) ?? (isAtHand ? id : null);
  }

  /**
   * Two places are one only if they are alike all the way up to the job, and the job's own stands for one source at
   * most. A point too many can be deleted, but readings mixed into another point's give a wrong dry status.
   */
  private twinOf(source: Held, change: QueuedChange): SyncedRecord | undefined {
    const { chosen, shown } = this.to;
    if (source.entity === chosen?.entity) return chosen;
    const above = parentOf(source.entity, source);
    const parentId = above && above.entity !== "job" ? this.place(above.id, change) : this.to.job.id;
    const taken = new Set(this.newIds.values());
    const candidates = kindOf(source.entity).samePlace
      ? [shown.get(source.id), ...shown.values()]
      : [shown.get(source.id)];
    const isFree = (other: Held) => !taken.has(other.id) && parentOf(other.entity, other)?.id === parentId;
    return candidates.find((other) => other && this.isSamePlace(source, other) && isFree(other));
  }

  private isSamePlace(source: Held | undefined, other: Held | undefined): boolean {
    if (!source || source.entity !== other?.entity) return false;
    const traits = kindOf(source.entity).samePlace;
    const isAlike =
      source.id === other.id || traits?.every((name) => isSame(asTyped(source[name]), asTyped(other[name])));
    if (!isAlike) return false;
    const [above, otherAbove] = [source, other].map((record) => parentOf(record.entity, record));
    if (!above || above.entity === "job") return otherAbove?.entity === above?.entity;
    return this.isSamePlace(this.sources.get(above.id), this.to.shown.get(otherAbove?.id ?? ""));
  }
}

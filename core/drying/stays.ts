// Sorts a job's equipment records into units, and each unit's into its stays on site, whichever phones wrote them.
import { unitKeyOf } from "../input/identifier";
import type { Equipment } from "../records/equipment";
import { minuteMs } from "./calendar";
import { groupBy } from "./groupBy";

export type Some<Item> = [Item, ...Item[]];

/** From a unit's arrival on site, through its moves, to its removal. */
export interface Stay {
  records: Some<Equipment>;
  removedAt: string | null;
}

/** Equipment times count as they are printed. */
export const toMinute = (time: string | number) => Math.floor(new Date(time).getTime() / minuteMs) * minuteMs;

export const unitIdOf = (record: Equipment) => record.unitId ?? record.id;

/** Oldest first, but a move never comes before the placement that it moved. */
function inOrder(equipment: readonly Equipment[]) {
  const byId = new Map(equipment.map((record) => [record.id, record]));
  const keyed = equipment.map((record) => {
    const since = (record.arrival === "moved" && byId.get(unitIdOf(record))?.placedAt) || "";
    const time = since > record.placedAt && since <= (record.removedAt ?? since) ? since : record.placedAt;
    return { record, key: `${time} ${Number(unitIdOf(record) !== record.id)} ${record.createdAt} ${record.id}` };
  });
  return keyed.sort((left, right) => (left.key < right.key ? -1 : 1)).map(({ record }) => record);
}

/** An identifier names one unit, except from a client that gives no `arrival`: there several may share one. */
function recordsByUnit(ordered: readonly Equipment[]) {
  const byKey = new Map<string | null, string>();
  const joined = new Map<string, string>();
  for (const [id, [first]] of groupBy(ordered, unitIdOf)) {
    const key = unitKeyOf(first);
    const unitId = (key && first.arrival && byKey.get(key)) || id;
    joined.set(id, unitId);
    byKey.set(key, unitId);
  }
  return groupBy(ordered, (record) => joined.get(unitIdOf(record)) ?? record.id);
}

export const removeAllTimeOf = ({ inRemoveAll, removedAt, takenOutAt }: Equipment) =>
  inRemoveAll && removedAt !== takenOutAt ? removedAt : null;

/** Oldest first. */
export const removeAllTimes = (equipment: readonly Equipment[]) =>
  [...new Set(equipment.flatMap((record) => removeAllTimeOf(record) ?? []))].sort();

/** A second removal, from a phone that still showed the unit, does not keep it on site until then. */
function firstRemoval(records: readonly Equipment[], removedAt: string) {
  const hasRemoveAll = records.some(removeAllTimeOf);
  return records
    .flatMap((record) => [
      removeAllTimeOf(record),
      hasRemoveAll || record.removedAt === record.takenOutAt ? record.takenOutAt : null,
    ])
    .reduce<string>((first, time) => (time && time < first ? time : first), removedAt);
}

export function staysByUnit(equipment: readonly Equipment[]) {
  const clearances = removeAllTimes(equipment);

  /** A Remove all also takes the units that its phone had not heard of. */
  const endOf = ({ records, removedAt }: Stay) =>
    (removedAt && firstRemoval(records, removedAt)) ??
    (records.some(({ inRemoveAll }) => inRemoveAll === false)
      ? null
      : (clearances.find((time) => toMinute(time) > toMinute(records[0].placedAt)) ?? null));

  /**
   * Before a move that was written in two halves, a removal is the first half, even if only one of them was corrected
   * since. It is a true one if it is later and took other units too, or ended another phone's copy of this move.
   */
  const outlastsHalves = (end: string, { records }: Stay, move: Equipment) =>
    toMinute(end) > toMinute(move.placedAt) &&
    (records.at(-1)?.chamberId === move.chamberId ||
      equipment.some((other) => other.removedAt === end && unitIdOf(other) !== unitIdOf(move)));

  function endWith(stay: Stay, next: Equipment) {
    const [held, own] = [stay.removedAt, next.removedAt];
    if (held === null) return own;
    if (own !== null) return next.arrival === "moved" || own > held ? own : held;
    return next.arrival !== null || outlastsHalves(held, stay, next) ? held : null;
  }

  function continues(stay: Stay, next: Equipment, earlier: Equipment[]) {
    const end = endOf(stay);
    if (end === null) return true;
    if (next.arrival === null) return toMinute(end) >= toMinute(next.placedAt);
    const isMove = next.arrival === "moved" && earlier.some((record) => unitIdOf(record) === unitIdOf(next));
    return isMove || toMinute(end) > toMinute(next.placedAt);
  }

  return [...recordsByUnit(inOrder(equipment))].map(([id, records]) => {
    const stays: Stay[] = [];
    for (const [index, record] of records.entries()) {
      const stay = stays.at(-1);
      if (stay && continues(stay, record, records.slice(0, index))) {
        stay.removedAt = endWith(stay, record);
        stay.records.push(record);
      } else stays.push({ records: [record], removedAt: record.removedAt });
    }
    return { id, records, stays: stays.map((stay): Stay => ({ ...stay, removedAt: endOf(stay) })) };
  });
}

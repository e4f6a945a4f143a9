// A deletion takes only what its author had seen. The server judges by this, and the phone lists by it.
import { isAutomatic } from "../records/activity";
import { kindOf, type SyncedRecord } from "../records/entities";
import { revisionOf, type Row } from "./fieldVersions";

/** The newest revision that a device held of the deleted record and of each piece of work under it, by id. */
export type Seen = Record<string, number | undefined>;

/** What people made, as against what the server and the app write by themselves. */
export const isWork = (record: SyncedRecord) =>
  kindOf(record.entity).writtenBy !== "server" && !isAutomatic(record.entity, record);

export const seenOf = (rows: readonly Row[]) =>
  Object.fromEntries(rows.filter(isWork).map((row) => [row.id, revisionOf(row)]));

/** Whether it is new to the deleting device, or another device has edited it since. */
export function isUnseen({ id, stamps = {} }: Row, seen: Seen, deviceId: string | undefined) {
  const revision = seen[id];
  return (
    revision === undefined || Object.values(stamps).some((each) => each.revision > revision && each.by !== deviceId)
  );
}

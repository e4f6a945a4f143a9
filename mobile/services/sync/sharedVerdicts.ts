// An automatic Activity entry that was not sent with its edit is still set aside or held with it, for the same cause.
import { and, eq, or } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { queuedChanges } from "@/database/tables/records";
import { isHeld, isRejected, readQueue } from "../records/changeQueue";
import { markRejected } from "./rejectedChanges";

/** Gives the entries' ids. */
export async function rejectEntriesOfRejected(db: Queries) {
  const edits = await readQueue(db, and(or(isRejected, isHeld), eq(queuedChanges.automatic, false)));
  const byChangeId = new Map(edits.map((edit) => [edit.change.changeId, edit]));
  const rejections = (await readQueue(db, eq(queuedChanges.automatic, true))).flatMap(({ sequence, change }) => {
    const edit = change.describes?.map(({ changeId }) => byChangeId.get(changeId)).find(Boolean);
    if (!edit?.refusalCode) return [];
    const { refusalCode: code, refusalReason, causeId } = edit;
    return { id: change.id, sequence, code, reason: refusalReason ?? undefined, causeId: causeId ?? undefined };
  });
  await markRejected(db, rejections);
  return rejections.map(({ id }) => id);
}

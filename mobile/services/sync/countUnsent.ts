// How many items the server does not have yet. A photo counts once, record and file together.
import { ne } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { uploadRows } from "@/database/tables/uploads";
import { countQueue } from "./queueCounts";

export const countWaiting = (changes: number, newPhotos: number, files: number) =>
  changes + Math.max(0, files - newPhotos);

/** For a database whose services are stopped. Screens take the counts that the services keep. */
export async function countUnsent(db: Queries) {
  const { pendingCount, pendingPhotos, rejectedCount } = await countQueue(db);
  const files = await db.select({ id: uploadRows.id }).from(uploadRows).where(ne(uploadRows.state, "done"));
  return countWaiting(pendingCount, pendingPhotos, files.length) + rejectedCount;
}

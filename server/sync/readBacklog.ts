// For a device that is far behind: the jobs that it needs first, each whole, and then the rest of the older rows.
import { mostWholeJobs, type Backlog, type SyncRequest } from "@restoration/core/protocol/sync";
import { and, desc, eq } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import { readHead, type Cursor } from "./cursor";
import { readJobsPage, readPage } from "./readPage";
import { isActiveJob, records } from "./tables";

/** The most recently changed. The rest of a company that never finishes a job come with its history. */
const mostActiveJobs = 200;

export interface BacklogPage {
  text: string;
  /** Where the newer rows begin that must go with it. */
  newerThan: number;
  position: number;
  /** What is left after this page. */
  backlog?: Backlog;
}

async function jobsToSend(db: Database, companyId: string, firstJobIds: string[], { wholeJobIds, partJob }: Backlog) {
  const active = await db
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.companyId, companyId), isActiveJob))
    .orderBy(desc(records.number))
    .limit(mostActiveJobs);
  const wanted = new Set([...firstJobIds, ...[partJob ?? [], active].flat().map(({ id }) => id)]);
  for (const id of wholeJobIds) wanted.delete(id);
  return [...wanted].slice(0, mostWholeJobs - wholeJobIds.length);
}

/**
 * Gives nothing if the device did not ask, or one page will do. Read the newer rows afterwards: a row that is edited
 * meanwhile leaves the backlog, and its job is whole only with it.
 */
export async function readBacklog(
  db: Database,
  companyId: string,
  { firstJobIds, backlog: given, pageSize: size }: SyncRequest,
  { position, head }: Cursor,
): Promise<BacklogPage | undefined> {
  if (!firstJobIds) return undefined;
  const held = given && position < given.upTo && given.upTo <= head ? given : undefined;
  const backlog = held ?? { upTo: (await readHead(db, companyId)).head, sentAhead: 0, wholeJobIds: [] };
  const { upTo, wholeJobIds, partJob } = backlog;
  if (!held && upTo - position <= size) return undefined;
  const newerThan = held ? head : upTo;

  const ids = await jobsToSend(db, companyId, firstJobIds, backlog);
  if (ids.length === 0) {
    const { text, cursor } = await readPage(db, companyId, { after: position, size, upTo }, wholeJobIds);
    return { text, newerThan, position: cursor.position, backlog: cursor.position < upTo ? backlog : undefined };
  }

  const jobs = ids.map((id) => ({ id, after: id === partJob?.id ? partJob.after : position }));
  const { text, fullAt } = await readJobsPage(db, companyId, jobs, { size, upTo });
  const [place, after] = fullAt ?? [ids.length, 0];
  const id = ids[place];
  const sentAhead = backlog.sentAhead + (fullAt ? size : 0);
  const left = {
    upTo,
    sentAhead,
    wholeJobIds: [...wholeJobIds, ...ids.slice(0, place)],
    ...(id && { partJob: { id, after } }),
  };
  return { text, newerThan, position, backlog: left };
}

/** Where the device stands once it also has the newer rows up to `reached`. */
export function standingAfter({ position, backlog }: BacklogPage, reached: Cursor) {
  if (!backlog) return { cursor: reached };
  // If they did not fit in a page, no job is known to be whole, and the next request begins a new backlog.
  return { cursor: { ...reached, position }, backlog: reached.position === reached.head ? backlog : undefined };
}

// A cursor says how far a device has read, and names the newest commit that it has heard of.
import { AppError } from "@restoration/core/protocol/errors";
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import { prepared } from "../database/prepared";
import { commits, companyCounters } from "./tables";

export interface Cursor {
  position: number;
  /** Not the position: a device that is still paging has already had its own changes acknowledged up to here. */
  head: number;
  tag: string;
}

export const formatCursor = ({ position, head, tag }: Cursor) => `${position}.${head}.${tag}`;

export function parseCursor(text: string | null): Cursor {
  const [, position, head, tag] = /^(\d{1,15})\.(\d{1,15})\.([\w-]*)$/.exec(text ?? "0.0.") ?? [];
  if (tag === undefined || Number(position) > Number(head)) {
    throw new AppError("invalid", "cursor: Send null, or the cursor of an earlier reply");
  }
  return { position: Number(position), head: Number(head), tag };
}

const headQuery = prepared(
  (db) => {
    const { companyId, lastNumber } = companyCounters;
    return db
      .select({ head: lastNumber, tag: commits.tag })
      .from(companyCounters)
      .leftJoin(commits, and(eq(commits.companyId, companyId), eq(commits.number, lastNumber)))
      .where(eq(companyId, sql.placeholder("companyId")));
  },
  { plannedEachTime: true },
);

/** The cursor of a device that has everything. */
export async function readHead(db: Database, companyId: string): Promise<Cursor> {
  const [newest] = await headQuery(db).execute({ companyId });
  if (!newest) throw new AppError("no_company");
  return { position: newest.head, head: newest.head, tag: newest.tag ?? "" };
}

const tagQuery = prepared(
  (db) =>
    db
      .select({ tag: commits.tag })
      .from(commits)
      .where(and(eq(commits.companyId, sql.placeholder("companyId")), eq(commits.number, sql.placeholder("head")))),
  { plannedEachTime: true },
);

/** False once the database has been restored to before the cursor's commit. */
export async function isKnownCursor(db: Database, companyId: string, { head, tag }: Cursor) {
  if (head === 0) return true;
  const [commit] = await tagQuery(db).execute({ companyId, head });
  return commit?.tag === tag;
}

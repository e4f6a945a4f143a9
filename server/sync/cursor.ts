// A cursor says how far a device has read, and names the newest commit that it has heard of.
import { AppError } from "@restoration/core/protocol/errors";
import { and, eq } from "drizzle-orm";
import type { Database } from "../database/openDatabase";
import { commits } from "./tables";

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

/** False once the database has been restored to before the cursor's commit. */
export async function isKnownCursor(db: Database, companyId: string, { head, tag }: Cursor) {
  if (head === 0) return true;
  const commit = and(eq(commits.companyId, companyId), eq(commits.number, head), eq(commits.tag, tag));
  return (await db.$count(commits, commit)) > 0;
}

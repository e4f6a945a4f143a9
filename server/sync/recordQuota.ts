// Keeps one company from filling the database, which would stop every other's syncs.
import { AppError } from "@restoration/core/protocol/errors";
import { formatBytes } from "@restoration/core/records/limits";
import { eq, sql } from "drizzle-orm";
import { hasPaid } from "../billing/entitlement";
import type { ServerContext } from "../context";
import { records } from "./tables";

/** Measuring reads every row of the company, so it waits until this share of the smaller quota has been written. */
const measureAfterShare = 1 / 20;

export function createRecordQuota(context: ServerContext) {
  const { db, settings } = context;
  const usages = new Map<string, { measured: number; written: number }>();

  async function measure(companyId: string) {
    const bytes = sql`coalesce(sum(pg_column_size(${records.data}) + coalesce(pg_column_size(${records.history}), 0)), 0)`;
    const [stored] = await db
      .select({ bytes: bytes.mapWith(Number) })
      .from(records)
      .where(eq(records.companyId, companyId));
    return stored?.bytes ?? 0;
  }

  /** `push` gives its reply, which holds every row that it wrote. */
  return async function withRoom(companyId: string, push: () => Promise<string>) {
    const { free, paid } = settings.recordQuota;
    const usage = usages.get(companyId) ?? { measured: 0, written: 0 };
    usages.set(companyId, usage);
    if (usage.written >= free * measureAfterShare) {
      usage.written = 0;
      usage.measured = await measure(companyId);
    }
    if (usage.measured > free) {
      const quota = (await hasPaid(context, db, companyId)) ? paid : free;
      const message = `The company's ${formatBytes(quota)} for records is full. Ask whoever runs the server for more`;
      if (usage.measured > quota) throw new AppError("storage_full", message);
    }
    const reply = await push();
    usage.written += reply.length;
    return reply;
  };
}

// How much room a company's files may take, and how much of the disk uploads leave free.
import type { StatsFs } from "node:fs";
import { statfs } from "node:fs/promises";
import { AppError } from "@restoration/core/protocol/errors";
import { formatBytes } from "@restoration/core/records/limits";
import { hasPaid } from "../billing/entitlement";
import type { ServerContext } from "../context";
import { serverDiskFull } from "../database/databaseTrouble";
import { measureStored } from "./mediaFolder";

const gigabyte = 1024 ** 3;
/** Having added this share of a quota, a process measures again, and so learns what the others have added. */
const measureAfterShare = 1 / 20;

interface Usage {
  /** What was on the disk when it was last measured. */
  measured: number;
  added: number;
  /** Claimed by uploads that are still arriving. */
  arriving: number;
  measuring?: Promise<void>;
  /** A company that keeps trying at its limit may keep the disk busy for a tenth of the time at most. */
  restsUntil: number;
}

/** Far less than the reserve can be written in this time. */
const diskKnownForMs = 100;

function overQuota(quota: number, canRise: boolean) {
  const remedy = canRise ? "Subscribe or buy an unlock for more" : "Ask whoever runs the server for more";
  return new AppError(
    "storage_full",
    `The company's ${formatBytes(quota)} of storage is full. ${remedy}, or delete old jobs`,
  );
}

/** The disk is the only record of use, so no crash, deletion or restore can leave a count wrong. */
export function createStorageQuota(context: ServerContext) {
  const usages = new Map<string, Usage>();

  let disk: { at: number; stats: Promise<StatsFs> } | undefined;

  async function requireReserve(wantedBytes: number) {
    const { dataDir, diskReserve } = context.settings;
    if (!disk || performance.now() - disk.at > diskKnownForMs) disk = { at: performance.now(), stats: statfs(dataDir) };
    const { bavail, blocks, bsize } = await disk.stats;
    const reserve = diskReserve ?? Math.min(gigabyte, (blocks * bsize) / 10);
    if (bavail * bsize - wantedBytes < reserve) throw serverDiskFull();
  }

  async function measure(companyId: string, usage: Usage) {
    const start = performance.now();
    const { added } = usage;
    usage.measured = await measureStored(context, companyId);
    usage.added -= added;
    const tookMs = performance.now() - start;
    usage.restsUntil = tookMs < 100 ? 0 : start + 10 * tookMs;
  }

  async function requireQuota(companyId: string, usage: Usage) {
    const { free, paid } = context.settings.storageQuota;
    const used = () => usage.measured + usage.added + usage.arriving;
    if (used() <= Math.min(free, paid) && usage.added < free * measureAfterShare) return;

    const isPaid = await hasPaid(context, context.db, companyId);
    const quota = isPaid ? paid : free;
    const isInDoubt = used() > quota && performance.now() >= usage.restsUntil;
    if (isInDoubt || usage.added >= quota * measureAfterShare) {
      await (usage.measuring ??= measure(companyId, usage).finally(() => (usage.measuring = undefined)));
    }
    if (used() > quota) throw overQuota(quota, !isPaid && paid > free);
  }

  /** `upload` calls `growTo` with its size before it writes. It has stored that much unless it throws. */
  return async function withRoom<Result>(
    companyId: string,
    upload: (growTo: (bytes: number) => Promise<void>) => Promise<Result>,
  ) {
    const usage = usages.get(companyId) ?? { measured: Infinity, added: 0, arriving: 0, restsUntil: 0 };
    usages.set(companyId, usage);
    let claimed = 0;
    try {
      const result = await upload(async (bytes) => {
        if (bytes <= claimed) return;
        const more = bytes - claimed;
        usage.arriving += more;
        claimed = bytes;
        await Promise.all([requireQuota(companyId, usage), requireReserve(more)]);
      });
      usage.added += claimed;
      return result;
    } finally {
      usage.arriving -= claimed;
    }
  };
}

export type StorageQuota = ReturnType<typeof createStorageQuota>;

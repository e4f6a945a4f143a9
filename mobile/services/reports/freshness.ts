// Whether a job's newest report is the job as it stands.
import { outlineOf, printsTheSame } from "@restoration/core/report/outline";
import type { PhotoLibrary } from "../photos/createPhotoLibrary";
import type { UploadQueue } from "../uploads/createUploadQueue";
import type { MediaPorts } from "../uploads/ports";
import { readReportable, type ReportSources } from "./readReportable";
import { listVersions, reportsQueued } from "./versions";

export interface FreshnessSources extends ReportSources {
  media: Pick<MediaPorts, "sha256">;
  photos: PhotoLibrary;
  uploads: UploadQueue;
}

/** "gapsFilled": nothing has changed, but a picture that it lacks can be had. "unknown": it cannot be told. */
export type Staleness = "changed" | "gapsFilled" | "unknown";
export type Freshness = "current" | Staleness;

export async function readStanding(sources: FreshnessSources, jobId: string) {
  const { media, photos, uploads } = sources;
  const { data, obstacle } = await readReportable(sources, jobId);
  const versions = listVersions(data.log, reportsQueued(uploads.state.getState(), jobId));
  const logo = await photos.logo.currentHash();
  const outline = await outlineOf({ ...data, logo }, (text) => media.sha256(new TextEncoder().encode(text)));

  async function judge(): Promise<Freshness> {
    const edition = versions[0]?.edition;
    // With part of the job unread or unreadable, the outline is of something else.
    if (!edition || obstacle?.code === "sync_incomplete" || obstacle?.code === "app_outdated") return "unknown";
    if (!printsTheSame(edition, outline)) return "changed";
    const gaps = new Set(edition.gaps);
    if (gaps.has(data.company.id) && !data.company.logoLost) return "gapsFilled";
    const lacked = data.log.photos.filter(({ id }) => gaps.has(id));
    return (await Promise.all(lacked.map(photos.canBeHad))).includes(true) ? "gapsFilled" : "current";
  }
  return { data, obstacle, versions, outline, freshness: await judge() };
}

export type Standing = Awaited<ReturnType<typeof readStanding>>;

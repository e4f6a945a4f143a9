import { z } from "zod";
import { formatDateTime, formatShortDateTime, type JobCalendar } from "../drying/calendar";
import { defineEntity, touchesOnly } from "./defineEntity";
import { captionText, instant, recordId, sha256Hex } from "./fields";
import { photoStageLabels } from "./labels";

/** In the order in which the report shows them. */
export const photoStage = z.enum(["arrival", "cause", "damage", "tear_out", "drying", "finished"]);
export type PhotoStage = z.infer<typeof photoStage>;

export const photoEntity = defineEntity({
  name: "photo",
  noun: "photo",
  writable: {
    jobId: recordId,
    chamberId: recordId.nullable(),
    roomId: recordId.nullable(),
    pointId: recordId.nullable(),
    stage: photoStage.nullable(),
    caption: captionText,
    takenAt: instant,
    /** It came with no believable capture time, so `takenAt` is when it was added. */
    undated: z.boolean(),
    width: z.int().positive(),
    height: z.int().positive(),
    sha256: sha256Hex.nullable(),
    inReport: z.boolean(),
  },
  defaults: {
    undated: false,
    chamberId: null,
    roomId: null,
    pointId: null,
    stage: null,
    takenBy: null,
    caption: "",
    sha256: null,
    inReport: true,
    remoteKey: null,
  },
  owned: {
    remoteKey: z.string().nullable(),
    /** Null for a photo from version 1.0.0. */
    takenBy: recordId.nullable(),
  },
  parents: { jobId: "job" },
  links: { chamberId: "chamber", roomId: "room", pointId: "readingPoint" },
  list: { name: "photos", by: "takenAt" },
  times: { takenAt: "stamped" },
  freeText: ["caption"],
  author: "takenBy",
  fixed: ["sha256"],
  file: { kind: "photo", extension: "jpg", keyField: "remoteKey" },
  passesLock: (fields) => touchesOnly(fields, "inReport"),
  wording: {
    caption: "Caption",
    chamberId: "Chamber",
    roomId: "Room",
    pointId: "Point",
    stage: ["Stage", (stage) => photoStageLabels[stage]],
    inReport: "In the report",
  },
});

export type Photo = z.infer<typeof photoEntity.record>;

export function photoTime({ takenAt, undated }: Photo, job: JobCalendar, length: "full" | "short" = "full") {
  const time = length === "full" ? formatDateTime(takenAt, job.timeZone) : formatShortDateTime(takenAt, job);
  return undated ? `Added ${time}` : time;
}

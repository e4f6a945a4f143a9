// One piece of work performed. It only names its place, so that deleting a room or a point never loses billed work.
import { z } from "zod";
import { formatQuantity } from "../work/workUnits";
import { defineEntity } from "./defineEntity";
import { captionText, instant, recordId } from "./fields";
import { countOf } from "./labels";
import { limits } from "./limits";
import { numberWithin, ranges } from "./measures";
import { itemFields, itemWording } from "./workItem";

export const workEntity = defineEntity({
  name: "work",
  noun: "work entry",
  plural: "work entries",
  writable: {
    jobId: recordId,
    ...itemFields,
    /** In m², metres, hours or pieces, by its unit. */
    quantity: numberWithin(ranges.workQuantity),
    chamberId: recordId.nullable(),
    roomId: recordId.nullable(),
    pointId: recordId.nullable(),
    performedAt: instant,
    afterHours: z.boolean(),
    /** Those that the job lacks are passed over on reading. */
    photoIds: z.array(recordId).max(limits.reportPhotos, `Choose at most ${limits.reportPhotos} photos`),
    note: captionText,
  },
  defaults: {
    category: "other",
    code: "",
    chamberId: null,
    roomId: null,
    pointId: null,
    afterHours: false,
    photoIds: [],
    note: "",
  },
  owned: { loggedBy: recordId },
  parents: { jobId: "job" },
  links: { chamberId: "chamber", roomId: "room", pointId: "readingPoint" },
  list: { name: "work", by: "performedAt" },
  times: { performedAt: "either" },
  freeText: ["note"],
  author: "loggedBy",
  title: ({ name }) => name,
  wording: {
    ...itemWording,
    quantity: ["Quantity", (quantity, { lengthUnit }, { unit }) => formatQuantity({ quantity, unit }, lengthUnit)],
    chamberId: "Chamber",
    roomId: "Room",
    pointId: "Point",
    performedAt: "Time",
    afterHours: "After hours",
    photoIds: ["Photos", ({ length }) => countOf(length, "photo")],
    note: "Note",
  },
});

export type Work = z.infer<typeof workEntity.record>;

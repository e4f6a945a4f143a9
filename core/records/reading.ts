import { z } from "zod";
import { gppOf } from "../drying/psychrometrics";
import { formatMoisture } from "../drying/units";
import { defineEntity } from "./defineEntity";
import { instant, recordId } from "./fields";
import { moistureValue, relativeHumidity, temperatureC } from "./measures";
import { readingPointEntity, scaleProblem } from "./readingPoint";
import { airWording } from "./wording";

export const readingEntity = defineEntity({
  name: "reading",
  noun: "reading",
  writable: {
    pointId: recordId,
    visitId: recordId.nullable(),
    value: moistureValue,
    tempC: temperatureC.nullable(),
    rhPct: relativeHumidity.nullable(),
    takenAt: instant,
  },
  defaults: { visitId: null, tempC: null, rhPct: null },
  owned: { jobId: recordId, gpp: z.number().nullable(), takenBy: recordId },
  parents: { pointId: "readingPoint" },
  links: { visitId: "visit" },
  list: { name: "readings", by: "takenAt" },
  times: { takenAt: "stamped" },
  author: "takenBy",
  derive: (record) => ({ gpp: gppOf(record) }),
  problem({ pointId, value }, lookup) {
    const point = lookup(readingPointEntity, pointId);
    return point ? scaleProblem("value", value, point.scale) : null;
  },
  title: ({ pointId }, { titleOf }) => titleOf(pointId),
  wording: {
    value: [
      "Moisture",
      (value, { lookup }, { pointId }) => {
        const point = lookup(readingPointEntity, pointId);
        return point ? formatMoisture(value, point.scale) : String(value);
      },
    ],
    ...airWording,
  },
});

export type Reading = z.infer<typeof readingEntity.record>;

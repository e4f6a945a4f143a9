import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { instant, recordId } from "./fields";
import { moistureValue, relativeHumidity, temperatureC } from "./measures";

export const readingEntity = defineEntity({
  name: "reading",
  writable: {
    pointId: recordId,
    value: moistureValue,
    tempC: temperatureC.nullable(),
    rhPct: relativeHumidity.nullable(),
    takenAt: instant,
  },
  defaults: { tempC: null, rhPct: null },
  owned: { jobId: recordId, gpp: z.number().nullable(), takenBy: recordId },
});

export type Reading = z.infer<typeof readingEntity.record>;

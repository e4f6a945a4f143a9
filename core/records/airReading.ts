import { z } from "zod";
import { defineEntity } from "./defineEntity";
import { instant, recordId } from "./fields";
import { relativeHumidity, temperatureC } from "./measures";

export const airPlace = z.enum(["chamber", "unaffected", "outside", "outlet"]);

export const airReadingEntity = defineEntity({
  name: "airReading",
  writable: {
    jobId: recordId,
    chamberId: recordId.nullable(),
    place: airPlace,
    tempC: temperatureC,
    rhPct: relativeHumidity,
    takenAt: instant,
  },
  defaults: { chamberId: null, place: "chamber" },
  owned: { gpp: z.number(), takenBy: recordId },
});

export type AirReading = z.infer<typeof airReadingEntity.record>;
export type AirPlace = AirReading["place"];

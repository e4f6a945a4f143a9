import { z } from "zod";
import { grainsPerPound } from "../drying/psychrometrics";
import { defineEntity } from "./defineEntity";
import { instant, recordId } from "./fields";
import { airPlaceLabels } from "./labels";
import { relativeHumidity, temperatureC } from "./measures";
import { airWording } from "./wording";

export const airPlace = z.enum(["chamber", "unaffected", "outside", "outlet"]);
export type AirPlace = z.infer<typeof airPlace>;

export const airReadingEntity = defineEntity({
  name: "airReading",
  noun: "air reading",
  writable: {
    jobId: recordId,
    chamberId: recordId.nullable(),
    visitId: recordId.nullable(),
    place: airPlace,
    /** For an outlet: its dehumidifier. It is no link, because a unit outlives any one of its placements. */
    unitId: recordId.nullable(),
    tempC: temperatureC,
    rhPct: relativeHumidity,
    takenAt: instant,
  },
  defaults: { chamberId: null, visitId: null, unitId: null, place: "chamber" },
  owned: { gpp: z.number(), takenBy: recordId },
  parents: { chamberId: "chamber", jobId: "job" },
  links: { visitId: "visit" },
  list: { name: "airReadings", by: "takenAt" },
  times: { takenAt: "stamped" },
  author: "takenBy",
  derive: ({ tempC, rhPct }) => ({ gpp: grainsPerPound(tempC, rhPct) }),
  title: ({ chamberId, place }, { titleOf }) => titleOf(chamberId) ?? airPlaceLabels[place],
  wording: {
    place: ["Place", (place) => airPlaceLabels[place]],
    chamberId: "Chamber",
    unitId: ["Unit", (unitId, { titleOf }) => titleOf(unitId) ?? "another"],
    ...airWording,
  },
});

export type AirReading = z.infer<typeof airReadingEntity.record>;

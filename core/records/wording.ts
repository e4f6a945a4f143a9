// Wording that several kinds of record share.
import { formatHumidity, formatTemperature } from "../drying/units";
import type { WordingContext } from "./defineEntity";

export const airWording = {
  tempC: ["Temperature", (tempC: number, { tempUnit }: WordingContext) => formatTemperature(tempC, tempUnit)],
  rhPct: ["Humidity", formatHumidity],
  takenAt: "Time",
} as const;

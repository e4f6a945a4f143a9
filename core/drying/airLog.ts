// The air at each visit, from air readings and from the temperature and humidity entered with moisture readings.
import { airPlace, type AirPlace } from "../records/airReading";
import { byTime, type JobLog } from "../records/jobLog";
import type { Reading } from "../records/reading";
import { groupBy } from "./groupBy";
import { dehumidifiersOf, outletUnit, type Dehumidifier } from "./outlets";
import { chamberOfReading } from "./points";
import { dewPointC, grainsPerPound } from "./psychrometrics";
import { visitsOf, type LoggedVisit } from "./visits";

export interface AirEntry {
  /** The id of the record that `source` names. */
  id: string;
  source: "airReading" | "reading";
  place: AirPlace;
  chamberId: string | null;
  /** For an outlet, where it is known. */
  unit: Dehumidifier | undefined;
  takenAt: string;
  /** A point's reading may hold only one of these two. */
  tempC: number | null;
  rhPct: number | null;
  gpp: number | null;
  dewPointC: number | null;
  /** For outlet air: the chamber's GPP less the outlet's. */
  grainDepression: number | null;
}

type Placed = Pick<AirEntry, "place" | "chamberId" | "takenAt" | "gpp">;
type Measured = Omit<AirEntry, "gpp" | "dewPointC" | "grainDepression">;

function toEntry({ id, source, place, chamberId, unit, takenAt, tempC, rhPct }: Measured): AirEntry {
  const whole = tempC !== null && rhPct !== null;
  const figures = {
    gpp: whole ? grainsPerPound(tempC, rhPct) : null,
    dewPointC: whole ? dewPointC(tempC, rhPct) : null,
  };
  return { id, source, place, chamberId, unit, takenAt, tempC, rhPct, ...figures, grainDepression: null };
}

/** The same figures entered with each point of a chamber are one measurement of its air. */
function withoutRepeats(measured: readonly Measured[]) {
  const sameAir = groupBy(measured, ({ place, chamberId, tempC, rhPct }) => [place, chamberId, tempC, rhPct].join());
  return [...sameAir.values()].flatMap((repeats) => {
    const airReadings = repeats.filter(({ source }) => source === "airReading");
    return airReadings.length ? airReadings : [repeats[0]];
  });
}

/**
 * The GPP of the air that a dehumidifier took in: its chamber's, nearest in time among one visit's entries.
 * An outlet with no chamber has one only when a single chamber's air was read.
 */
export function intakeGpp(outlet: Pick<Placed, "chamberId" | "takenAt">, visit: readonly Placed[]) {
  const candidates = visit.filter(
    ({ place, chamberId, gpp }) =>
      place === "chamber" && gpp !== null && (outlet.chamberId === null || chamberId === outlet.chamberId),
  );
  if (new Set(candidates.map(({ chamberId }) => chamberId)).size > 1) return null;
  const apart = ({ takenAt }: Placed) => Math.abs(Date.parse(takenAt) - Date.parse(outlet.takenAt));
  return candidates.sort((left, right) => apart(left) - apart(right))[0]?.gpp ?? null;
}

/** All of a past visit's air has one time, and must still come in the same order each day. */
function byTimeThenPlace({ chambers }: JobLog) {
  const chamberIndex = ({ chamberId }: AirEntry) => chambers.findIndex(({ id }) => id === chamberId);
  return (left: AirEntry, right: AirEntry) =>
    Date.parse(left.takenAt) - Date.parse(right.takenAt) ||
    airPlace.options.indexOf(left.place) - airPlace.options.indexOf(right.place) ||
    chamberIndex(left) - chamberIndex(right) ||
    (left.unit?.name ?? "").localeCompare(right.unit?.name ?? "");
}

function visitEntries(log: JobLog, measured: readonly Measured[]) {
  const entries = withoutRepeats(measured).map(toEntry).sort(byTimeThenPlace(log));
  return entries.map((entry) => {
    const intake = entry.place === "outlet" ? intakeGpp(entry, entries) : null;
    return intake === null || entry.gpp === null ? entry : { ...entry, grainDepression: intake - entry.gpp };
  });
}

/** The visits at which any air was read, and their entries, from oldest to newest. */
export function airLog(log: JobLog, visits = visitsOf(log)): (LoggedVisit & { entries: AirEntry[] })[] {
  const chamberOf = chamberOfReading(log);
  const dehumidifiers = dehumidifiersOf(log);
  return visits.flatMap((visit) => {
    const measured: Measured[] = [
      ...visit.airReadings.map((reading) => ({
        ...reading,
        source: "airReading" as const,
        unit: reading.place === "outlet" ? outletUnit(dehumidifiers, reading) : undefined,
      })),
      ...visit.readings
        .filter(({ tempC, rhPct }) => tempC !== null || rhPct !== null)
        .map((reading) => ({
          ...reading,
          source: "reading" as const,
          place: "chamber" as const,
          chamberId: chamberOf(reading),
          unit: undefined,
        })),
    ];
    return measured.length === 0 ? [] : { ...visit, entries: visitEntries(log, measured.sort(byTime("takenAt"))) };
  });
}

/** The moisture readings that one entry of the air log stands for: its own, and those that repeat its figures. */
export function readingsSharingAir(log: JobLog, reading: Reading) {
  const chamberOf = chamberOfReading(log);
  const visit = visitsOf(log).find(({ readings }) => readings.some(({ id }) => id === reading.id));
  return (visit?.readings ?? []).filter(
    (each) => each.tempC === reading.tempC && each.rhPct === reading.rhPct && chamberOf(each) === chamberOf(reading),
  );
}

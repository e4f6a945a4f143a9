// The one table to type an estimate from: work, then equipment days by size, each row with its evidence. No prices.
import { dayOf } from "../drying/calendar";
import { datesRunning, equipmentDaysBySize, equipmentUnits } from "../drying/equipmentTime";
import { groupBy } from "../drying/groupBy";
import { pointNumbers, roomOf } from "../drying/points";
import type { Company } from "../records/company";
import type { JobLog } from "../records/jobLog";
import { countOf } from "../records/labels";
import type { Work } from "../records/work";
import { photoNumbers } from "../report/photoOrder";
import { byCategory } from "./workItems";
import { shownQuantity, shownUnit, toPrinted } from "./workUnits";

export interface Evidence {
  dates: string[];
  /** A chamber's name stands in where no room is named. */
  rooms: string[];
  points: number[];
  photos: number[];
  /** The rooms whose map is one of the photos, which then has no number. */
  maps: string[];
}

export interface QuantityRow extends Evidence {
  group: "Work" | "Equipment";
  name: string;
  code: string;
  /** "After hours", or "3 units: AM-1, AM-2, AM-3". */
  detail: string;
  /** In `unit`, which is the company's. */
  quantity: number;
  unit: string;
}

interface Placed {
  chamberId: string | null;
  roomId: string | null;
}

const distinct = <Item>(items: Item[]) => [...new Set(items)];
const numbersOf = (ids: (string | null)[], numbers: ReadonlyMap<string, number>) =>
  distinct(ids.flatMap((id) => numbers.get(id ?? "") ?? [])).sort((left, right) => left - right);

const standingOf = (log: JobLog, record: Placed & { chamberId: string }): Placed => ({
  chamberId: record.chamberId,
  roomId: roomOf(log, record)?.id ?? null,
});

/** What names no place of its own is where its point is. */
function placeOf(log: JobLog, record: Placed & { pointId: string | null }): Placed {
  const point = log.points.find(({ id }) => id === record.pointId);
  const ofPoint = point && standingOf(log, point);
  const roomId = record.roomId ?? ofPoint?.roomId ?? null;
  const room = log.rooms.find(({ id }) => id === roomId);
  return { chamberId: room?.chamberId ?? record.chamberId ?? ofPoint?.chamberId ?? null, roomId };
}

const placeNames = ({ rooms, chambers }: JobLog, places: Placed[]) =>
  distinct(
    places.flatMap(
      ({ roomId, chamberId }) =>
        (rooms.find(({ id }) => id === roomId) ?? chambers.find(({ id }) => id === chamberId))?.name ?? [],
    ),
  );

/** Made once for a log, since it numbers every photo. */
export function workEvidence(log: JobLog) {
  const photos = photoNumbers(log);
  return (entries: readonly Work[]): Evidence => ({
    dates: distinct(entries.map(({ performedAt }) => dayOf(performedAt, log.job.timeZone))),
    rooms: placeNames(
      log,
      entries.map((entry) => placeOf(log, entry)),
    ),
    points: numbersOf(
      entries.map(({ pointId }) => pointId),
      pointNumbers(log),
    ),
    photos: numbersOf(
      entries.flatMap(({ photoIds }) => photoIds),
      photos,
    ),
    maps: log.rooms
      .filter(({ mapPhotoId }) => entries.some(({ photoIds }) => mapPhotoId && photoIds.includes(mapPhotoId)))
      .map(({ name }) => name),
  });
}

/** A total is the sum of its entries as they are printed. Work after hours is billed apart, so it has its own row. */
export function workQuantities(log: JobLog, { lengthUnit }: Pick<Company, "lengthUnit">): QuantityRow[] {
  const evidenceOf = workEvidence(log);
  const same = groupBy(log.work, ({ name, code, unit, afterHours }) => JSON.stringify([name, code, unit, afterHours]));
  return [...same.values()]
    .sort(([left], [right]) => byCategory(left, right))
    .map((entries) => {
      const [{ name, code, unit, afterHours }] = entries;
      return {
        group: "Work",
        name,
        code,
        detail: afterHours ? "After hours" : "",
        quantity: toPrinted(entries.reduce((sum, entry) => sum + shownQuantity(entry, lengthUnit), 0)),
        unit: shownUnit(unit, lengthUnit).symbol,
        ...evidenceOf(entries),
      };
    });
}

/** Equipment's evidence is the points that it dried, and the photos of the drying stage, where it stood. */
function equipmentQuantities(log: JobLog, { lengthUnit }: Pick<Company, "lengthUnit">, now: number): QuantityRow[] {
  const photos = photoNumbers(log);
  const dryingPhotos = log.photos.filter(({ stage }) => stage === "drying");
  return equipmentDaysBySize(equipmentUnits(log, now), lengthUnit).map(({ label, units, days }) => {
    const placements = units.flatMap((unit) => unit.placements);
    const stood = placements.map((placement) => standingOf(log, placement));
    const isServed = ({ roomId, chamberId }: Placed) =>
      stood.some((each) => (each.roomId && roomId ? each.roomId === roomId : each.chamberId === chamberId));
    const servedPoints = log.points.filter((point) => isServed(standingOf(log, point))).map(({ id }) => id);
    const servedPhotos = dryingPhotos.filter((photo) => isServed(placeOf(log, photo))).map(({ id }) => id);
    const labels = units.flatMap((unit) => unit.label || []).join(", ");
    return {
      group: "Equipment",
      name: label,
      code: "",
      detail: [countOf(units.length, "unit"), labels].filter(Boolean).join(": "),
      quantity: days,
      unit: days === 1 ? "day" : "days",
      dates: datesRunning(placements, log.job.timeZone, now),
      rooms: placeNames(log, stood),
      points: numbersOf(servedPoints, pointNumbers(log)),
      photos: numbersOf(servedPhotos, photos),
      maps: [],
    };
  });
}

export const quantities = (log: JobLog, company: Pick<Company, "lengthUnit">, now: number) => [
  ...workQuantities(log, company),
  ...equipmentQuantities(log, company, now),
];

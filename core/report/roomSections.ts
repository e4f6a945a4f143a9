// A chamber's rooms: their sizes, and each one's moisture map at the first visit and the last.
import { dayOf, formatShortDay } from "../drying/calendar";
import { stateAt, type PointStatus } from "../drying/dryStatus";
import { fitFrame } from "../drying/mapLayout";
import { describeMap, mapOf, pinnedEquipment, pinOf, type Marker } from "../drying/moistureMap";
import { describeSize, describeWetParts } from "../drying/roomSize";
import type { Placement } from "../drying/unitHistory";
import type { LoggedVisit } from "../drying/visits";
import type { Room } from "../records/room";
import { citeNumbers } from "../work/citations";
import { mapDrawing, mapKey, mapMargin } from "./mapDrawing";
import { dotted, markup, typed } from "./markup";
import { pageMargins, paperFor } from "./paper";
import { noFigure, subline, table } from "./parts";
import type { ReportData } from "./reportData";

const pairGap = 18;
/** With more pins than this, or a longer shape, each map takes the page's width. */
const halfWidth = { mostPins: 24, mostAspect: 3 };

const pointsIn = (room: Room, statuses: readonly PointStatus[]) =>
  statuses.filter(({ point }) => point.roomId === room.id);

export const roomTable = ({ company }: ReportData, rooms: readonly Room[], statuses: readonly PointStatus[]) =>
  table(
    [{ head: "Room", width: 21 }, { head: "Size", width: 35 }, { head: "Wet" }, { head: "Points", width: 13 }],
    [
      {
        rows: rooms.map((room) => [
          markup`<b>${typed(room.name)}</b>`,
          describeSize(room, company.lengthUnit) || noFigure,
          describeWetParts(room, company.lengthUnit) || noFigure,
          citeNumbers(
            pointsIn(room, statuses)
              .map(({ number }) => number)
              .sort((left, right) => left - right),
          ) || noFigure,
        ]),
      },
    ],
  );

/** The first and last visits that read any of the points. The last shows them as they stand, as the grid does. */
function viewsOf({ log }: ReportData, statuses: readonly PointStatus[], visits: readonly LoggedVisit[]) {
  const ids = new Set(statuses.map(({ point }) => point.id));
  const read = visits.filter(({ readings }) => readings.some(({ pointId }) => ids.has(pointId)));
  const [first, last] = [read[0], read.at(-1)];
  const dated = (words: string, { day }: LoggedVisit) => `${words}, ${formatShortDay(day, log.job)}`;
  if (!first || !last) return [{ title: statuses.length > 0 && "Not yet read", visit: undefined, until: undefined }];
  const atLast = { title: dated(first === last ? "Only visit" : "Last visit", last), visit: last, until: undefined };
  return first === last
    ? [atLast]
    : [{ title: dated("First visit", first), visit: first, until: first.endedAt }, atLast];
}

/** Equipment goes in after the first readings and out before the last, so the day counts, and not the hour. */
const stoodOn = ({ placedAt, removedAt }: Placement, day: string, timeZone: string) =>
  dayOf(placedAt, timeZone) <= day && (removedAt === null || day <= dayOf(removedAt, timeZone));

/** Nothing for an outline with nothing on it. */
export function roomMap(
  data: ReportData,
  room: Room,
  inChamber: readonly PointStatus[],
  visits: readonly LoggedVisit[],
) {
  const { log, company, pictures } = data;
  const map = mapOf(log, room);
  const statuses = pointsIn(room, inChamber);
  const pinned = statuses.flatMap((status) => {
    const pin = pinOf(log, status.point);
    return pin ? { status, pin } : [];
  });
  const units = pinnedEquipment(log, room);
  if (!map.photo && pinned.length + units.length === 0) return null;

  const views = viewsOf(data, statuses, visits);
  const isWide = pinned.length + units.length > halfWidth.mostPins || map.aspect > halfWidth.mostAspect;
  const page = paperFor(company.lengthUnit).width - pageMargins.left - pageMargins.right;
  const width = (isWide ? page : (page - pairGap) / 2) - 2 * mapMargin;
  const frame = fitFrame(map.aspect, { width, height: isWide ? 260 : map.photo ? 220 : 150 });
  const picture = map.photo && (pictures.get(map.photo.id) ?? null);

  const drawn: Marker[] = [];
  const figures = views.map(({ title, visit, until }) => {
    const markers: Marker[] = [
      ...pinned.map(({ status, pin }) => ({
        id: status.point.id,
        shape: until ? stateAt(status, until) : status.state,
        text: String(status.number),
        pin,
      })),
      ...units
        .filter(({ placement }) => !visit || stoodOn(placement, visit.day, log.job.timeZone))
        .map(({ marker }) => marker),
    ];
    drawn.push(...markers);
    return markup`<figure><figcaption>${title}</figcaption>${mapDrawing(markers, frame, picture)}</figure>`;
  });

  const unpinned = statuses.filter(({ point }) => !pinOf(log, point)).map(({ number }) => `#${number}`);
  return markup`<div class="whole"><h3>Moisture map: ${typed(room.name)} <span class="quiet">${describeMap(map)}</span></h3>
    <div class="maps ${!isWide && "gallery of-2"}">${figures}</div>
    <p class="key">${mapKey(drawn)}</p>
    ${subline(
      dotted(
        ...units
          .filter(({ marker }) => drawn.includes(marker))
          .map(({ marker, name }) => markup`<b>${marker.text}</b> ${typed(name)}`),
        unpinned.length > 0 && `Not on the map: ${unpinned.join(", ")}`,
      ),
    )}</div>`;
}

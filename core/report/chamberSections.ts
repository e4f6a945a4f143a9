// Each chamber that holds anything: its rooms and maps, its moisture grid, its charts and its air.
import { airLog } from "../drying/airLog";
import { countDry, type PointStatus } from "../drying/dryStatus";
import { chamberArea } from "../drying/roomSize";
import { formatArea } from "../drying/units";
import { visitsOf } from "../drying/visits";
import { countOf } from "../records/labels";
import { chamberAir } from "./airSection";
import { dryingCharts } from "./dryingCharts";
import { dotted, markup, typed } from "./markup";
import { gridKey, moistureGrids } from "./moistureGrid";
import { gallery, longSection, sectionHeading } from "./parts";
import type { ReportData } from "./reportData";
import { roomMap, roomTable } from "./roomSections";
import { sizingTable } from "./sizingTable";

const chartsHeading = (
  chamberNumber: number,
) => markup`<h3>Chamber ${chamberNumber} over time <span class="quiet">The dashed line is the dry goal.
  A filled dot is at or below it.</span></h3>`;

export function chamberSections(data: ReportData, allStatuses: readonly PointStatus[]) {
  const { log, company } = data;
  const visits = visitsOf(log);
  const airByVisit = airLog(log, visits);
  return log.chambers.map((chamber, index) => {
    const { id, name } = chamber;
    const areaSqm = chamberArea(log, chamber);
    const statuses = allStatuses.filter(({ point }) => point.chamberId === id);
    const air = chamberAir(data, airByVisit, id, index + 1);
    const sizing = sizingTable(data, id, index + 1);
    const rooms = log.rooms.filter(({ chamberId }) => chamberId === id);
    if (statuses.length + rooms.length === 0 && !sizing && !air) return null;
    const { dry, removed, total } = countDry(statuses);
    const heading = sectionHeading(
      [markup`<span class="quiet">Chamber ${index + 1}</span> `, typed(name)],
      dotted(
        areaSqm !== null && formatArea(areaSqm, company.lengthUnit),
        total > 0 && `${dry} of ${countOf(total, "point")} at goal`,
        removed > 0 && `${removed} removed`,
      ),
    );
    const gridHeading = rooms.length > 0 && markup`<h3>Chamber ${index + 1} readings</h3>`;
    const readings = markup`${total > 0 && [gridHeading, moistureGrids(index + 1, statuses, visits, log), gridKey]}
      ${gallery(dryingCharts(statuses, log.job.timeZone), 3, chartsHeading(index + 1))}${air}${sizing}`;
    if (rooms.length === 0) return markup`<section>${heading}${readings}</section>`;
    return longSection("rooms", [
      markup`${heading}${roomTable(data, rooms, statuses)}`,
      rooms.map((room) => roomMap(data, room, statuses, visits)),
      readings,
    ]);
  });
}

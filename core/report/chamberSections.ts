// Each chamber that has reading points: its moisture grid and its charts.
import { countDry, type PointStatus } from "../drying/dryStatus";
import { formatArea } from "../drying/units";
import { countOf } from "../records/labels";
import { dryingCharts } from "./dryingCharts";
import { dotted, markup, typed } from "./markup";
import { gridKey, moistureGrids } from "./moistureGrid";
import { gallery, sectionHeading } from "./parts";
import type { ReportData } from "./reportData";

const chartsHeading = (
  chamberNumber: number,
) => markup`<h3>Chamber ${chamberNumber} over time <span class="quiet">The dashed line is the dry goal.
  A filled dot is at or below it.</span></h3>`;

export const chamberSections = ({ log, company }: ReportData, allStatuses: readonly PointStatus[]) =>
  log.chambers.map(({ id, name, areaSqm }, index) => {
    const statuses = allStatuses.filter(({ point }) => point.chamberId === id);
    if (statuses.length === 0) return null;
    const { dry, total } = countDry(statuses);
    const heading = sectionHeading(
      [markup`<span class="quiet">Chamber ${index + 1}</span> `, typed(name)],
      dotted(
        areaSqm !== null && formatArea(areaSqm, company.lengthUnit),
        total > 0 && `${dry} of ${countOf(total, "point")} at goal`,
      ),
    );
    return markup`<section>${heading}${moistureGrids(index + 1, statuses, log.job)}${gridKey}
      ${gallery(dryingCharts(statuses, log.job.timeZone), 3, chartsHeading(index + 1))}</section>`;
  });

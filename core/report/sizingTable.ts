// A chamber's suggested equipment against what was placed, with the working.
import { describeWetShare, sizingCaveat, sizingLines } from "../drying/describeSizing";
import { sizeChamber } from "../drying/sizing";
import { markup, typed } from "./markup";
import { noFigure, table, type Column } from "./parts";
import type { ReportData } from "./reportData";

const columns: Column[] = [
  { head: "Equipment", width: 18 },
  { head: "Suggested", width: 12 },
  { head: "Placed", width: 17 },
  { head: "Working" },
];

/** Null where the rooms' measurements suggest nothing. */
export function sizingTable({ log, company }: ReportData, chamberId: string, chamberNumber: number) {
  const sizing = sizeChamber(log, { id: chamberId }, company);
  const lines = sizing ? sizingLines(sizing, company.lengthUnit) : [];
  if (!sizing || !lines.some(({ suggested }) => suggested)) return null;
  const rows = lines.map(({ title, suggested, placed, working }) => [
    title,
    suggested ?? noFigure,
    placed,
    working.map(({ room, text }) => markup`<p>${room && [typed(room), ": "]}${text}</p>`),
  ]);
  const share = describeWetShare(sizing, company.lengthUnit);
  return markup`<div class="whole"><h3>Chamber ${chamberNumber} equipment, suggested and placed</h3>${table(columns, [{ rows }])}
    <p class="key">${share && `${share}. `}${sizingCaveat}</p></div>`;
}

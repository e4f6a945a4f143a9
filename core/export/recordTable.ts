// Records of any kind as rows for a spreadsheet, from the kind's description.
import { z } from "zod";
import { pointNumbers } from "../drying/points";
import { allPlacements } from "../drying/unitHistory";
import { shownLength } from "../input/typedLength";
import { choicesOf } from "../records/choices";
import type { Fields, Kind, WordingContext } from "../records/defineEntity";
import type { SyncedRecord } from "../records/entities";
import { instant, recordId } from "../records/fields";
import type { JobLog } from "../records/jobLog";
import { authorName } from "../records/labels";
import type { Member } from "../records/member";
import { flagCell, timeCell, type Cell } from "./csv";

export interface TableContext extends WordingContext {
  members: readonly Member[];
  /** By record id, for the kinds that have a file. */
  fileNames?: ReadonlyMap<string, string>;
}

interface Columns {
  heads: string[];
  /** Not called for an empty field. */
  cells(value: never, context: TableContext, record: Fields): Cell[];
}

const untold = ["entity", "companyId", "deletedAt"];
/** Excel cuts a longer cell. */
const mostCellCharacters = 32_767;

/** A record with only the fields that its kind describes, and none of what syncing adds. */
export const describedFields = (kind: Kind, record: Fields): Fields =>
  Object.fromEntries(Object.keys(kind.record.shape).map((field) => [field, record[field]]));

/** As the app shows them. As stored, a unit that was moved never left, and a point may lack its number or share it. */
export function shownRecords(log: JobLog): SyncedRecord[] {
  const points = log.points.map((point) => ({ ...point, number: pointNumbers(log).get(point.id) ?? null }));
  return Object.values({ ...log, points, equipment: allPlacements(log) }).flat();
}

/** "createdAt" gives "Created at". */
const spelt = (field: string) =>
  field.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`).replace(/^./, (first) => first.toUpperCase());

/** "68 °F" gives a number that can be added up, and its unit. */
function figureAndUnit(text: string, stored: number): Cell[] {
  if (/\d (ft|in)$/.test(text)) return [Number(shownLength(stored, "ft")), "ft"];
  const [, figure, unit] = /^(-?\d+(?:\.\d+)?) ?(\D*)$/.exec(text) ?? [];
  return figure === undefined ? [stored, null] : [Number(figure), unit];
}

function plainCell(value: string | number | boolean | object) {
  if (typeof value === "boolean") return flagCell(value);
  const cell = typeof value === "object" ? JSON.stringify(value) : value;
  return typeof cell === "string" && cell.length > mostCellCharacters ? "See records.json" : cell;
}

function columnsOf({ wording, parents, links, author }: Kind, field: string, described: z.core.$ZodType): Columns {
  const schema = described instanceof z.ZodNullable ? described.unwrap() : described;
  const words = wording?.[field];
  const [head, show] = typeof words === "object" ? words : [words ?? spelt(field.replace(/Id$/, ""))];
  const one = (cell: (...args: Parameters<Columns["cells"]>) => Cell): Columns => ({
    heads: [head],
    cells: (...args) => [cell(...args)],
  });

  if (field === author) return one((userId: string, { members }) => authorName(members, userId));
  if (parents?.[field] ?? links?.[field]) {
    return { heads: [head, `${head} id`], cells: (id: string, { titleOf }) => [titleOf(id), id] };
  }
  if (schema === instant) return one((time: string, { timeZone }) => timeCell(time, timeZone));
  if (show && (choicesOf(schema) ?? schema === recordId)) return one(show);
  // The wording of other fields may only say that they changed.
  if (!show || !(schema instanceof z.ZodNumber)) return one(plainCell);
  return {
    heads: [head, `${head} unit`],
    cells: (value, context, record) => figureAndUnit(show(value, context, record), value),
  };
}

export function recordTable(kind: Kind) {
  const { shape } = kind.record;
  // What a person entered comes first.
  const names = new Set([...Object.keys(kind.wording ?? {}), ...Object.keys(kind.fields.shape), ...Object.keys(shape)]);
  const fields = [...names].filter((field) => !untold.includes(field));
  const columns = fields.map((field) => ({ field, ...columnsOf(kind, field, shape[field]) }));
  const hasZone = "timeZone" in shape;
  return {
    heads: [
      ...columns.flatMap(({ heads }) => heads),
      ...(hasZone ? [] : ["Time zone"]),
      ...(kind.file ? ["File"] : []),
    ],
    rowOf: (record: Fields & { id: string }, context: TableContext): Cell[] => [
      ...columns.flatMap(({ field, heads, cells }) => {
        const value = record[field] ?? null;
        return value === null ? heads.map(() => null) : cells(value as never, context, record);
      }),
      ...(hasZone ? [] : [context.timeZone]),
      ...(kind.file ? [context.fileNames?.get(record.id)] : []),
    ],
  };
}

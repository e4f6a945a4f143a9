// The company's materials are learnt from its points, so they need no list to keep and no connection.
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { sql } from "drizzle-orm";
import type { Queries } from "@/database/LocalDatabase";
import { pointsByMaterial } from "@/database/tables/records";
import { parseRow } from "../records/localRows";

const { material, madeAt, where } = pointsByMaterial;
const points = sql`records indexed by points_by_material where ${where}`;

/** The latest point of each material. It leaps along the index, so two look-ups a material are all that it costs. */
export async function readUsedMaterials(db: Queries) {
  const rows = await db.values<[string]>(sql`
    with recursive used(name) as (
      select '' union all
      select (select ${material} from ${points} and ${material} > name order by ${material} limit 1)
      from used where name is not null)
    select (select data from ${points} and ${material} = name order by ${madeAt} desc limit 1)
    from used where name > ''`);
  return rows.map(([json]) => parseRow(json) as ReadingPoint);
}

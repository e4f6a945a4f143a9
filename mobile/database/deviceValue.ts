import { eq, sql } from "drizzle-orm";
import type { z } from "zod";
import type { Queries } from "./LocalDatabase";
import { prepared } from "./prepared";
import { deviceValues } from "./tables/deviceValues";

const readQuery = prepared((db) =>
  db
    .select({ value: deviceValues.value })
    .from(deviceValues)
    .where(eq(deviceValues.name, sql.placeholder("name"))),
);

const writeQuery = prepared((db) =>
  db
    .insert(deviceValues)
    .values({ name: sql.placeholder("name"), value: sql.placeholder("value") })
    .onConflictDoUpdate({ target: deviceValues.name, set: { value: sql`excluded.value` } }),
);

/** One named value that stays on this phone, such as the sync cursor or a visit under way. */
export const deviceValue = <Value>(name: string, schema: z.ZodType<Value>) => ({
  async read(db: Queries) {
    const [row] = await readQuery(db).all({ name });
    return row && schema.parse(row.value);
  },
  async write(db: Queries, value: Value) {
    await writeQuery(db).run({ name, value });
  },
  async clear(db: Queries) {
    await db.delete(deviceValues).where(eq(deviceValues.name, name));
  },
});

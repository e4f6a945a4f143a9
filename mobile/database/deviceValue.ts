import { eq } from "drizzle-orm";
import type { z } from "zod";
import type { Queries } from "./LocalDatabase";
import { deviceValues } from "./tables/deviceValues";

/** One named value that stays on this phone, such as the sync cursor or a visit under way. */
export const deviceValue = <Value>(name: string, schema: z.ZodType<Value>) => ({
  async read(db: Queries) {
    const [row] = await db.select().from(deviceValues).where(eq(deviceValues.name, name));
    return row && schema.parse(row.value);
  },
  async write(db: Queries, value: Value) {
    await db
      .insert(deviceValues)
      .values({ name, value })
      .onConflictDoUpdate({ target: deviceValues.name, set: { value } });
  },
  async clear(db: Queries) {
    await db.delete(deviceValues).where(eq(deviceValues.name, name));
  },
});

// Small things that stay on this phone, each under a name.
import { sqliteTable, text } from "drizzle-orm/sqlite-core";

export const deviceValues = sqliteTable("device_values", {
  name: text("name").primaryKey(),
  value: text("value", { mode: "json" }).notNull(),
});

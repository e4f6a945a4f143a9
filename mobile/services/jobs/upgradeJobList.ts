import { eq, isNotNull } from "drizzle-orm";
import { z } from "zod";
import { deviceValue } from "@/database/deviceValue";
import type { LocalDatabase } from "@/database/LocalDatabase";
import { localRecords } from "@/database/tables/records";
import { selectRows, updateJobsList, updateUnitIndex } from "../records/localRows";
import { jobListVersion } from "./jobListColumns";

const builtWith = deviceValue("jobListVersion", z.number());

/** Works out the list's and the units' columns again if another release wrote them. A migration cannot: SQLite does not fold accents. */
export async function upgradeJobList(database: LocalDatabase) {
  if ((await database.read(builtWith.read)) === jobListVersion) return;
  await database.write(async ({ db }) => {
    await updateJobsList(db, await selectRows(db, isNotNull(localRecords.listStatus)));
    await updateUnitIndex(db, await selectRows(db, eq(localRecords.entity, "equipment")));
    await builtWith.write(db, jobListVersion);
  });
}

// Activity entries that the server writes while it judges.
import { createHash } from "node:crypto";
import { activityEntity, type Activity } from "@restoration/core/records/activity";
import { toInstant } from "@restoration/core/records/fields";
import type { Judging } from "./judging";

/** Made from its cause, so that judging that again, after a lost reply or a restore, adds no second entry. */
export function entryId(recordId: string, cause: string) {
  const hex = createHash("sha256").update(recordId).update(cause).digest("hex");
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
}

export function serverEntry(
  { author: { companyId, userId }, now }: Judging,
  fields: Partial<Activity> & Pick<Activity, "id" | "jobId" | "kind" | "text">,
) {
  const at = toInstant(now);
  const made = { entity: "activity", companyId, userId, at, createdAt: at, updatedAt: at, deletedAt: null };
  return { ...activityEntity.defaults, ...made, ...fields } as Activity;
}

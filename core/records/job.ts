import { z } from "zod";
import { formatDay, zoneName } from "../drying/calendar";
import { defineEntity, touchesOnly } from "./defineEntity";
import { dayRuleWording, equipmentDayRule } from "./equipmentRules";
import { calendarDate, captionText, instant, nameText, notesText, recordId, timeZoneName } from "./fields";
import { statusLabels } from "./labels";
import { numberWithin } from "./measures";

export const jobStatus = z.enum(["open", "drying", "completed", "archived"]);
export type JobStatus = z.infer<typeof jobStatus>;

export const isFinished = ({ status }: { status: JobStatus }) => status === "completed" || status === "archived";

export const formatInterval = (days: number) => (days === 1 ? "Every day" : `Every ${days} days`);

export const jobEntity = defineEntity({
  name: "job",
  noun: "job",
  writable: {
    clientName: nameText.min(1, "Enter the client's name"),
    clientContact: nameText,
    address: captionText.min(1, "Enter the site address"),
    lat: numberWithin({ min: -90, max: 90 }).nullable(),
    lng: numberWithin({ min: -180, max: 180 }).nullable(),
    lossDate: calendarDate.nullable(),
    category: z.literal([1, 2, 3], "Choose category 1, 2 or 3").nullable(),
    waterClass: z.literal([1, 2, 3, 4], "Choose class 1, 2, 3 or 4").nullable(),
    status: jobStatus,
    notes: notesText,
    timeZone: timeZoneName,
    /** The company's own number for it. */
    jobNumber: nameText,
    firstContactAt: instant.nullable(),
    arrivedAt: instant.nullable(),
    insurer: nameText,
    claimNumber: nameText,
    policyNumber: nameText,
    adjuster: nameText,
    cause: captionText,
    equipmentDayRule,
    visitIntervalDays: numberWithin({ min: 1, max: 30 }).int("Enter a whole number"),
  },
  defaults: {
    clientContact: "",
    lat: null,
    lng: null,
    // Never guessed: an insurer pays against these three.
    lossDate: null,
    category: null,
    waterClass: null,
    status: "open",
    notes: "",
    timeZone: "UTC",
    jobNumber: "",
    firstContactAt: null,
    arrivedAt: null,
    insurer: "",
    claimNumber: "",
    policyNumber: "",
    adjuster: "",
    cause: "",
    equipmentDayRule: "periods",
    visitIntervalDays: 1,
    unlockType: "none",
    unlockedAt: null,
    editUntil: null,
  },
  owned: {
    createdBy: recordId,
    unlockType: z.enum(["none", "free", "purchase"]),
    unlockedAt: instant.nullable(),
    editUntil: instant.nullable(),
  },
  times: { firstContactAt: "picked", arrivedAt: "picked" },
  freeText: ["notes", "cause"],
  // A spent unlock must stay spent through a restore.
  inTombstone: ["unlockType", "unlockedAt", "editUntil"],
  author: "createdBy",
  fromCompany: ({ equipmentDayRule }) => ({ equipmentDayRule }),
  passesLock: (fields) => Boolean(fields.deletedAt) || (touchesOnly(fields, "status") && fields.status === "archived"),
  title: ({ clientName }) => clientName,
  wording: {
    clientName: "Client",
    clientContact: "Contact",
    address: "Address",
    lat: "Latitude",
    lng: "Longitude",
    lossDate: ["Loss date", formatDay],
    category: "Category",
    waterClass: "Class",
    status: ["Status", (status) => statusLabels[status]],
    notes: "Notes",
    jobNumber: "Job number",
    firstContactAt: "First contact",
    arrivedAt: "Arrival",
    timeZone: ["Time zone", zoneName],
    insurer: "Insurer",
    claimNumber: "Claim number",
    policyNumber: "Policy number",
    adjuster: "Adjuster",
    cause: "Cause",
    equipmentDayRule: dayRuleWording,
    visitIntervalDays: "Days between visits",
  },
});

export type Job = z.infer<typeof jobEntity.record>;

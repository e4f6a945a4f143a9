// Whole, plainly made-up records for tests.
import { entities } from "../records/entities";

let made = 0;
const nextId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, "0")}`;

export const sampleTime = "2027-01-04T16:00:00.000Z";
export const sampleUserId = nextId();
const companyId = nextId();
const jobId = nextId();
const air = { jobId, takenAt: sampleTime, takenBy: sampleUserId };

const required = {
  company: { id: companyId, name: "Sample Restoration", logoUrl: null, freeUnlockUsed: false },
  member: { userId: sampleUserId, email: "owner@example.com", role: "owner", status: "active" },
  job: {
    id: jobId,
    clientName: "Sample Client",
    address: "1 Example Street",
    createdBy: sampleUserId,
    unlockType: "none",
    unlockedAt: null,
    editUntil: null,
  },
  photo: { jobId, takenAt: sampleTime, width: 800, height: 600, remoteKey: null },
  chamber: { jobId, name: "Basement" },
  room: { jobId, name: "Kitchen" },
  equipment: { jobId, type: "dehumidifier", placedAt: sampleTime },
  readingPoint: { jobId, name: "North wall", dryGoal: 15, scale: "WME" },
  visit: { jobId, startedAt: sampleTime, visitedBy: sampleUserId },
  reading: { ...air, value: 30, gpp: null },
  airReading: { ...air, tempC: 20, rhPct: 50, gpp: 50.82 },
  signedForm: {
    jobId,
    type: "authorization",
    content: { company: "Sample Restoration", contact: "", facts: "", findings: "", lists: [], wording: "I agree." },
    signedAt: sampleTime,
    customerName: "Sample Client",
    customerStrokes: "M10 10l80 40",
    takenBy: sampleUserId,
  },
  work: { jobId, name: "Extract water", unit: "area", quantity: 10, performedAt: sampleTime, loggedBy: sampleUserId },
  reason: { jobId, facts: [], about: "No photos", text: "Sample reason", givenAt: sampleTime, givenBy: sampleUserId },
  retiredUnit: { type: "air_mover", label: "AM-9", retiredAt: sampleTime },
  workItem: { name: "Sample item", unit: "each" },
  activity: { jobId, kind: "note", text: "Sample note", at: sampleTime, userId: sampleUserId },
  report: { jobId, storageKey: "sample", sha256: "0".repeat(64), generatedAt: sampleTime, version: 1 },
};

/** Ids rise with each call. Give a `chamberId` or `pointId` where the entity needs one. */
export const sampleRecord = (entity, fields = {}) =>
  entities[entity].record.parse({
    entity,
    id: nextId(),
    companyId,
    createdAt: sampleTime,
    updatedAt: sampleTime,
    deletedAt: null,
    ...entities[entity].defaults,
    ...required[entity],
    ...fields,
  });

// The one call by which a device sends its changes and receives everybody's.
import { z } from "zod";
import { entitlementSchema } from "../access/entitlement";
import { refusalCode } from "../records/applyEdit";
import type { SyncedRecord } from "../records/entities";
import { recordId } from "../records/fields";
import { defineEndpoint } from "./endpoint";

const largestPage = 5_000;

/** Looser than a record's times, because a wrong clock may say anything. */
const deviceTime = z
  .string()
  .meta({ format: "date-time" })
  .refine((time) => /^[+-]?\d{4,6}-/.test(time) && !Number.isNaN(Date.parse(time)), "Give an ISO 8601 time");

export const changeSchema = z.object({
  changeId: z.string().regex(/^[\x20-\x7e]{1,100}$/, "Use 1 to 100 plain characters"),
  entity: z.string().describe("With @ and a schema version, as in job@2, any older server rejects the change"),
  id: recordId,
  updatedAt: deviceTime,
  fields: z
    .custom<object>(
      (fields) => typeof fields === "object" && fields !== null && !Array.isArray(fields),
      "Give an object",
    )
    .meta({ type: "object" }),
  picked: z
    .array(z.string())
    .optional()
    .describe("The fields whose times a person picked. They are not corrected for a wrong clock"),
  sequence: z.int().optional().describe("Rises with each change that the device makes"),
  seenRevision: z.number().optional().describe("The record's newest revision that the device held; left out to create"),
  seen: z
    .record(z.string(), z.number())
    .optional()
    .describe("For a deletion: the revision held of the record and of each under it, by id"),
  describes: z
    .array(z.object({ id: recordId, changeId: z.string() }))
    .optional()
    .describe("For an automatic Activity entry: the edits whose verdict it shares"),
  clock: z
    .object({ serverTime: z.int(), offsetMs: z.int() })
    .optional()
    .describe("What the device's last sync before the edit said of the time"),
});

export type Change = z.infer<typeof changeSchema>;

/**
 * Version 1 ignores every key that it does not know, and would answer "applied" after dropping a newer field. It does
 * reject a kind that it does not know, so the version that a change needs travels in the name of its kind.
 */
export const versionedEntity = (entity: string, needs: number) => (needs > 1 ? `${entity}@${needs}` : entity);

export function parseVersionedEntity(text: string) {
  if (!text.includes("@")) return { entity: text, needs: 1 };
  const [, entity = text, needs = 1] = /^(\w+)@(\d{1,6})$/.exec(text) ?? [];
  return { entity, needs: Number(needs) };
}

const schemaVersion = z.int().min(1).default(1).describe("The version of the records that the sender knows");

const { $schema: _dialect, ...changeDescription } = z.toJSONSchema(changeSchema, {
  io: "input",
  unrepresentable: "any",
});

const changeResult = z.object({
  changeId: z.string().nullable(),
  outcome: z.enum(["applied", "superseded", "rejected"]),
  reason: z.string().optional(),
  // A later version may add codes. Its reason still says why.
  code: refusalCode.catch("invalid").optional(),
  causeId: z.string().optional().describe("The record that is deleted, missing or locked, or was not deleted"),
});

export type ChangeResult = z.infer<typeof changeResult>;

const strandedEdit = z
  .object({ id: z.string(), fields: z.array(z.string()), causeId: z.string() })
  .describe("The fields of a recovered row that were not taken back, and the record deleted since the restore");

export type StrandedEdit = z.infer<typeof strandedEdit>;

const isRow = (row: unknown): row is SyncedRecord =>
  typeof row === "object" &&
  row !== null &&
  "id" in row &&
  typeof row.id === "string" &&
  "entity" in row &&
  typeof row.entity === "string";

// Rows pass through untouched: a seal covers their exact form, and a newer server's fields must be kept.
export const rowList = z
  .custom<SyncedRecord[]>((rows) => Array.isArray(rows) && rows.every(isRow))
  .meta({ type: "array", items: { type: "object", required: ["entity", "id"] } });

const cursor = z.string().max(200);

export const mostWholeJobs = 500;

export const backlogSchema = z
  .object({
    upTo: z.int().min(0),
    /** About how many rows have come ahead of the cursor. */
    sentAhead: z.int().min(0),
    wholeJobIds: z.array(recordId).max(mostWholeJobs),
    partJob: z.object({ id: recordId, after: z.int().min(0) }).optional(),
  })
  .describe("Older rows are still to come, but the device has every newer one, the company's own, and these jobs");

export type Backlog = z.infer<typeof backlogSchema>;

export const mostLaterStamps = 200;

export const syncEndpoint = defineEndpoint({
  method: "POST",
  path: "/sync",
  summary: "Judges each change alone, and returns the records changed since the cursor",
  caller: "member",
  body: z.object({
    schemaVersion,
    cursor: cursor.nullable().default(null),
    deviceNow: deviceTime.nullish(),
    // Each is parsed by itself later, so that a malformed one is rejected alone.
    changes: z.array(z.unknown().meta(changeDescription)).default([]),
    laterStamps: z
      .array(changeSchema.pick({ updatedAt: true, clock: true }))
      .max(mostLaterStamps)
      .optional()
      .describe("Of changes still queued after these, so that work under a wrong clock is estimated as a whole"),
    deviceId: recordId.optional(),
    pageSize: z.int().min(1).max(largestPage).default(1_000),
    recovered: rowList.optional().describe("Rows, exactly as received, that a restored server has lost"),
    firstJobIds: z
      .array(recordId)
      .max(mostWholeJobs)
      .optional()
      .describe("If the device is over a page behind, these jobs and then the active ones come whole before the rest"),
    backlog: backlogSchema.optional().describe("That of the reply which gave the cursor"),
  }),
  reply: z.object({
    schemaVersion,
    results: z.array(changeResult),
    rows: rowList,
    strandedEdits: z.array(strandedEdit).optional(),
    cursor,
    hasMore: z.boolean(),
    backlog: backlogSchema.optional(),
    progress: z.number().describe("How far the cursor has come, from 0 to 1"),
    restored: z.boolean().describe("The cursor is from history that the server no longer has, so rows start again"),
    serverTime: z.iso.datetime(),
    entitlement: entitlementSchema,
  }),
});

/** Under the minute after which proxies and iOS give up on a silent request. */
export const longestWaitSeconds = 50;

export const waitEndpoint = defineEndpoint({
  method: "POST",
  path: "/sync/wait",
  summary: "Answers as soon as a sync from the cursor would bring something new, or when the time is up",
  caller: "member",
  body: z.object({
    cursor,
    deviceId: recordId.optional().describe("Its own syncs are no news to it"),
    seconds: z.int().min(0).max(longestWaitSeconds).default(longestWaitSeconds),
    withSync: z.boolean().optional().describe("Asks for news that is small to come with the answer"),
  }),
  reply: z.object({
    changed: z.boolean(),
    sync: syncEndpoint.reply.optional().describe("The whole reply to a sync from the cursor with no changes"),
  }),
});

export type SyncRequest = z.output<typeof syncEndpoint.body>;
export type SyncReply = z.output<typeof syncEndpoint.reply>;

// One sync call, from its request to the text of its reply.
import { AppError } from "@restoration/core/protocol/errors";
import type { ChangeResult, SyncReply, SyncRequest } from "@restoration/core/protocol/sync";
import { toInstant } from "@restoration/core/records/fields";
import { limits } from "@restoration/core/records/limits";
import { schemaVersion } from "@restoration/core/sync/schemaVersions";
import { readEntitlement } from "../billing/entitlement";
import { recheckCompany } from "../billing/recheck";
import type { ServerContext } from "../context";
import type { CompanyMember } from "../http/caller";
import { inCompanyCommit } from "./companyCommit";
import { formatCursor, isKnownCursor, parseCursor } from "./cursor";
import { readBacklog, standingAfter } from "./readBacklog";
import { readChanges } from "./readChanges";
import { readPage, readCompanyRows } from "./readPage";
import { takeChanges } from "./takeChanges";

export const tooManyChanges = () =>
  new AppError("too_large", `Send at most ${limits.syncChanges.toLocaleString("en-US")} changes at a time`);

/** A version 1 app takes a reply with any other code for no reply, and sends the same changes for ever. */
const version1Codes = new Set([undefined, "invalid", "not_found", "deleted", "job_locked", "owner_only"]);

const withVersion1Code = (result: ChangeResult): ChangeResult =>
  version1Codes.has(result.code) ? result : { ...result, code: "invalid" };

async function pull(context: ServerContext, { companyId }: CompanyMember, request: SyncRequest, after: number) {
  const [page, entitlement] = await Promise.all([
    readPage(context.db, companyId, { after, size: request.pageSize }),
    readEntitlement(context, context.db, companyId),
  ]);
  return { ...page, results: [], entitlement };
}

function pushAndPull(
  context: ServerContext,
  author: CompanyMember,
  request: SyncRequest,
  terms: { position: number; after: number; now: number },
) {
  const changes = readChanges(request, author.userId, terms.now);
  return inCompanyCommit(
    context.db,
    author.companyId,
    (commit) => takeChanges(context, commit, request, changes, { author, ...terms }),
    request.deviceId,
  );
}

export async function exchange(context: ServerContext, caller: CompanyMember, request: SyncRequest) {
  const now = context.now();
  const { companyId } = caller;
  const sentCount = request.changes.length + (request.recovered?.length ?? 0);
  if (sentCount > limits.syncChanges) throw tooManyChanges();

  const given = parseCursor(request.cursor);
  const [isKnown] = await Promise.all([
    isKnownCursor(context.db, companyId, given),
    recheckCompany(context, companyId),
  ]);
  const restored = !isKnown;
  const position = restored ? 0 : given.position;
  const isApp = request.deviceId !== undefined;
  // The app first hands back what was lost, so that its changes are judged against the records they were made on.
  const isPutOff = restored && isApp;
  const older = restored ? undefined : await readBacklog(context.db, companyId, request, given);
  const isStarting = older ? older.backlog?.upTo !== request.backlog?.upTo : position === 0 && isApp;
  const companyRows = isStarting ? await readCompanyRows(context.db, companyId) : [];
  const after = older?.newerThan ?? position;
  const {
    text,
    cursor: reached,
    ...outcome
  } = sentCount === 0 || isPutOff
    ? await pull(context, caller, request, after)
    : await pushAndPull(context, caller, request, { position, after, now });
  const { cursor, backlog } = older ? standingAfter(older, reached) : { cursor: reached, backlog: undefined };

  const reply: Omit<SyncReply, "rows"> = {
    ...outcome,
    schemaVersion,
    results: request.schemaVersion > 1 ? outcome.results : outcome.results.map(withVersion1Code),
    cursor: formatCursor(cursor),
    hasMore: cursor.position < cursor.head,
    backlog,
    progress: cursor.head === 0 ? 1 : Math.min(1, Math.max(cursor.position, backlog?.sentAhead ?? 0) / cursor.head),
    restored,
    serverTime: toInstant(now),
  };
  const rows = [...(reply.hasMore ? companyRows : []), older?.text, text].filter(Boolean);
  return { ...reply, text: `${JSON.stringify(reply).slice(0, -1)},"rows":[${rows.join()}]}` };
}

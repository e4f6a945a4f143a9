// The company's one logo.
import { AppError } from "@restoration/core/protocol/errors";
import { deleteLogoEndpoint, getLogoEndpoint, logoUrlFor, putLogoEndpoint } from "@restoration/core/protocol/media";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/addRoute";
import { inCompanyCommit, type CompanyCommit } from "../sync/companyCommit";
import { findRecord } from "../sync/readRecords";
import { logoKind } from "./fileKinds";
import { openStored, removeStored } from "./mediaFolder";
import { receiveFile } from "./receiveFile";
import { reconcileLogo } from "./reconcile";
import { sendFile } from "./sendFile";
import { logoKey } from "./storageKeys";

async function writeLogoUrl({ tx, companyId, write }: CompanyCommit, logoUrl: string | null) {
  const company = await findRecord(tx, companyId, "company", companyId);
  if (!company) throw new AppError("no_company");
  if (company.logoUrl !== logoUrl || company.logoLost) await write([{ ...company, logoUrl, logoLost: false }]);
}

export function addLogoRoutes(app: FastifyInstance) {
  const { context } = app;

  addRoute(app, putLogoEndpoint, ({ caller: { companyId }, query, request }) =>
    receiveFile(request, { companyId, kind: logoKind, expectedSha256: query.sha256 }, (tempFile, sha256) =>
      inCompanyCommit(context.db, companyId, async (commit) => {
        const logoUrl = logoUrlFor(sha256);
        await writeLogoUrl(commit, logoUrl);
        await tempFile.storeAs(logoKey(companyId));
        return { logoUrl };
      }),
    ),
  );

  addRoute(app, deleteLogoEndpoint, ({ caller: { companyId } }) =>
    inCompanyCommit(context.db, companyId, async (commit) => {
      await writeLogoUrl(commit, null);
      await removeStored(context, logoKey(companyId));
      return { logoUrl: null };
    }),
  );

  addRoute(app, getLogoEndpoint, async ({ caller: { companyId }, reply }) => {
    const file = await openStored(context, logoKey(companyId));
    if (!file) await reconcileLogo(app, companyId);
    return sendFile(reply, file, getLogoEndpoint.returns);
  });
}

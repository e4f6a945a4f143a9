// Every route about accounts, companies and their members.
import { accountEndpoint, createCompanyEndpoint, deleteAccountEndpoint } from "@restoration/core/protocol/accounts";
import {
  acceptInvitationEndpoint,
  inviteEndpoint,
  removeMemberEndpoint,
  resendInvitationEndpoint,
  setProfileEndpoint,
} from "@restoration/core/protocol/members";
import type { FastifyInstance } from "fastify";
import { addRoute } from "../http/addRoute";
import { inCompanyCommit } from "../sync/companyCommit";
import { describeAccount } from "./accounts";
import { createCompany } from "./companies";
import { deleteAccount } from "./deleteAccount";
import { acceptInvitation, invite, resendInvitation } from "./invitations";
import { removeMember, setProfile } from "./memberships";
import { signInRoutes } from "./signInRoutes";
import { sweepExpired } from "./sweep";

const sweepEveryMs = 3_600_000;

export async function accountRoutes(app: FastifyInstance) {
  const { context } = app;
  await app.register(signInRoutes);

  addRoute(app, accountEndpoint, ({ caller }) => describeAccount(context.db, caller.userId));
  addRoute(app, deleteAccountEndpoint, ({ caller, body, from }) =>
    deleteAccount(context, caller.userId, body.password, from),
  );
  addRoute(app, createCompanyEndpoint, ({ caller, body }) => createCompany(context, caller.userId, body));
  addRoute(app, setProfileEndpoint, ({ caller, body }) =>
    inCompanyCommit(context.db, caller.companyId, (commit) => setProfile(context, commit, caller.userId, body)),
  );

  addRoute(app, inviteEndpoint, ({ caller, body, from }) => invite(context, caller, body.email, from));
  addRoute(app, resendInvitationEndpoint, ({ caller, params, from }) =>
    resendInvitation(context, caller, params.id, from),
  );
  addRoute(app, removeMemberEndpoint, ({ caller, params }) =>
    inCompanyCommit(context.db, caller.companyId, (commit) => removeMember(context, commit, params.id)),
  );
  addRoute(app, acceptInvitationEndpoint, async ({ caller, params }) => {
    await acceptInvitation(context, caller.userId, params.id);
    return describeAccount(context.db, caller.userId);
  });

  const sweep = () => sweepExpired(context).catch((err: unknown) => app.log.warn({ err }, "sweep_failed"));
  const timer = setInterval(sweep, sweepEveryMs).unref();
  app.addHook("onClose", async () => clearInterval(timer));
}

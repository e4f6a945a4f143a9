// One server for a file of account tests, with a clock that they move and the calls that they all make.
import { afterAll, beforeAll } from "vitest";
import { listRecords } from "../../sync/readRecords";
import { lastMailTo } from "../../testing/accounts";
import { startTestServer } from "../../testing/testServer";

export const minute = 60_000;
export const day = 24 * 60 * minute;

export const outcomeOf = ({ status, body }) => (status === 200 ? "ok" : body.code);

export function shareAccountServer(settings) {
  let aheadMs = 0;
  const call = (route, options) => shared.server.call(route, options);
  const post = (path, body) => call(`POST ${path}`, { body });

  const shared = {
    server: undefined,
    call,
    post,
    advance: (ms) => (aheadMs += ms),
    signIn: ({ email, password }) => post("/auth/signin", { email, password }),
    refresh: ({ refreshToken }) => post("/auth/refresh", { refreshToken }),
    account: (user) => call("GET /account", { as: user }),
    members: ({ companyId }) => listRecords(shared.server.context.db, companyId, "member", null),
    async askForMail(email, reason) {
      await post("/auth/magic-link", { email, reason });
      return lastMailTo(shared.server, email);
    },
    redeemLink: ({ email, token }, more) => post("/auth/redeem", { email, proof: { token }, ...more }),
    redeemCode: ({ email, code }, more) => post("/auth/redeem", { email, proof: { code }, ...more }),
  };

  beforeAll(async () => {
    shared.server = await startTestServer(settings);
    shared.server.now = () => Date.now() + aheadMs;
  });
  afterAll(() => shared.server.close());
  return shared;
}

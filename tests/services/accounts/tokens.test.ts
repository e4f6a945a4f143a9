import { accountEndpoint } from "@restoration/core/protocol/accounts";
import { inviteEndpoint } from "@restoration/core/protocol/members";
import { day, minute, outcomeOf, shareAccountServer } from "@restoration/server/accounts/testing/accountServer";
import { sampleEmail, signUpOwner } from "@restoration/server/testing/accounts";
import { backUpDatabase } from "@restoration/server/testing/backup";
import { sql } from "drizzle-orm";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { failToConnect, holdReply, loseReply, signedInPhone } from "./sessionPhone";

const shared = shareAccountServer();
const refreshRoute = "POST /auth/refresh";
let owner, phone;
const ask = (options) =>
  phone.session.api.call(accountEndpoint, {}, options).then(
    () => "ok",
    ({ code }) => code,
  );
const expireAccessToken = () => shared.advance(16 * minute);
const page = (status) => async () => new Response("<html>Accept the terms to go online</html>", { status });
const json = (status, body) => async () => Response.json(body, { status });

beforeEach(async () => {
  owner = await signUpOwner(shared.server);
  phone = await signedInPhone(shared.server, owner);
});

test("a server started on an empty database, before its restore, signs nobody out", async () => {
  const restore = await backUpDatabase(shared.server);
  await shared.server.context.db.execute(sql`truncate users, deleted_users cascade`);
  expect([await ask(), phone.status()]).toEqual(["unavailable", "signedIn"]);
  await restore();
  expect(await ask()).toBe("ok");
});

describe("faults seen in other products", () => {
  test("a lost refresh reply signs the user out: the retry works a day later", async () => {
    expireAccessToken();
    phone.routes[refreshRoute] = loseReply;
    expect(await ask()).toBe("offline");

    shared.advance(day);
    phone.routes = {};
    await phone.relaunch();
    expect(await ask()).toBe("ok");
  });

  test("the keychain throws while locked: still signed in", async () => {
    phone.keychain.locked = true;
    expect(await phone.relaunch()).toBeNull();
    expect(phone.status()).toBe("locked");

    phone.keychain.locked = false;
    phone.fireTimers();
    await vi.waitFor(() => expect(phone.workspaces.state.getState().workspace?.identity.userId).toBe(owner.userId));
    expect(await ask()).toBe("ok");
  });

  test("the keychain throws while new tokens are saved: still signed in, now and after a restart", async () => {
    phone.keychain.locked = true;
    for (let refreshes = 0; refreshes < 3; refreshes++) {
      expireAccessToken();
      expect(await ask()).toBe("ok");
    }
    phone.keychain.locked = false;
    await phone.relaunch();
    expect(await ask()).toBe("ok");
  });

  test.each([
    ["before its headers", () => new Promise(() => {})],
    ["within its body", async () => new Response(new ReadableStream())],
  ])("a request never ends, %s: the deadline fires", async (_, hang) => {
    phone.routes["GET /account"] = hang;
    const asking = ask();
    await new Promise(setImmediate);
    expect(phone.pendingDelays()).toEqual([30_000]);
    phone.fireTimers();
    expect(await asking).toBe("offline");
  });
});

test.each([
  ["no connection", failToConnect, "offline"],
  ["a captive portal's 200", page(200), "offline"],
  ["a captive portal's 401", page(401), "offline"],
  ["a gateway's own JSON 401", json(401, { code: "invalid_key", message: "No" }), "offline"],
  ["JSON that is not ours", json(200, { welcome: true }), "offline"],
  ["a cut reply", async (send) => new Response((await (await send()).text()).slice(0, 40)), "offline"],
  ["a proxy's 502", page(502), "offline"],
  ["a proxy's 413", page(413), "too_large"],
  ["the server's 500", json(500, { code: "internal", message: "Sorry" }), "internal"],
])("a refresh that meets %s does not end the sign-in", async (_, fault, code) => {
  expireAccessToken();
  phone.routes[refreshRoute] = fault;
  expect(await ask()).toBe(code);
  phone.routes = {};
  expect(await ask()).toBe("ok");
});

test("calls refused together share one refresh, and so does one whose refusal comes late", async () => {
  expireAccessToken();
  const slow = holdReply(phone, "GET /account");
  const late = ask();
  await slow.arrived;
  expect(await Promise.all([ask(), ask(), ask()])).toEqual(["ok", "ok", "ok"]);
  slow.release();
  expect(await late).toBe("ok");
  expect(phone.sent.filter((route) => route === refreshRoute)).toHaveLength(1);
  expect(phone.pendingDelays()).toEqual([]);
});

test("a transfer that answers 401 is repeated once, with a fresh token", async () => {
  expireAccessToken();
  const attempt = vi.fn(({ url, ...request }) => fetch(url, request));
  expect((await phone.session.api.transfer(accountEndpoint, {}, attempt)).status).toBe(200);
  expect(attempt).toHaveBeenCalledTimes(2);

  const refused = vi.fn(async () => ({ status: 401 }));
  expect(await phone.session.api.transfer(accountEndpoint, {}, refused)).toEqual({ status: 401 });
  expect([refused.mock.calls.length, phone.status()]).toEqual([2, "signedIn"]);
});

test("a caller's signal ends a call at once", async () => {
  phone.routes["GET /account"] = () => new Promise(() => {});
  const controller = new AbortController();
  const asking = ask({ signal: controller.signal });
  controller.abort();
  expect([await asking, await ask({ signal: controller.signal })]).toEqual(["offline", "offline"]);
});

test("the server's refusal of the refresh token ends the sign-in, and erases nothing", async () => {
  shared.advance(91 * day);
  expect(await ask()).toBe("unauthorized");
  expect(phone.session.state.getState()).toEqual({ status: "signedOut", reason: "refused" });
  expect([await phone.workspaces.current(), phone.keychain.text]).toEqual([null, null]);
  expect(phone.events.map(([event]) => event)).toEqual(["open", "close"]);
});

test("a restore from backup leaves the phone signed in", async () => {
  const restore = await backUpDatabase(shared.server);
  for (const step of [ask, ask, restore]) {
    expireAccessToken();
    await step();
  }
  expect(await ask()).toBe("ok");
});

test("a browser tab whose token another tab has replaced takes up the newer one", async () => {
  const staleTab = phone.session;
  await phone.relaunch();
  for (let refreshes = 0; refreshes < 2; refreshes++) {
    expireAccessToken();
    await ask();
  }
  expect((await staleTab.api.call(accountEndpoint, {})).userId).toBe(owner.userId);
  expect(phone.keychain.text).not.toBeNull();
});

test("a damaged keychain entry leads to Sign in", async () => {
  phone.keychain.text = phone.keychain.text.slice(0, 100);
  await phone.relaunch();
  expect(phone.status()).toBe("signedOut");
});

describe("signing out", () => {
  test("works offline", async () => {
    phone.routes["POST /auth/signout"] = failToConnect;
    await phone.session.signOut();
    await phone.relaunch();
    expect([phone.status(), phone.reported]).toEqual(["signedOut", []]);
  });

  test("revokes the tokens when it can", async () => {
    const tokens = JSON.parse(phone.keychain.text);
    await phone.session.signOut();
    await expect.poll(async () => outcomeOf(await shared.refresh(tokens)), { timeout: 20_000 }).toBe("unauthorized");
  });

  test("leaves a workspace's Api unable to send as the next user, even in the middle of a refresh", async () => {
    const { api } = await phone.workspaces.current();
    const invite = () => api.call(inviteEndpoint, { body: { email: sampleEmail() } }).catch(({ code }) => code);
    expireAccessToken();
    const refresh = holdReply(phone, refreshRoute);
    const underWay = invite();
    await refresh.arrived;

    const next = await signUpOwner(shared.server);
    await phone.session.signOut();
    await phone.session.signIn(next);
    refresh.release();
    expect([await underWay, await invite()]).toEqual(["unauthorized", "unauthorized"]);
    expect(await shared.members(next)).toHaveLength(1);
    await phone.relaunch();
    expect((await phone.session.api.call(accountEndpoint, {})).userId).toBe(next.userId);
  });
});

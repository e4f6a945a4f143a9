// The app's real session against a test server, with a keychain, a network and timers that a test can break or fire.
import { createSession } from "@/services/session/createSession";
import { createWorkspaceHost } from "@/services/session/createWorkspaceHost";

function createSessionPhone(server) {
  const timers = new Set();
  const phone = {
    keychain: { text: null, locked: false },
    /** Set one to stand between the app and the server: `phone.routes["POST /auth/refresh"] = (send) => ...`. */
    routes: {},
    sent: [],
    reported: [],
    /** What happened to workspaces, as "open", "close", "drop" or "erase" with the company's id. */
    events: [],
    /** What a drop finds unsent. */
    unsentCount: 0,
    status: () => phone.session.state.getState().status,
    pendingDelays: () => [...timers].map(({ delayMs }) => delayMs),
    fireTimers: () => [...timers].forEach((timer) => timers.delete(timer) && timer.task()),
    relaunch,
  };

  function unlocked() {
    if (phone.keychain.locked) throw new Error("User interaction is not allowed");
    return phone.keychain;
  }
  const ports = {
    baseUrl: server.url,
    reportError: (error) => phone.reported.push(error),
    vault: { read: async () => unlocked().text, write: async (text) => void (unlocked().text = text) },
    clock: {
      now: Date.now,
      schedule(delayMs, task) {
        const timer = { delayMs, task };
        timers.add(timer);
        return () => timers.delete(timer);
      },
    },
    async fetch(url, request) {
      const route = `${request.method} ${new URL(url).pathname}`;
      const send = () => fetch(url, request);
      phone.sent.push(route);
      return phone.routes[route] ? phone.routes[route](send) : send();
    },
  };
  const note =
    (event) =>
    async ({ companyId }) =>
      void phone.events.push([event, companyId]);

  async function relaunch() {
    timers.clear();
    phone.session = createSession(ports);
    phone.workspaces = createWorkspaceHost({
      session: phone.session,
      reportError: ports.reportError,
      dropSynced: (membership) => note("drop")(membership).then(() => phone.unsentCount),
      erase: note("erase"),
      async open(identity, api) {
        await phone.beforeOpen?.();
        await note("open")(identity);
        return { identity, api, close: () => note("close")(identity) };
      },
    });
    return phone.workspaces.current();
  }
  return phone;
}

export async function signedInPhone(server, user) {
  const phone = createSessionPhone(server);
  await phone.relaunch();
  await phone.session.signIn(user);
  await phone.workspaces.current();
  return phone;
}

export const failToConnect = () => Promise.reject(new TypeError("Network request failed"));
export const loseReply = (send) => send().then(failToConnect);

/** Holds a route's reply back. `arrived` resolves once the server has answered. */
export function holdReply(phone, route) {
  const held = {};
  held.arrived = new Promise((arrived) => {
    phone.routes[route] = async (send) => {
      delete phone.routes[route];
      const response = await send();
      await new Promise((release) => arrived((held.release = release)));
      return response;
    };
  });
  return held;
}

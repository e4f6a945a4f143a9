import { healthEndpoint } from "@restoration/core/protocol/service";
import { expect, onTestFinished, test, vi } from "vitest";
import { buildServer } from "../app";
import { signUpOwner } from "../testing/accounts";
import { callServer } from "../testing/callServer";
import { startTestServer } from "../testing/testServer";
import { addRoute } from "./addRoute";

test("replies that stay open take none of their company's turns, and have no timeout", async () => {
  const server = await startTestServer();
  const app = await buildServer(server.context);
  onTestFinished(() => app.close().then(server.close));
  const open = [];
  const wait = ({ request }) => new Promise((end) => open.push({ end, timeout: request.socket.timeout }));
  addRoute(app, { ...healthEndpoint, path: "/waiting", caller: "member" }, wait, { staysOpen: true });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  const as = await signUpOwner(server);
  const replies = Promise.all(Array.from({ length: 20 }, () => callServer(url, "GET /waiting", { as })));
  await vi.waitFor(() => expect(open.map(({ timeout }) => timeout)).toEqual(Array(20).fill(0)), 60_000);
  expect((await callServer(url, "POST /sync", { as, body: {} })).status).toBe(200);
  for (const { end } of open) end();
  await replies;
});

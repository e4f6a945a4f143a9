import { afterAll, beforeAll, expect, test } from "vitest";
import { addTechnician, renewTokens, signUpOwner } from "../testing/accounts";
import { startTestServer } from "../testing/testServer";
let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
test("an invited technician joins", async () => {
  const owner = await signUpOwner(server);
  const technician = await renewTokens(server, await addTechnician(server, owner));
  expect((await server.call("GET /account", { as: technician })).body.membership).toEqual({
    companyId: owner.companyId,
    role: "technician",
  });
  expect((await server.call("POST /auth/signin", { body: owner })).status).toBe(200);
  expect((await server.call("DELETE /account", { as: technician, body: technician })).status).toBe(200);
});

import { outcomeOf, shareAccountServer } from "@restoration/server/accounts/testing/accountServer";
import { expect, test } from "vitest";
import { pullRecords } from "../support/seedRecords";
import { expectations } from "./expectations";
import { companyName, createSampleCompany } from "./sampleCompany";

const shared = shareAccountServer();

async function holdingsOf(owner) {
  const ask = async (route) => (await shared.call(route, { as: owner })).body;
  const { entitlement, payments } = await ask("GET /purchases");
  const { purchases, offsetMs } = await ask("GET /test-store/panel");
  const records = await pullRecords(shared.server, owner);
  return { records, logo: await ask("GET /company/logo"), credits: entitlement.credits, payments, purchases, offsetMs };
}

test("every route in the OpenAPI document has a stated expectation", async () => {
  const { paths } = (await shared.call("GET /openapi.json")).body;
  const routes = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(expectations).sort()).toEqual(routes.sort());
});

test.each(Object.entries(expectations))("%s admits only whom it should", async (route, [expected, requestFor]) => {
  const { owner, callers, things } = await createSampleCompany(shared.server);
  const outcomes = {};
  async function callAs(name) {
    const { id, query = "", ...request } = requestFor(things);
    const reply = await shared.call(route.replace(/{\w+}/, id) + query, { ...request, as: callers[name] });
    outcomes[name] = outcomeOf(reply);
    return JSON.stringify(reply.body);
  }

  const before = await holdingsOf(owner);
  for (const name of ["nobody", "removed", "outsider"]) {
    expect(await callAs(name)).not.toMatch(new RegExp([companyName, owner.email, things.photoId].join("|")));
  }
  expect(await holdingsOf(owner)).toEqual(before);
  await callAs("technician");
  expect(outcomes).toEqual(expected);
});

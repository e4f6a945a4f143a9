import { randomUUID } from "node:crypto";
import { writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { printLimits } from "@restoration/core/protocol/printing";
import { afterAll, beforeAll, expect, test } from "vitest";
import { readPdf } from "../../tests/support/pdf";
import { seedJob } from "../../tests/support/sampleJob";
import { callOrThrow, changeOf, seedChanges } from "../../tests/support/seedRecords";
import { findChromium } from "../launch/chromium";
import { addTechnician, signUpOwner } from "../testing/accounts";
import { startTestServer } from "../testing/testServer";
import { printHtml } from "./printHtml";

let server, owner, jobId;

async function unlockedJob(account) {
  const { jobId } = await seedJob(server, account);
  await callOrThrow(server, `POST /jobs/${jobId}/unlock`, { as: account, body: { source: "free" } });
  return jobId;
}

const print = (html, { as = owner, job = jobId, type = "text/html" } = {}) =>
  server.call(`POST /jobs/${job}/print`, { as, type, body: Buffer.from(html) });
const refusalOf = async (options) => (await print("<p>Text</p>", options)).body.code;

beforeAll(async () => {
  server = await startTestServer();
  owner = await signUpOwner(server);
  jobId = await unlockedJob(owner);
});
afterAll(() => server.close());

test("prints for any member, on the paper that the HTML asks for", async () => {
  const technician = await addTechnician(server, owner);
  const { headers, body } = await print("<style>@page { size: 300pt 450pt }</style>Müller", { as: technician });
  expect(headers.get("content-type")).toBe("application/pdf");
  expect((await readPdf(body)).pages).toMatchObject([{ text: "Müller", width: 300, height: 450 }]);
});

test("refuses strangers, other companies, locked and deleted jobs, and other types", async () => {
  const other = await signUpOwner(server);
  const deleted = await unlockedJob(other);
  await seedChanges(server, other, [changeOf("job", { deletedAt: new Date().toISOString() }, deleted)]);

  expect(await refusalOf({ as: null })).toBe("unauthorized");
  expect(await refusalOf({ as: other })).toBe("not_found");
  expect(await refusalOf({ job: randomUUID() })).toBe("not_found");
  expect(await refusalOf({ job: (await seedJob(server, owner)).jobId })).toBe("unlock_required");
  expect(await refusalOf({ as: other, job: deleted })).toBe("deleted");
  expect(await refusalOf({ type: "text/plain" })).toBe("unsupported_type");
});

test("refuses HTML over the cap by its declared length", async () => {
  const { statusCode } = await server.app.inject({
    method: "POST",
    url: `/jobs/${jobId}/print`,
    payload: "<p>",
    headers: {
      authorization: `Bearer ${owner.accessToken}`,
      "content-type": "text/html",
      "content-length": printLimits.htmlBytes + 1,
    },
  });
  expect(statusCode).toBe(413);
});

test("runs no script, opens no connection and reads no file", async () => {
  let connections = 0;
  const listener = createServer((socket) => socket.destroy(void connections++));
  await new Promise((listening) => listener.listen(0, "127.0.0.1", listening));
  const address = `http://127.0.0.1:${listener.address().port}/`;
  const file = join(server.settings.dataDir, "private.txt");
  await writeFile(file, "File contents");

  const embeds = [address, pathToFileURL(file)].map(
    (source) => `<link rel="preconnect" href="${source}"><link rel="stylesheet" href="${source}">
      <img src="${source}"><iframe src="${source}"></iframe><object data="${source}"></object>`,
  );
  const { body } = await print(`<meta http-equiv="refresh" content="0; url=${address}">${embeds.join("")}
    <p>Plain text</p><script>document.write("Script output")</script>`);
  listener.close();

  const { text } = await readPdf(body);
  expect(text).toContain("Plain text");
  expect(text).not.toMatch(/File contents|Script output/);
  expect(connections).toBe(0);
});

test("a print that passes its deadline fails with a reason", async () => {
  const html = Buffer.from("<p>Text</p>".repeat(100_000));
  const printing = printHtml({ html, chromiumPath: findChromium(), signal: AbortSignal.timeout(500) });
  await expect(printing).rejects.toMatchObject({ code: "print_failed", message: expect.stringContaining("too long") });
});

test("the route does not exist where browser printing is off", async () => {
  await server.stop();
  server.settings.browserPrinting = false;
  await server.start();
  expect(await refusalOf()).toBe("not_found");
});

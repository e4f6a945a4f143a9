// Signed forms through the real sync, and the customer's copy through the real printer, on a job with no unlock.
import { randomUUID } from "node:crypto";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { limits } from "@restoration/core/records/limits";
import { authorizationDraft, certificateDraft } from "@restoration/core/signing/drafts";
import { expect, test } from "vitest";
import { deletePhoto } from "@/services/photos/photoEdits";
import { shareCopy } from "@/services/signing/shareCopy";
import { signForm } from "@/services/signing/signingEdits";
import { readPdf } from "../../support/pdf";
import { seedJob } from "../../support/sampleJob";
import { pullRecords } from "../../support/seedRecords";
import { withPhotoCompany } from "../uploads/photoCompany";

const company = withPhotoCompany();

test("the fullest signatures on a large job's certificate reach the server, and its copy prints first", async () => {
  const { server, owner } = company;
  const { jobId } = await seedJob(server, owner, { chambers: 4, points: 200, days: 1 });
  const { workspace } = await company.openPhone();
  const { records, sync, clock, printing } = workspace;
  await sync.runToEnd();
  const readLog = async () => assembleJobLog(await records.ofJob(jobId));
  const details = await records.find("company", owner.companyId);
  const context = { log: await readLog(), company: details, now: clock.now(), newId: randomUUID };
  const strokes = "M100 100l0 0".padEnd(limits.signatureCharacters, " 9 9 -9 -9").replace(/[ -]+$/, "");
  const signed = {
    ...certificateDraft(context.log, details, { earlyRemoval: true, reason: "" }),
    customerName: "Pat Müller",
    customerStrokes: strokes,
    technicianName: "Sam Sample",
    technicianStrokes: strokes,
  };
  await records.save(signForm(context, randomUUID(), signed));

  const log = await readLog();
  await shareCopy(workspace, log, log.signedForms[0], "ft");
  const [{ fileName, bytes }] = printing.shared;
  expect(fileName).toMatch(/^Sample Client - Certificate of completion [\d-]+\.pdf$/);
  const { pages } = await readPdf(bytes);
  expect(pages[0].text).toContain("does not certify");
  expect(pages.at(-1).text).toContain("Pat Müller");

  await sync.runToEnd();
  expect((await pullRecords(server, owner)).find(({ entity }) => entity === "signedForm")).toMatchObject(signed);
});

test("the route for a copy prints no HTML, so it is no way round the unlock", async () => {
  const print = (body, type) => company.server.call("POST /forms/print", { as: company.owner, body, type });
  expect((await print(Buffer.from("<h1>Report</h1>"), "text/html")).body.code).toBe("unsupported_type");
  const content = { company: "", contact: "", facts: "", findings: "", lists: [], wording: "<h1>Report</h1>" };
  const signatures = { customerName: "Pat", customerStrokes: "", technicianName: "", technicianStrokes: "" };
  const form = { type: "authorization", content, signedAt: new Date().toISOString(), ...signatures };
  const { body } = await print({ form, timeZone: "UTC", lengthUnit: "m" });
  expect((await readPdf(body)).pages.at(-1).text).toContain("<h1>Report</h1>");
});

test("a phone that has not heard of a paper form cannot delete its page", async () => {
  const [signer, other] = [await company.openPhone(), await company.openPhone()];
  const [page, spare] = await signer.addPhotos(2);
  for (const phone of [signer, other]) await phone.catchUp();
  const { records } = signer.workspace;
  const log = assembleJobLog(await records.ofJob(company.jobId));
  const details = await records.find("company", company.owner.companyId);
  const context = { log, company: details, now: Date.now(), newId: randomUUID };
  const signed = { ...authorizationDraft(log, details), customerName: "Pat", photoIds: [page.id] };
  await records.save(signForm(context, randomUUID(), signed));
  await signer.catchUp();

  await other.workspace.records.save([page, spare].flatMap(({ id }) => deletePhoto(context, id)));
  await other.catchUp();
  expect(await company.onServer("photo")).toMatchObject([{ id: page.id }]);
  await company.expectUploaded([page]);
  expect(other.workspace.sync.state.getState().rejectedCount).toBe(1);
  expect(assembleJobLog(await other.workspace.records.ofJob(company.jobId)).photos).toMatchObject([{ id: page.id }]);
});

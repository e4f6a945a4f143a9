import { writeFile } from "node:fs/promises";
import { sampleJpeg, seedJob } from "../support/sampleJob";
import { changeOf, pullRecords, seedChanges } from "../support/seedRecords";
import { goOffline, goOnline, openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { downloadedReport } from "./support/reports";
import { reviewScreen } from "./support/screens";
import { sign } from "./support/signing";

const button = (page, name) => page.getByRole("button", { name }).last();
const field = (page, label) => page.getByLabel(label, { exact: true }).last();
const formsOn = async (server, owner) =>
  (await pullRecords(server, owner)).filter(({ entity }) => entity === "signedForm");

test.use({ hasTouch: true });

test("an authorization is signed offline in the owner's words, copied with no unlock, and voided", async ({
  server,
  owner,
  page,
}) => {
  await seedJob(server, owner);
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await button(page, /^Work authorization/).click();
  await reviewScreen(page, "forms-empty");
  await button(page, "Edit").click();
  await reviewScreen(page, "form-wording");
  await field(page, "Work authorization").fill("I agree to <b>all</b> of it.\n\nI will pay.");
  await button(page, "Save").click();
  await expect(page.getByText("Have it checked")).toHaveCount(0);

  await goOffline(page);
  await button(page, "Read and sign").click();
  await reviewScreen(page, "authorization-read");
  await button(page, "Agree and sign").click();
  await expect(page.getByText("Sign in the box", { exact: true })).toBeVisible();
  await sign(page, "Customer's signature");
  await expect(page.getByText("Check the marked fields")).toBeHidden();
  await reviewScreen(page, "authorization-sign");
  await button(page, "Agree and sign").click();
  await expect(page.getByText(/^Signed by Sample Client on/)).toBeVisible();
  await reviewScreen(page, "authorization-signed");

  await button(page, "Share customer's copy").click();
  await expect(page.frameLocator("#print-dialog-frame").locator("body")).toContainText("I agree to <b>all</b> of it.");
  await goOnline(page);
  const copy = await downloadedReport(page, () => button(page, "Share customer's copy").click());
  if (process.env.SCREENSHOTS) await writeFile(`${process.env.SCREENSHOTS}/copy.pdf`, copy.bytes);
  expect(copy.pages).toMatchObject([{ text: expect.stringContaining("I agree to <b>all</b> of it.") }]);

  await button(page, "Void this form").click();
  await field(page, "Reason").fill("The tenant signed");
  await button(page, "Void form").click();
  await expect(page.getByText(/^Voided on .*The tenant signed/)).toBeVisible();
  await expect
    .poll(() => formsOn(server, owner))
    .toMatchObject([{ voidReason: "The tenant signed", customerStrokes: expect.stringMatching(/^M(59|60) 25\dl.*M/) }]);

  await button(page, "Back").click();
  await button(page, "Add a paper form").click();
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, "Library").click()]);
  const buffer = await sampleJpeg(1, { width: 900, height: 1200 });
  await chooser.setFiles({ name: "page.jpg", mimeType: "image/jpeg", buffer });
  await expect(button(page, "Delete page 1")).toBeEnabled();
  await reviewScreen(page, "paper-form");
  await button(page, "Save form").click();
  await button(page, "View page 1").click();
  await button(page, "Delete photo").click();
  await expect(page.getByText("Void the form first")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Share customer's copy").click();
  await expect(page.frameLocator("#print-dialog-frame").locator("img")).toHaveCount(1);
  await button(page, "Done").click();
  await expect(page.getByText(/^Signed on paper/).last()).toBeVisible();
  await reviewScreen(page, "forms");
});

test("a colleague's reading that arrives while the customer reads does not alter the certificate", async ({
  server,
  owner,
  page,
}) => {
  const { pointIds } = await seedJob(server, owner, { points: 5 });
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await button(page, /^Certificate of completion/).click();
  await button(page, "Read and sign").click();
  await button(page, "Show the customer").click();
  await expect(page.getByText("Say why the work ends", { exact: false }).first()).toBeVisible();
  await page.getByRole("radio", { name: /equipment out early/ }).click();
  await reviewScreen(page, "certificate-ending");
  await button(page, "Show the customer").click();
  await expect(page.getByText(/before drying was finished\.\s4 of 5 points dried/)).toBeVisible();
  await reviewScreen(page, "certificate-read");

  const reading = { pointId: pointIds[0], value: 40, takenAt: new Date().toISOString() };
  const late = changeOf("reading", reading);
  const arrival = page.waitForResponse(
    async (reply) => reply.url().endsWith("/sync") && (await reply.text()).includes(late.id),
  );
  await goOffline(page);
  await seedChanges(server, owner, [late]);
  await goOnline(page);
  await arrival;

  await sign(page, "Customer's signature");
  await field(page, "Technician's name").fill("Sam Sample");
  await sign(page, "Technician's signature");
  await button(page, "Agree and sign").click();
  await expect(page.getByText("It states how the job stood")).toBeVisible();
  await expect
    .poll(() => formsOn(server, owner))
    .toMatchObject([{ earlyRemoval: true, content: { findings: expect.stringContaining("4 of 5 points dried") } }]);
  await button(page, "Done").click();
  await button(page, "Back").click();
  await button(page, /^Certificate of completion/).scrollIntoViewIfNeeded();
  await reviewScreen(page, "forms-card");
});

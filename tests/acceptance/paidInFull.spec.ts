// A leak from its authorization to its certificate, with slips put right on the way, read back as an adjuster would.
import { signUpOwner } from "@restoration/server/testing/accounts";
import { sampleJpeg } from "../support/sampleJob";
import { changeOf, seedChanges } from "../support/seedRecords";
import { enterOnKeypad } from "../support/visitJob";
import { answer, expectScreen, field } from "./support/accountSteps";
import { goOffline, goOnline, openJob, signIn } from "./support/device";
import { expect, test } from "./support/fixtures";
import { downloadedReport } from "./support/reports";
import { sign } from "./support/signing";

test.use({ hasTouch: true });

test("three rooms go offline from the authorization, through a tear-out, to the certificate", async ({
  server,
  page,
}) => {
  test.slow();
  const button = (name) => page.getByRole("button", { name, exact: typeof name === "string" }).last();
  const press = async (...names) => {
    for (const name of names) {
      await button(name).click();
      // Until the form has closed, Back is the form's own.
      if (name === "Save point") await expect(button(name)).toBeHidden();
    }
  };
  const choose = (name) =>
    page
      .getByRole("radio", { name, exact: typeof name === "string" })
      .first()
      .click();
  const openTab = (name) => page.getByRole("tab", { name }).click();
  async function fill(values) {
    for (const [label, text] of Object.entries(values)) await field(page, label).fill(text);
  }
  const tapMap = (room) => page.getByRole("img", { name: `Map of ${room}` }).tap();

  const owner = await signUpOwner(server, { lengthUnit: "ft", tempUnit: "F" });
  const job = changeOf("job", { clientName: "Sample Client", address: "1 Example Street", waterClass: 2 });
  await seedChanges(server, owner, [job, changeOf("chamber", { jobId: job.id, name: "Downstairs" })]);
  await page.context().grantPermissions(["camera"]);
  await signIn(page, owner);
  await openJob(page, "Sample Client");
  await goOffline(page);

  await press(/^Work authorization/, "Read and sign");
  await sign(page, "Customer's signature");
  await press("Agree and sign", "Done", "Back");

  await openTab("Chambers");
  for (const [name, Length, Width] of [
    ["Kitchen", "12 ft", "14'"],
    ["Hall", `48"`, "16,0"],
    ["Den", "12", "12 ft 0"],
  ]) {
    await press("Add room in Downstairs");
    await fill({ "Room name": name, Length, Width, "Ceiling height": "8" });
    await choose("All wet");
    await press("Save room");
  }
  await press(/^Hall 4 ft/);
  await tapMap("Hall");
  await fill({ Material: "Oak", "Dry goal": "15" });
  await press("Save point", "Back", /^Kitchen 12 ft/);
  await choose("Other…");
  await tapMap("Kitchen");
  await fill({ Material: "Drywall", "Dry goal": "15" });
  await press("Save point", "Back");

  await openTab("Overview");
  await press(/Start visit/);
  await enterOnKeypad(page, 72, 70, 40, 14, 70, 40, 45, 60, 95, 12);
  await expectScreen(page, "End of visit");
  await press("Done");

  await openTab("Chambers");
  await press(/^Kitchen 12 ft/, /^#2 Drywall/, "Retire point", "Log the tear-out");
  await fill({ Quantity: "1040" });
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press("Camera")]);
  await chooser.setFiles({ name: "wall.jpg", mimeType: "image/jpeg", buffer: await sampleJpeg(1) });
  await expect(page.getByRole("img", { name: "1 photo chosen" })).toBeVisible();
  await press("Save work");
  await expect(page.getByText("Kitchen has 752 ft² of floor, walls and ceiling.")).toBeVisible();
  await answer(page, "Change it");
  await fill({ Quantity: "104 sq ft" });
  await press("Save work");
  await expect(button("See the tear-out")).toBeVisible();
  await press("Back");
  await expectScreen(page, "Kitchen");
  await press("Back");

  await openTab("Overview");
  await press(/^Work performed/, "Log work");
  await choose("Move contents");
  await fill({ Quantity: "2 hrs" });
  await press("Save work", /^Move contents/, "Delete entry");
  await answer(page, "Delete");
  await expectScreen(page, "Work performed");
  await press("Back", /^Certificate of completion/, "Read and sign");
  await sign(page, "Customer's signature");
  await fill({ "Technician's name": "Sam Sample" });
  await sign(page, "Technician's signature");
  await press("Agree and sign", "Done", "Back");

  await goOnline(page);
  await openTab("Report");
  await press("Unlock report");
  const { text, pages } = await downloadedReport(page, () => press("Use free unlock"));
  expect(pages[0].text).toMatch(
    /1 of 2 points dried to goal; 1 was removed.* Downstairs 376 ft² .* Remove drywall 104.ft²/,
  );
  expect(text).toMatch(/Kitchen #2 Drywall .* 40 .* Removed .* Hall #1 Oak 15 % WME 14 /);
  expect(text).toMatch(/Air movers 10 to 12 .* 3,008 ft³ ÷ 50 \(class 2\) = 61 pints/);
  expect(text).toMatch(/Quantities .* Remove drywall 104 ft² \w+ \d+ Kitchen 2 1 .* Photo 1 .* Kitchen · #2 Drywall/);
  expect(text.match(/.{14}Move contents/g)).toEqual(["Work deleted: Move contents"]);
  expect(pages.at(-2).text).toContain("Work authorization signed");
  expect(pages.at(-1).text).toMatch(/Points at goal #1 Oak, Hall 14 .* Points removed #2 Drywall, Kitchen/);
});

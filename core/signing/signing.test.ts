import { describe, expect, test } from "vitest";
import { applyEdit, parseEdit, Refusal } from "../records/applyEdit";
import { limits } from "../records/limits";
import { renderCustomerCopy } from "../report/customerCopy";
import { formSections } from "../report/formSections";
import { sourceOf, textOf } from "../report/markup";
import { reportPhotos } from "../report/photoOrder";
import { dailyReadings, january, logOf } from "../testing/sampleLog";
import { sampleRecord, sampleUserId } from "../testing/sampleRecords";
import { authorizationDraft, certificateDraft } from "./drafts";
import { endingForm, signingForm } from "./forms";
import { splitRows } from "./rows";
import { isAuthorized, isCertificateOvertaken, overtakenNote } from "./standing";
import { drawTo, isPadFull, isSignature, noInk } from "./strokes";
import { starterAdvice, starterWording } from "./wording";

const company = sampleRecord("company");
const chamber = sampleRecord("chamber");
const pointWith = (name, values, fields) => {
  const point = sampleRecord("readingPoint", { chamberId: chamber.id, name, ...fields });
  return [point, ...dailyReadings(point, values)];
};
const dry = pointWith("Sill", [30, 15]);
const wet = pointWith("Joist", [12, 15.04]);
const unread = pointWith("Stair", []);
const removed = pointWith("Wall", [50], { retiredAt: january(5), retiredReason: "Would not dry" });
const placement = (fields) => sampleRecord("equipment", { chamberId: chamber.id, placedAt: january(4), ...fields });
const log = (...records) => logOf([chamber, ...records.flat()]);
const listsOf = ({ content }) =>
  Object.fromEntries(content.lists.map(({ heading, rows }) => [heading, splitRows(rows)]));
const bothSigned = { technicianName: "Sam Sample", technicianStrokes: "M5 5l90 0", signedAt: january(6) };
const certify = (of) => sampleRecord("signedForm", { ...certificateDraft(of, company), ...bothSigned });
const voided = { voidedAt: january(7), voidReason: "Wrong person" };
const printed = (of, pictures = new Map()) => sourceOf(formSections({ log: of, pictures }));

describe("a certificate", () => {
  test("states a dry job, its removed points, its last air and that the equipment is out", () => {
    const air = [4, 5].map((day) =>
      sampleRecord("airReading", { place: "outside", tempC: day * 4, takenAt: january(day) }),
    );
    const draft = certificateDraft(log(dry, removed, air, placement({ removedAt: january(5) })), company);
    expect(draft.content.findings).toBe(
      "1 of 2 points dried to goal; 1 was removed.\nAll equipment has been taken out.",
    );
    expect(listsOf(draft)).toEqual({
      "Points at goal": [["#1 Sill, Basement", "15 % WME on Jan 5, 2027, goal 15 % WME"]],
      "Points removed": [["#2 Wall, Basement", "Removed on Jan 5, 2027, Would not dry"]],
      "Last air readings, Jan 5, 2027, 12:00 PM": [["Outside", "20 °C, 50% RH, 50.8 GPP"]],
    });
  });

  test("never calls a wet or unread point dry, or running equipment out", () => {
    const draft = certificateDraft(log(dry, wet, unread, placement()), company, { reason: "Being rebuilt" });
    expect(listsOf(draft)).toMatchObject({
      "Points not dry": [["#2 Joist, Basement", "15.04 % WME on Jan 5, 2027, goal 15 % WME"]],
      "Points not read": [["#3 Stair, Basement", "Not read, goal 15 % WME"]],
      "Points at goal": [[expect.stringContaining("Sill"), expect.anything()]],
    });
    expect(draft.content.findings.split("\n")).toEqual([
      "1 of 3 points dried to goal.",
      "1 point is not dry.",
      "1 point was not read.",
      "This form does not certify that the property is dry.",
      "Reason: Being rebuilt",
      "1 unit of equipment is still on site.",
    ]);
    expect(certificateDraft(log(), company).content.findings).toContain("does not certify");
  });

  test("for early removal says so in its own wording, and any other needs a reason for wet points", () => {
    const { content } = certificateDraft(log(wet), company, { earlyRemoval: true, reason: "" });
    expect(content.findings).toMatch(/^The customer asked for the equipment to be taken out.*does not certify/s);
    expect(content.wording).toBe(starterWording.earlyRemovalWording);
    expect(endingForm(1).safeParse({ earlyRemoval: true, reason: "" }).success).toBe(true);
    expect(endingForm(1).safeParse({ earlyRemoval: false, reason: " " }).success).toBe(false);
  });

  const reading = (value) => sampleRecord("reading", { pointId: dry[0].id, value, takenAt: january(8) });
  test.each([
    ["another dry reading", reading(11), false],
    ["a wet reading", reading(16), true],
    ["a new point", unread, true],
    ["equipment that runs", placement(), true],
    ["equipment placed since", placement({ placedAt: january(7), removedAt: january(8) }), true],
  ])("after %s, overtaken is as the report says", (_, since, isOvertaken) => {
    const later = log(dry, certify(log(dry)), since);
    expect(isCertificateOvertaken(later)).toBe(isOvertaken);
    expect(printed(later).includes(overtakenNote)).toBe(isOvertaken);
  });
});

describe("a signed form", () => {
  const form = sampleRecord("signedForm");
  const author = { userId: sampleUserId, companyId: company.id, role: "technician" };
  function judge(fields, current) {
    const records = [company, log().job, current];
    const edit = parseEdit({ entity: "signedForm", id: form.id, fields });
    const find = (id) => records.find((record) => record?.id === id);
    const outcome = edit instanceof Refusal ? edit : applyEdit(edit, author, january(7), find);
    return outcome instanceof Refusal ? outcome.reason : "accepted";
  }

  test("needs the customer's strokes or paper, and a certificate the technician's too", () => {
    expect(judge(form)).toBe("accepted");
    expect(judge({ ...form, customerStrokes: "" })).toContain("has not signed");
    expect(judge({ ...form, customerStrokes: '"/><script>' })).toContain("not a signature");
    expect(judge({ ...form, type: "certificate" })).toContain("technician has not signed");
    expect(judge({ ...form, customerStrokes: "", photoIds: [chamber.id] })).toBe("accepted");
  });

  test("is voided once, with a reason, and is never edited or deleted", () => {
    const content = { ...form.content, wording: "Other" };
    for (const fields of [{ content }, { customerName: "Other" }, { signedAt: january(1) }, { photoIds: [form.id] }]) {
      expect(judge(fields, form)).toContain("cannot be changed");
    }
    expect(judge({ deletedAt: january(7) }, form)).toContain("not deleted");
    expect(judge({ voidedAt: january(7) }, form)).toContain("Say why");
    expect(judge(voided, form)).toBe("accepted");
    expect(judge({ voidedAt: null, voidReason: null }, { ...form, ...voided })).toContain("cannot be changed");
  });

  test("once void no longer authorizes, and prints only as a line", () => {
    const after = log({ ...form, ...voided });
    expect([isAuthorized(log(form)), isAuthorized(after)]).toEqual([true, false]);
    expect(textOf(printed(after))).toMatch(/was voided .*Wrong person/);
    expect(printed(after)).not.toContain(form.content.wording);
    expect(printed(log())).toBe("");
  });

  test("prints users' words as text, and none of the advice to the owner", () => {
    const typed = `<b>"Müller"</b> & 水`;
    const own = { ...company, name: typed, authorizationWording: `${typed}\nPay.` };
    const copyOf = (of) => {
      const draft = authorizationDraft(logOf([], { address: `${typed}\n\tTown` }), of);
      return renderCustomerCopy({ form: { ...form, ...draft, customerName: typed }, timeZone: "UTC", lengthUnit: "m" })
        .html;
    };
    expect(copyOf(own)).not.toContain('<b>"');
    expect(copyOf(own)).toContain("&lt;b&gt;&quot;Müller&quot;&lt;/b&gt; &amp; 水\nPay.");
    expect(copyOf(own)).toContain("水, Town");
    expect(copyOf(company)).toContain("I owe my deductible");
    expect(copyOf(company)).not.toContain(starterAdvice);
  });

  test("on paper has a page for each photo, and is not among the photos", () => {
    const pages = [sampleRecord("photo"), sampleRecord("photo")];
    const job = log(pages, { ...form, customerStrokes: "", photoIds: pages.map(({ id }) => id) });
    expect(printed(job, new Map([[pages[0].id, "data:one"]]))).toMatch(
      /sheet 1 of 2.*data:one.*sheet 2 of 2.*not available/s,
    );
    expect(reportPhotos(job)).toEqual([]);
  });
});

describe("the pad", () => {
  const draw = (...points) => points.reduce((ink, [x, y]) => drawTo(ink, { x, y }), noInk).path;

  test("keeps whole steps inside its edges, and leaves out trembling", () => {
    expect(draw([10.4, 20], [11, 21], [40, 10], [700, -5])).toBe("M10 20l0 0 30 -10 560 -10");
  });

  test("takes an X for a signature, but not nothing or dots", () => {
    const paths = ["", "M300 200l0 0M20 90l0 0 3 1", "M10 10l0 0 30 30M40 10l0 0 -30 30"];
    expect(paths.map(isSignature)).toEqual([false, false, true]);
  });

  test("stops at a length that the form and the server accept", () => {
    const path = draw(...Array.from({ length: 5_000 }, (_, step) => [(step % 2) * 600, (step % 2) * 360]));
    expect(isPadFull(path)).toBe(true);
    expect(path.length).toBeLessThanOrEqual(limits.signatureCharacters);
    const typed = { customerName: "A", customerStrokes: path, technicianName: "", technicianStrokes: "" };
    expect(signingForm("authorization").safeParse(typed).success).toBe(true);
  });
});

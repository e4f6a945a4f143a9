import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { assembleJobLog } from "../records/jobLog";
import { sampleRecord, sampleTime } from "../testing/sampleRecords";
import { renderReport } from "./renderReport";

const hoursOn = (hours) => new Date(Date.parse(sampleTime) + hours * 3_600_000).toISOString();
const chamber = sampleRecord("chamber", { areaSqm: 20 });
const point = sampleRecord("readingPoint", { chamberId: chamber.id, material: "Drywall" });
const reading = (value, hours, more) =>
  sampleRecord("reading", { pointId: point.id, value, takenAt: hoursOn(hours), ...more });
const placement = (fields) => sampleRecord("equipment", { chamberId: chamber.id, ...fields });

const render = (records, { job, company, ...data } = {}) =>
  renderReport({
    log: assembleJobLog([sampleRecord("job", job), ...records]),
    company: sampleRecord("company", company),
    members: [sampleRecord("member")],
    generatedAt: Date.parse(hoursOn(100)),
    logo: null,
    pictures: new Map(),
    ...data,
  });
const textOf = (...args) =>
  render(...args)
    .html.split("<body>")[1]
    .replace(/<[^>]*>/g, " ")
    .replace(/\s+/g, " ");

test("what users type adds no element or attribute anywhere", () => {
  const tagsWith = (text) => {
    const [name, chamberId] = [text, chamber.id];
    const photo = sampleRecord("photo", { caption: text, chamberId });
    const job = Object.fromEntries(
      [
        "clientName",
        "clientContact",
        "address",
        "notes",
        "insurer",
        "claimNumber",
        "policyNumber",
        "adjuster",
        "cause",
      ].map((field) => [field, text]),
    );
    const records = [{ ...chamber, name }, { ...point, name, material: text }, reading(20, 0, { tempC: 20 }), photo];
    const notes = [sampleRecord("activity", { text }), sampleRecord("reason", { text, about: text })];
    const { html } = render([...records, placement({ label: text }), ...notes], {
      job,
      company: { name, phone: text, address: text },
      members: [sampleRecord("member", { email: text })],
      pictures: new Map([[photo.id, "data:image/jpeg;base64,"]]),
    });
    return html.replace(/"[^"<>]*"/g, "").match(/<[^>]*>/g);
  };
  const pieces = fc.constantFrom("<b>", "</style>", '"', "'", "&", "\\", "<!--", "' onload='x", "}", "é", "💧");
  const plain = tagsWith("plain");
  fc.assert(
    fc.property(fc.string({ unit: pieces, minLength: 1, maxLength: 4 }), (text) => {
      expect(tagsWith(text)).toEqual(plain);
    }),
    { seed: 7 },
  );
});

test("empty sections are left out, and unknown loss details are not guessed", () => {
  const text = textOf([sampleRecord("photo")]);
  expect(text).not.toMatch(/Air log|Equipment|Activity|Chamber|Notes|Visits/);
  expect(text).toContain("Date of loss Not recorded Category Not recorded Class Not recorded");
});

test("paper and units follow the company", () => {
  const records = [chamber, sampleRecord("airReading", { chamberId: chamber.id })];
  const imperial = { company: { tempUnit: "F", lengthUnit: "ft" } };
  expect(render(records, imperial).paper).toEqual({ width: 612, height: 792 });
  expect(textOf(records, imperial)).toMatch(/215\.3 ft².* 4:00 PM 68\.0 50\.0 50\.8 48\.7 /);
  expect(textOf(records, imperial)).not.toContain("g/kg");
  expect(render(records).paper).toEqual({ width: 595, height: 842 });
  expect(textOf(records)).toMatch(/20 m².*g\/kg.* 4:00 PM 20\.0 50\.0 50\.8 7\.3 9\.3 /);
});

describe("the moisture grid", () => {
  test("holds several readings of one day, unrounded, in the job's time zone", () => {
    const records = [chamber, point, reading(30, 0), reading(15.04, 13), reading(12, 15)];
    expect(textOf(records, { job: { timeZone: "America/Chicago" } })).toContain(
      "Mon Jan 4 Tue Jan 5 Status #1 North wall Drywall 15 % WME 30 10:00 AM 15.04 11:00 PM 12 1:00 AM Dry Jan 5",
    );
  });

  test("gives each point's room, and a chamber with no area of its own has its rooms'", () => {
    const rooms = ["Den", "Hall"].map((name) => sampleRecord("room", { chamberId: chamber.id, name, areaSqm: 6 }));
    const joist = sampleRecord("readingPoint", { chamberId: chamber.id, roomId: rooms[1].id, name: "Joist" });
    const text = textOf([{ ...chamber, areaSqm: null }, ...rooms, point, joist]);
    expect(text).toMatch(/Status Hall #2 Joist .* In no room #1 North wall/);
    expect(text.match(/Basement 12 m²/g)).toHaveLength(2);
  });

  test("says where a moved point was when it was read", () => {
    const attic = sampleRecord("chamber", { name: "Attic" });
    const moved = { ...point, formerChambers: [{ chamberId: attic.id, untilMs: Date.parse(hoursOn(24)) }] };
    expect(textOf([chamber, attic, moved, reading(30, 0)])).toContain("Drywall In Attic until Jan 5");
    expect(textOf([chamber, attic, moved, reading(30, 25)])).not.toContain("In Attic");
  });

  test("marks the reading from which a point stayed dry", () => {
    const { html } = render([chamber, point, reading(14, 0), reading(22, 24), reading(15, 48), reading(11, 72)]);
    expect(html.match(/(?<=class="dry first">)\d+/g)).toEqual(["15"]);
  });

  test("keeps a removed point's history, and lists a point that was never read", () => {
    const unread = sampleRecord("readingPoint", { chamberId: chamber.id, name: "Ceiling" });
    const text = textOf([chamber, { ...point, retiredAt: hoursOn(24) }, unread, reading(58, 0)]);
    expect(text).toContain("58 4:00 PM Removed Jan 5 #2 Ceiling 15 % WME – Not read");
    expect(text).toContain("0 of 2 points dried to goal; 1 was removed.");
  });
});

test("a chart places readings by their time, and gives each scale its own axis", () => {
  const slab = sampleRecord("readingPoint", { chamberId: chamber.id, scale: "REF", dryGoal: 200 });
  const readings = [reading(40, 0), reading(30, 24), reading(20, 96), reading(700, 0, { pointId: slab.id })];
  const [wall, concrete] = render([chamber, point, slab, ...readings]).html.match(/<svg.*?<\/svg>/g);
  const [first, second, third] = wall.match(/(?<=cx=")[\d.]+/g).map(Number);
  expect((third - first) / (second - first)).toBeCloseTo(4, 1);
  const levels = (svg) => svg.match(/(?<="end">)\d+/g);
  expect([levels(wall), levels(concrete)].map(String)).toEqual(["0,20,40", "0,400,800"]);
});

test("two visits in a day have a column each, their own air, and their outlets by identifier", () => {
  const unit = sampleRecord("equipment", { chamberId: chamber.id, label: "DH-7" });
  const visits = [0, 7].flatMap((hours) => {
    const visit = sampleRecord("visit", { startedAt: hoursOn(hours), note: hours ? "Back <again>" : "" });
    const air = { chamberId: chamber.id, visitId: visit.id, takenAt: visit.startedAt };
    const outlet = { ...air, place: "outlet", unitId: unit.id, tempC: 35, rhPct: 20 };
    const readings = [sampleRecord("airReading", air), sampleRecord("airReading", outlet)];
    return [visit, reading(41 - 3 * hours, hours, { visitId: visit.id }), ...readings];
  });
  const text = textOf([chamber, point, unit, ...visits]);
  expect(text).toContain("Mon Jan 4 4:00 PM Mon Jan 4 11:00 PM Status");
  expect(text).toContain("41 4:00 PM 20 11:00 PM Wet");
  expect(text).toMatch(/Chamber 1 air .* 4:00 PM 20.0 50.0 .* 11:00 PM 20.0 50.0 /);
  expect(text).toContain("11:00 PM owner@example.com Back &lt;again&gt; 1 2");
  expect(text).toMatch(/Visit of 11:00 PM 11:00 PM Dehumidifier outlet DH-7 · Basement 35.0 20.0 48.9 7.0 8.7 2.0/);
});

test("the air log has the air of a point's reading, even half of it, and no dew point for dry air", () => {
  const text = textOf([chamber, point, reading(30, 0, { tempC: 21 }), reading(30, 24, { tempC: 20, rhPct: 0 })]);
  expect(text).toContain("4:00 PM 21.0 – – – – Tue");
  expect(text).toContain("4:00 PM 20.0 0.0 0.0 0.0 – ");
  expect(text).toMatch(/Air readings .* 1 1 Tue.* 1 1 /);
});

describe("equipment", () => {
  test("prints each unit's model and size, what ran on each day, the job's rule and the sizing", () => {
    const room = sampleRecord("room", { chamberId: chamber.id, lengthM: 4, widthM: 5, heightM: 3, wetFloorSqm: 20 });
    const unit = placement({ label: "DH-1", model: "Sample 7000", kind: "lgr", capacity: 40, removedAt: hoursOn(66) });
    const mover = placement({ type: "air_mover", placedAt: hoursOn(24), removedAt: hoursOn(30) });
    const text = textOf([chamber, room, unit, mover], { job: { equipmentDayRule: "exact", waterClass: 2 } });
    expect(text).toMatch(/LGR, 40 L\/day DH-1 Sample 7000 .* 66\.0 2\.75 Dehumidifier, 33 to 51 L 1 unit 2\.75/);
    expect(text).toContain("Mon, Jan 4 1 – Tue, Jan 5 1 1 Wed, Jan 6 1 – Thu, Jan 7 1 –");
    expect(text).toContain("Equipment days are the exact time run");
    expect(text).toContain("Dehumidifiers (LGR) 21 L/day 1 unit, 40 L/day 60 m³ ÷ 2.99 (class 2) = 21 L/day");
  });

  test("a year of the same units running is one row", () => {
    expect(textOf([chamber, placement({ placedAt: hoursOn(-365 * 24) })])).toContain(
      "Sun, Jan 4, 2026 to Fri, Jan 8 1",
    );
  });

  test("a moved unit is added up before it is rounded", () => {
    const first = placement({ label: "DH-1", removedAt: hoursOn(25) });
    const hallway = sampleRecord("chamber");
    const second = placement({
      chamberId: hallway.id,
      label: "DH-1",
      unitId: first.id,
      placedAt: hoursOn(25),
      removedAt: hoursOn(66),
    });
    expect(textOf([chamber, hallway, first, second])).toMatch(
      /25\.0 .* 41\.0 This unit in all 66\.0 3 Dehumidifier 1 unit 3 /,
    );
  });

  test("hours never look too few for their days", () => {
    expect(textOf([chamber, placement({ removedAt: hoursOn(24.02) })])).toContain(" 24.1 2 ");
    expect(textOf([chamber, placement({ removedAt: hoursOn(24) })])).toContain(" 24.0 1 ");
  });

  test("a running unit is counted to the time of the report, and the report says so", () => {
    expect(textOf([chamber, placement()])).toMatch(/Still running 100\.0 5 .*counted up to the time/);
  });
});

test("a photo that is left out is absent, and one with no picture is a marked gap", () => {
  const text = textOf([
    sampleRecord("photo", { caption: "Hidden", inReport: false }),
    sampleRecord("photo", { caption: "Attic" }),
  ]);
  expect(text).toMatch(/Photos 1 photo Photo not available\..* Photo 1 Attic Jan 4, 2027, 4:00 PM/);
  expect(text).not.toContain("Hidden");
});

test("Activity has manual entries and corrections with their authors, and nothing else", () => {
  const text = textOf([
    sampleRecord("activity", { text: "Called the adjuster" }),
    sampleRecord("activity", { kind: "reading", mark: "correction", text: "61 to 16", userId: chamber.id }),
    sampleRecord("activity", { kind: "photo", text: "Automatic" }),
    sampleRecord("activity", { mark: "replacedNotes", text: "Automatic" }),
  ]);
  expect(text).toContain("4:00 PM Note owner@example.com Called the adjuster");
  expect(text).toContain("Correction Former member 61 to 16");
  expect(text).not.toContain("Automatic");
});

describe("parts", () => {
  const bodyOf = (html) => html.slice(html.indexOf("<body>") + 6, html.indexOf("</body>"));

  test("a short report is one part", () => {
    const report = render([chamber, point, reading(20, 0), sampleRecord("photo")]);
    expect([...report.parts()]).toEqual([report.html]);
  });

  test("500 photos with long captions in any script make parts of at most 8 MB, which add up to the report", () => {
    const photos = Array.from({ length: 500 }, () => sampleRecord("photo", { caption: "地<".repeat(500) }));
    const picture = `data:image/jpeg;base64,${"A".repeat(66_000)}`;
    const report = render(photos, { pictures: new Map(photos.map(({ id }) => [id, picture])) });
    const parts = [...report.parts()];

    expect(parts).toHaveLength(5);
    for (const part of parts) expect(new TextEncoder().encode(part).length).toBeLessThanOrEqual(8_000_000);
    expect(parts.map(bodyOf).join("") === bodyOf(report.html)).toBe(true);
  });
});

// What a reader finds in the PDF, in the model's terms.
const [time, day] = ["\\d+:\\d\\d [AP]M", "[A-Z][a-z]{2} \\d{1,2}"];
const date = `${day}, \\d{4}`;
const all = (text, pattern) => [...text.matchAll(new RegExp(pattern, "g"))];
const is = (pattern, run) => new RegExp(`^(${pattern})$`).test(run?.text.trim());
const between = (text, start, end) => new RegExp(`${start}(.*?)(${end})`).exec(text)?.[1] ?? "";
const middle = ({ left, right }) => (left + right) / 2;
const dayIn = ({ text }) => new RegExp(day).exec(text)[0];
const shortDate = `${day}(,|, \\d{4})?`;

/** A cell belongs to the name that starts its row, and to the day and time over its column. */
function readGrid(runs, pointNames) {
  const [grid, states] = [[], []];
  let [columns, point] = [[], undefined];
  for (const [index, run] of runs.entries()) {
    const [before, after] = [runs[index - 1], runs[index + 1]];
    if (is("Point and material", run)) [columns, point] = [[], undefined];
    else if (pointNames.includes(run.text.trim())) point = run.text.trim();
    else if (/^Bold|over time/.test(run.text)) [columns, point] = [undefined, undefined];
    else if (columns && !point && is(shortDate, run)) {
      const start = runs.slice(index + 1, index + 3).find((each) => is(time, each));
      columns.push({ at: middle(run), name: `${dayIn(run)} ${start?.text}` });
    } else if (columns && point && is(time, run)) {
      const column = columns.find(({ at }) => Math.abs(at - middle(run)) < 3);
      grid.push(`${point}, ${column?.name}: ${before.text} at ${run.text}`);
    } else if (columns && point && is("Dry|Wet|Removed|Not read", run)) {
      states.push(`${point}: ${run.text}${is(shortDate, after) ? ` ${dayIn(after)}` : ""}`);
    }
  }
  return { grid, states };
}

function readAir(text) {
  const figures = "(\\d+)\\.0 (\\d+)\\.0 [\\d.]+ [-\\d.]+( -?\\d+\\.\\d)?";
  const line = (visitDay, at, unit = "", degrees, humidity, depression) =>
    `${visitDay}, ${at}, ${unit}: ${degrees} °F, ${humidity} %${unit && depression ? ", with depression" : ""}`;
  const inChambers = all(text, `(${day})(?:, \\d{4})? (${time}(?: next day)?) ${figures}`).map(
    ([, visitDay, at, ...read]) => line(visitDay, at, "", ...read),
  );
  let visitDay;
  const row = `(${day}), \\d{4} · Visit of|(${time}) (?:Outside|Unaffected area|Dehumidifier outlet(?: (DH-\\d) · \\w+)?) ${figures}`;
  const others = all(text, row).flatMap(([, heading, ...read]) =>
    heading ? ((visitDay = heading), []) : line(visitDay, ...read),
  );
  return [...inChambers, ...others];
}

function readEquipment(text) {
  const when = `(${day})(?:, \\d{4})?, (${time})`;
  return between(text, "Type and size", "Equipment days are")
    .split(/(?=(?:AM|DH)-\d)/)
    .slice(1)
    .map((rows) => {
      const places = all(rows, `(\\w+) ${when} (?:${when}|Still running)`).map(
        ([, chamber, inDate, inTime, outDate, outTime]) =>
          `${chamber} ${inDate} ${inTime} ${outDate ? `${outDate} ${outTime}` : "running"}`,
      );
      const [, hours, days] = all(rows, "(\\d+\\.\\d) (\\d+)(?![\\d.:])").at(-1) ?? [];
      return `${rows.slice(0, 4)}: ${places.join("; ")}; ${hours} h, ${days} days`;
    });
}

export function readReport({ pages, text }, pointNames) {
  const figure = (label) => new RegExp(`(\\d+) ${label}`).exec(pages[0].text.split("dried to goal")[0])?.[1] ?? 0;
  const [, dry, total, removed = 0] = /(\d+) of (\d+) points dried to goal(?:; (\d+))?/.exec(text);
  const visit = `(${date}) (${time})(?: to (${time}))? (\\w+ Sample) (\\d+) (\\d+)`;
  return {
    summary: [
      `${dry} of ${total} dry`,
      `${removed} removed`,
      `${figure("Visit day")} visit days`,
      `${figure("Moisture reading")} readings`,
      `${figure("Equipment day")} equipment days`,
      `${all(text, `${time} Correction`).length} corrections`,
    ],
    visits: all(text, visit).map(
      ([, on, start, end = start, by, readings, air]) => `${on} ${start} to ${end} by ${by}: ${readings} and ${air}`,
    ),
    ...readGrid(
      pages.flatMap(({ runs }) => runs),
      pointNames,
    ),
    air: readAir(text),
    equipment: readEquipment(text),
    // A remark that is printed anywhere else, such as in a correction, is listed without its time.
    notes: all(text, `(?:(${date} ${time}) Note \\w+ Sample )?(Remark \\d+)`).map(([, at, said]) => `${at}: ${said}`),
  };
}

// What the technicians did, and what a true report says of it. It shares no code with the app.
const [minute, day] = [60_000, 86_400_000];

export const newSite = (timeZone) => ({ timeZone, points: [], visits: [], units: [], notes: [], corrections: 0 });

export const onSite = ({ stays }) => stays.find(({ out }) => out === undefined);
const inOrder = (items) => items.toSorted((left, right) => left.at - right.at);

function calendarOf({ timeZone }) {
  const format = (options) => (time) =>
    new Intl.DateTimeFormat("en-US", { timeZone, ...options }).format(time).replace(/\s/g, " ");
  const [date, clock] = [format({ dateStyle: "medium" }), format({ timeStyle: "short" })];
  return { date, clock, day: format({ month: "short", day: "numeric" }), when: (at) => `${date(at)} ${clock(at)}` };
}

function stateOf({ visits }, point) {
  if (point.removedAt) return { state: "Removed", since: point.removedAt };
  const readings = inOrder(visits.flatMap(({ readings }) => readings.filter((each) => each.point === point)));
  let since;
  for (const { value, at } of readings) since = value <= point.goal ? (since ?? at) : undefined;
  return { state: since ? "Dry" : readings.length > 0 ? "Wet" : "Not read", since };
}

function billOf({ stays }, now) {
  const stops = stays.flatMap(({ stops, out }) =>
    stops.map((stop, index) => ({ ...stop, until: stops[index + 1]?.at ?? out })),
  );
  const minutes = stops.reduce(
    (sum, { at, until = now }) => sum + Math.floor(until / minute) - Math.floor(at / minute),
    0,
  );
  return { stops, hours: Math.ceil(minutes / 6) / 10, days: Math.ceil((minutes * minute) / day) };
}

/** Each list holds one line for each thing that a reader should find, in no order. */
export function expectedReport(site, now) {
  const { date, clock, day, when } = calendarOf(site);
  const visits = site.visits.filter(({ readings, air }) => readings.length + air.length > 0);
  const states = site.points.map((point) => ({ point, ...stateOf(site, point) }));
  const bills = site.units.map((unit) => ({ unit, ...billOf(unit, now) })).filter(({ stops }) => stops.length > 0);
  const count = (wanted) => states.filter(({ state }) => state === wanted).length;

  return {
    summary: [
      `${count("Dry")} of ${states.length} dry`,
      `${count("Removed")} removed`,
      `${new Set(visits.map(({ at }) => date(at))).size} visit days`,
      `${visits.flatMap(({ readings }) => readings).length} readings`,
      `${bills.reduce((sum, { days }) => sum + days, 0)} equipment days`,
      `${site.corrections} corrections`,
    ],
    visits: visits.map(({ at, doneAt = at, by, readings, air }) => {
      const end = Math.max(doneAt, ...[...readings, ...air].map(({ at }) => at));
      return `${when(at)} to ${clock(end)} by ${by}: ${readings.length} and ${air.length}`;
    }),
    grid: visits.flatMap((visit) =>
      visit.readings.map(
        ({ point, value, at }) => `${point.name}, ${day(visit.at)} ${clock(visit.at)}: ${value} at ${clock(at)}`,
      ),
    ),
    states: states.map(({ point, state, since }) => `${point.name}: ${state}${since ? ` ${day(since)}` : ""}`),
    air: visits.flatMap((visit) =>
      visit.air.map(({ at, place, chamber, unit, degrees, humidity }) => {
        const hasIntake = unit && visit.air.some((other) => other.place === "chamber" && other.chamber === chamber);
        const figures = `${degrees} °F, ${humidity} %${hasIntake ? ", with depression" : ""}`;
        const time = clock(at) + (place === "chamber" && date(at) !== date(visit.at) ? " next day" : "");
        return `${day(visit.at)}, ${time}, ${unit ?? ""}: ${figures}`;
      }),
    ),
    equipment: bills.map(({ unit, stops, hours, days }) => {
      const time = (at) => (at ? `${day(at)} ${clock(at)}` : "running");
      const places = stops.map(({ chamber, at, until }) => `${chamber} ${time(at)} ${time(until)}`);
      return `${unit.label}: ${places.join("; ")}; ${hours.toFixed(1)} h, ${days} days`;
    }),
    notes: site.notes.filter(({ isInternal }) => !isInternal).map(({ at, text }) => `${when(at)}: ${text}`),
  };
}

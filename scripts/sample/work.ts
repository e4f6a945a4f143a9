// The work that the sample job's crew logged. The codes are made up.
import { listedItems, copyOfItem } from "@restoration/core/work/workItems";
import { shownUnit } from "@restoration/core/work/workUnits";

/** An item, its code, the quantity in feet or hours, the day and hour, the chamber, and the stages of its photos. */
const entries = [
  ["Extract water", "EXT-1", 150, [0, 15, 25], "Kitchen", ["arrival", "cause", "damage"]],
  ["Extract water", "EXT-1", 120, [0, 16, 10], "Basement", ["arrival", "damage"]],
  ["Set up and monitor equipment", "LAB-1", 1.5, [0, 18, 15], null, [], { afterHours: true }],
  ["Remove baseboard", "TRM-1", 20, [1, 11], "Basement", ["damage", "tear_out"]],
  ["Remove drywall", "DRY-2", 40, [1, 11, 15], "Basement", ["damage", "tear_out"], { note: "Cut at 2 ft." }],
  ["Apply antimicrobial", "AMI-1", 40, [1, 11, 45], "Basement", ["tear_out"]],
  ["Set up and monitor equipment", "LAB-1", 1, [2, 10, 45], null, []],
  ["Set up and monitor equipment", "LAB-1", 1.25, [3, 10, 15], null, []],
];

/** Call it once the job has its rooms, points and photos. */
export function addWork({ jobId, changes, add, at }) {
  const find = (entity, fits) => changes.filter((change) => change.entity === entity && fits(change.fields));
  for (const [name, code, shown, time, place, stages, more] of entries) {
    const item = listedItems([]).find((each) => each.name === name);
    const chamberId = find("chamber", (chamber) => chamber.name === place)[0]?.id ?? null;
    const isHere = (fields) => fields.chamberId === chamberId;
    const [removed] = item.category === "tear_out" ? find("readingPoint", (point) => point.retiredAt) : [];
    add("work", {
      ...copyOfItem(item),
      jobId,
      code,
      quantity: shown * shownUnit(item.unit, "ft").stored,
      performedAt: at(...time),
      chamberId,
      roomId: removed?.fields.roomId ?? find("room", isHere)[0]?.id ?? null,
      pointId: removed?.id ?? null,
      photoIds: find("photo", (photo) => isHere(photo) && stages.includes(photo.stage)).map(({ id }) => id),
      ...more,
    });
  }
}

// The order in which photos are shown: by chamber, as in the report, and newest first within each.
import { groupBy } from "@restoration/core/drying/groupBy";
import type { Chamber } from "@restoration/core/records/chamber";
import type { JobLog } from "@restoration/core/records/jobLog";

export const noChamber = "No chamber";

export function photoGroups({ chambers, photos }: Pick<JobLog, "chambers" | "photos">) {
  const byChamber = groupBy([...photos].reverse(), (photo) => photo.chamberId);
  return [{ id: null, name: noChamber }, ...chambers].flatMap(({ id, name }) => {
    const inChamber = byChamber.get(id);
    return inChamber ? [{ id, name, photos: inChamber }] : [];
  });
}

export const chamberOptions = (chambers: readonly Chamber[]) => [
  { value: null, label: noChamber },
  ...chambers.map(({ id, name }) => ({ value: id, label: name })),
];

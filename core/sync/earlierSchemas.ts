// What the server of each earlier release could store. Never edit an entry. Before the first change to the records
// after a release, add that release's `currentSchema()`.

/** By kind, the fields that a device may write, each with its coded values or null. */
export type Schema = Record<string, Record<string, readonly unknown[] | null> | undefined>;

const uncoded = (...fields: string[]) => Object.fromEntries(fields.map((field) => [field, null]));

const version1: Schema = {
  company: {
    ...uncoded("name", "phone", "email", "address"),
    tempUnit: ["C", "F"],
    lengthUnit: ["m", "ft"],
    moistureScale: ["WME", "REF"],
  },
  member: {},
  job: {
    ...uncoded("clientName", "clientContact", "address", "lat", "lng", "lossDate", "notes", "timeZone"),
    ...uncoded("insurer", "claimNumber", "policyNumber", "adjuster", "cause"),
    category: [1, 2, 3],
    waterClass: [1, 2, 3, 4],
    status: ["open", "drying", "completed", "archived"],
  },
  chamber: uncoded("jobId", "name", "areaSqm"),
  photo: uncoded("jobId", "chamberId", "caption", "takenAt", "width", "height", "sha256", "inReport"),
  equipment: {
    ...uncoded("chamberId", "label", "placedAt", "removedAt", "unitId"),
    type: ["dehumidifier", "air_mover", "air_scrubber", "heater", "other"],
  },
  readingPoint: {
    ...uncoded("chamberId", "name", "material", "dryGoal", "dryStandard", "retiredAt"),
    scale: ["WME", "REF"],
  },
  reading: uncoded("pointId", "value", "tempC", "rhPct", "takenAt"),
  airReading: {
    ...uncoded("jobId", "chamberId", "tempC", "rhPct", "takenAt"),
    place: ["chamber", "unaffected", "outside", "outlet"],
  },
  activity: {
    ...uncoded("jobId", "text", "at"),
    kind: ["created", "photo", "reading", "equipment", "note", "report", "unlock"],
    mark: ["correction", "replacedNotes"],
  },
  report: {},
};

/** From version 1 on. */
export const earlierSchemas: readonly Schema[] = [version1];

// The reason that the sample job's crew gave on site.
export function addReasons({ jobId, changes, add, at }) {
  const slab = changes.find(({ entity, fields }) => entity === "readingPoint" && fields.material === "Concrete");
  add("reason", {
    jobId,
    facts: [`noDryStandard ${slab.id}`],
    about: `No dry standard: ${slab.fields.name}`,
    text: "The rest of the slab is painted, so there was no bare, dry concrete to compare with.",
    givenAt: at(0, 16, 20),
  });
}

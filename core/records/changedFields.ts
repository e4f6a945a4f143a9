/** The wanted fields that differ from what is held. Only these are sent, so that a colleague's other changes stand. */
export const changedFields = <Fields extends object>(held: NoInfer<Partial<Fields>>, wanted: Partial<Fields>) =>
  Object.fromEntries(
    Object.entries(wanted).filter(([name, value]) => value !== undefined && !isSame(value, held[name as keyof Fields])),
  ) as Partial<Fields>;

// Records are JSON, and a list or an object in one is always written whole.
export const isSame = (left: unknown, right: unknown) =>
  left === right || (typeof left === "object" && JSON.stringify(left) === JSON.stringify(right));

export const isEmpty = (fields: object) => Object.keys(fields).length === 0;

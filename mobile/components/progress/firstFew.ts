const namesShown = 3;

/** "North wall, Subfloor, Toe kick and 2 more". */
export function firstFew(names: string[]) {
  const more = names.length - namesShown;
  return names.slice(0, namesShown).join(", ") + (more > 0 ? ` and ${more} more` : "");
}

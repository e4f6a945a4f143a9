const namesShown = 3;

/** "North wall, Subfloor, Toe kick and 2 more". Names with commas of their own are parted by semicolons. */
export function firstFew(names: string[]) {
  const more = names.length - namesShown;
  const shown = names.slice(0, namesShown);
  return shown.join(shown.some((name) => name.includes(",")) ? "; " : ", ") + (more > 0 ? ` and ${more} more` : "");
}

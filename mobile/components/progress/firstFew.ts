const namesShown = 3;

/** "Mon, Jan 4; Tue, Jan 5; Wed, Jan 6 and 2 more". */
export function firstFew(names: string[]) {
  const more = names.length - namesShown;
  return names.slice(0, namesShown).join("; ") + (more > 0 ? ` and ${more} more` : "");
}

/** How the phone opens its database. Every commit is flushed, so a saved reading survives a flat battery. */
export const diskPragmas = [
  "pragma journal_mode = wal",
  "pragma synchronous = full",
  "pragma busy_timeout = 10000",
  "pragma cache_size = -4000",
  // Or each statement of a page writes a journal of its own to a temporary file.
  "pragma temp_store = memory",
];

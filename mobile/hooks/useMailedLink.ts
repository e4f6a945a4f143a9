import { parseMailedLink, type MailedLink } from "@restoration/core/protocol/mailedLink";
import { useEffect, useState } from "react";
import { watchLinks } from "@/platform/links";

/** The link from our mail that the app was last opened with, until it is dismissed. */
export function useMailedLink() {
  const [link, setLink] = useState<MailedLink | null>(null);
  useEffect(() => watchLinks((address) => setLink((shown) => parseMailedLink(address) ?? shown)), []);
  return { link, dismiss: () => setLink(null) };
}

// Cuts a report into documents small enough for every print engine. Each one starts a new page.
import { flatten, sourceOf, type Content } from "./markup";

/** Android's WebView takes the HTML as a data URL, which it encodes again and refuses above 20 MiB. */
const mostPartBytes = 8_000_000;

/** At least its size in UTF-8. */
const bytesOf = (text: string) => text.length + 2 * (text.match(/[\u0080-\uffff]/g)?.length ?? 0);

/** A cut may fall between any two items of a list, however deep, and never inside one `markup`. */
export function* cutIntoParts(sections: Content, documentOf: (body: string) => string) {
  const room = mostPartBytes - bytesOf(documentOf(""));
  let body = "";
  let bytes = 0;
  for (const block of flatten(sections)) {
    const source = sourceOf(block);
    const added = bytesOf(source);
    if (bytes > 0 && bytes + added > room) {
      yield documentOf(body);
      body = "";
      bytes = 0;
    }
    body += source;
    bytes += added;
  }
  yield documentOf(body);
}

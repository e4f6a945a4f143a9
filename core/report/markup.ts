// HTML that is escaped by construction: whatever is put into a `markup` template is text, unless it is markup too.
const entities: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

/** Holds its contents as they were given, so that pictures are copied only into the part that is being printed. */
class Markup {
  constructor(
    readonly template: readonly string[],
    readonly contents: readonly Content[] = [],
  ) {}
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

export function sourceOf(content: Content): string {
  if (content instanceof Markup) {
    return content.template
      .map((part, index) => part.replace(/\n\s*/g, " ") + sourceOf(content.contents[index]))
      .join("");
  }
  if (content === false || content === null || content === undefined) return "";
  if (typeof content === "object") return content.map(sourceOf).join("");
  return String(content).replace(/[&<>"']/g, (character) => entities[character] ?? character);
}

/** Attribute values must be quoted. */
export const markup = (template: TemplateStringsArray, ...contents: Content[]) => new Markup(template, contents);

/** The items of lists within lists, in order, without the empty ones. */
export const flatten = (content: Content): Content[] =>
  Array.isArray(content) ? content.flatMap(flatten) : content || content === 0 ? [content] : [];

/** What a user typed, isolated so that right-to-left text cannot reorder the figures beside it. */
export const typed = (text: string) => text && markup`<bdi>${text}</bdi>`;

/** Tells when the report was made, as a running unit's hours do. Its moving on does not put a report out of date. */
export const asOfPrinting = (content: Content) => markup`<!--as of-->${content}<!--/as of-->`;

/** Names a piece of the summary, for the list of what has changed. */
export const summaryPart = (title: string, content: Content) =>
  content && markup`<!--part ${title}-->${content}<!--/part-->`;

/** The words that a piece of this module's HTML shows. */
export const textOf = (source: string) =>
  Object.entries(entities).reduceRight(
    (text, [character, entity]) => text.replaceAll(entity, character),
    source.replace(/<[^>]*>/g, ""),
  );

/** Any text as a CSS string. Every character is escaped, so none can end the string or its style element. */
export const cssString = (text: string) =>
  new Markup([`"${Array.from(text, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join("")}"`]);

/** The parts that are present, with a dot between them. */
export const dotted = (...parts: Content[]): Content =>
  parts.filter((part) => sourceOf(part) !== "").map((part, index) => [index > 0 && " · ", part]);

// What a report would print, as hashes. It is read off the HTML, so a new section is covered with no word here.
import { groupBy } from "../drying/groupBy";
import { outlineSchema, type Outline } from "../records/edition";
import { flatten, sourceOf, textOf, type Content } from "./markup";
import { renderReport } from "./renderReport";
import type { ReportData } from "./reportData";
import { keyFigures } from "./summaryPage";

/** The rest of the summary, which follows from the other parts. */
export const summaryTotals = "Summary totals";

const mostTitleCharacters = 300;
const hashLength = 16;

/** Engines differ in which space they put before "AM". */
const lasting = (content: Content) =>
  sourceOf(content)
    .replace(/<!--as of-->.*?<!--\/as of-->/gs, "")
    .replace(/\s+/g, " ");

type Part = { title: string; source: string };

function summaryParts(summary: Content) {
  const parts: Part[] = [];
  const take = (_: string, title: string, source: string) => (parts.push({ title, source }), "");
  const rest = lasting(summary)
    .replace(/<!--part (.*?)-->(.*?)<!--\/part-->/g, take)
    .replace(/<div><dt>(.*?)<\/dt>(.*?)<\/dd><\/div>/g, take);
  return [...parts, { title: summaryTotals, source: rest }];
}

/** A block with no heading of its own continues the one before. */
function sectionParts(section: Content) {
  let title: string | undefined;
  return flatten(section).map((block): Part => {
    const source = lasting(block);
    title = /<h2\b[^>]*>(.*?)<\/h2>/.exec(source)?.[1] ?? title ?? /<h3\b[^>]*>(.*?)<\/h3>/.exec(source)?.[1];
    return { title: title ?? "Other details", source };
  });
}

/** `logo` is whatever names the logo. Every photo counts as present, by its id, since its bytes never change. */
export async function outlineOf(job: Omit<ReportData, "pictures">, hash: (text: string) => Promise<string>) {
  const data = { ...job, pictures: new Map(job.log.photos.map(({ id }) => [id, id])) };
  const { paper, sections } = renderReport(data);
  const [summary, ...others] = sections;
  const parts = [
    ...summaryParts(summary),
    ...others.flatMap(sectionParts),
    { title: "Paper size", source: String(paper.width) },
  ];
  const byTitle = groupBy(parts, ({ title }) => textOf(title).slice(0, mostTitleCharacters));
  const hashed = [...byTitle].map(async ([title, same]) => ({
    title,
    hash: (await hash(same.map(({ source }) => source).join(""))).slice(0, hashLength),
  }));
  const figures = keyFigures(data).map(({ label, value }) => ({ label, value }));
  // Cleaned as it will be when stored, so that the two compare.
  return outlineSchema.parse({ figures, parts: await Promise.all(hashed) });
}

export const printsTheSame = (before: Outline, now: Outline) =>
  before.parts.length === now.parts.length &&
  before.parts.every(({ title, hash }, index) => now.parts[index]?.title === title && now.parts[index].hash === hash);

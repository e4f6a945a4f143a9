// The pieces of layout that the report's sections share.
import { flatten, markup, type Content } from "./markup";

export const notRecorded = markup`<span class="quiet">Not recorded</span>`;
export const noFigure = markup`<span class="quiet">–</span>`;

export const chunks = <Item>(items: readonly Item[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

export const sectionHeading = (title: Content, aside?: Content) =>
  markup`<div class="heading"><h2>${title}</h2><p>${aside}</p></div>`;

/** For a section that may hold many pictures. Unlike one `<section>`, it can be cut into parts between its blocks. */
export const longSection = (className: string, blocks: Content) =>
  flatten(blocks).map((block, index) => markup`<div class="${className} ${index === 0 && "opening"}">${block}</div>`);

/** A second, smaller line in a cell or a caption. */
export const subline = (content: Content) => content && markup`<small>${content}</small>`;

/** Items that a line never ends inside, unless one is longer than the line. */
export const unbroken = (items: readonly Content[]) =>
  items.map((item) => markup`<span class="unbroken">${item}</span> `);

/** Labelled facts. Those with no value are left out. */
export const facts = (entries: [label: string, value: Content][]) =>
  markup`<dl>${entries.map(([label, value]) => value && markup`<div><dt>${label}</dt><dd>${value}</dd></div>`)}</dl>`;

/** Rows of equal cells, never split by a page break. The heading stays with the first row. */
export const gallery = (cells: readonly Content[], columns: number, heading: Content) =>
  chunks(cells, columns).map(
    (row, index) =>
      markup`<div class="whole">${index === 0 && heading}<div class="gallery of-${columns}">${row}</div></div>`,
  );

export interface Column {
  head: Content;
  /** A percentage. Columns without one share the rest. */
  width?: number;
  align?: "right" | "center";
}

interface RowGroup {
  /** Runs across the table, above the rows. */
  title?: Content;
  rows: Content[][];
  total?: boolean;
}

/** WebKit does not repeat a table's head on a new page, so there it is printed again after this many rows. */
const rowsPerWebkitHead = 18;
/** A longer group may be split by a page break; its title is not left behind alone. */
const mostRowsKeptWhole = 4;

export function table(columns: readonly Column[], groups: readonly RowGroup[]) {
  const heads = columns.map(({ head, align }) => markup`<th class="${align}">${head}</th>`);
  // A short row's first cell runs across the columns that it lacks.
  function row(cells: Content[]) {
    const lacking = columns.length - cells.length;
    const cellOf = (cell: Content, index: number) =>
      index === 0 && lacking > 0
        ? markup`<td colspan="${lacking + 1}">${cell}</td>`
        : markup`<td class="${columns[index + lacking]?.align}">${cell}</td>`;
    return markup`<tr>${cells.map(cellOf)}</tr>`;
  }

  let rowCount = 0;
  const bodies = groups.map(({ title, rows, total }) => {
    const lines = rows.map((cells) => [
      rowCount++ > 0 && rowCount % rowsPerWebkitHead === 1 && markup`<tr class="head-again">${heads}</tr>`,
      row(cells),
    ]);
    return markup`<tbody class="${total && "total"} ${rows.length <= mostRowsKeptWhole && "whole"}">
      ${title && markup`<tr class="group"><th colspan="${columns.length}">${title}</th></tr>`}${lines}</tbody>`;
  });
  return markup`<table>
    <colgroup>${columns.map(({ width }) => markup`<col style="${width && `width: ${width}%`}">`)}</colgroup>
    <thead><tr>${heads}</tr></thead>${bodies}</table>`;
}

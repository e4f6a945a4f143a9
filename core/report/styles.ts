// The report's look. Sizes are in points, and nothing is told by colour alone.
import { pad } from "../signing/strokes";
import { cssString, markup } from "./markup";
import { footerStrip, pageMargins, printDialogClass, type Paper } from "./paper";

const { top, right, bottom, left } = pageMargins;

/** Wide enough that three rows of 4:3 photos fit on a Letter page under a heading. */
const photoGap = 30;

/** Only Safari's engine on iOS knows this property. */
const onIos = markup`(-webkit-touch-callout: none)`;

const type = markup`
  :root { --navy: #0a2e3c; --teal: #0b6e7a; --rust: #b93c0b; --quiet: #5b6066; --rule: #d3d8de; --tint: #f1f4f7; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 9pt/1.35 "Helvetica Neue", Roboto, "Noto Sans", Arial, sans-serif; color: #1a1d21;
    font-variant-numeric: tabular-nums; font-variant-ligatures: no-common-ligatures; overflow-wrap: anywhere; }
  h1 { font-size: 22pt; line-height: 1.15; color: var(--navy); }
  h1.long { font-size: 15pt; }
  h2 { font-size: 14pt; line-height: 1.2; color: var(--navy); }
  h3 { margin: 14pt 0 5pt; font-size: 9.5pt; color: var(--navy); break-after: avoid; }
  h3 .quiet { margin-left: 6pt; font-size: 7.5pt; }
  small { display: block; font-size: 7.5pt; font-weight: 400; color: var(--quiet); }
  .quiet { font-weight: 400; color: var(--quiet); }
  .unbroken { display: inline-block; }
  .typed { white-space: pre-wrap; }
  .notes, td > .typed { unicode-bidi: plaintext; }
  .dry { font-weight: 700; color: var(--teal); }
  .wet { color: var(--rust); }
  .whole, tr { break-inside: avoid; }
  section, .opening { margin-top: 24pt; }
  .heading { display: flex; align-items: baseline; justify-content: space-between; padding-bottom: 5pt;
    border-bottom: 1.5pt solid var(--navy); break-inside: avoid; break-after: avoid; }
  .heading p { flex: none; margin-left: 16pt; color: var(--quiet); }
  .key { margin-top: 6pt; font-size: 7.5pt; color: var(--quiet); break-before: avoid; break-inside: avoid; }
  .gallery { display: flex; }
  .gallery > * + * { margin-left: 18pt; }
  .of-1 > * { width: 100%; }
  .of-2 > * { width: calc((100% - 18pt) / 2); }
  .of-3 > * { width: calc((100% - 36pt) / 3); }`;

const summary = markup`
  header { display: flex; align-items: center; padding-bottom: 8pt; border-bottom: 3pt solid var(--navy); }
  header img { flex: none; max-width: 130pt; max-height: 44pt; margin-right: 12pt; }
  .company { flex: 1; font-size: 14pt; font-weight: 700; line-height: 1.2; color: var(--navy); }
  .contact { max-width: 42%; margin-left: 16pt; font-size: 8pt; text-align: right; color: var(--quiet); }
  .kind { margin: 14pt 0 3pt; font-size: 10.5pt; font-weight: 700; color: var(--teal); }
  .site { margin-top: 3pt; font-size: 11.5pt; }
  .figures { display: flex; margin: 12pt 0 4pt; padding: 8pt 0; background: var(--tint); break-inside: avoid; }
  .figures p { flex: auto; padding: 0 12pt; font-size: 8pt; color: var(--quiet); }
  .figures p + p { border-left: 0.75pt solid var(--rule); }
  .figures b { display: block; font-size: 17pt; line-height: 1.2; color: var(--navy); }
  .outcome { margin-top: 8pt; font-size: 10.5pt; font-weight: 700; color: var(--navy); }
  .summary h3, .about h3 { margin-bottom: 0; padding-bottom: 4pt; border-bottom: 0.75pt solid var(--navy); }
  .summary h3, .summary table { margin-top: 11pt; }
  .summary { font-size: 8.5pt; }
  .summary td { padding-top: 2.5pt; padding-bottom: 2.5pt; }
  .summary thead th { padding-top: 0; line-height: 12.8pt; }
  .summary thead th:first-child, .summary thead th:nth-last-child(4) { font-size: 9.5pt; }
  dl > div { display: flex; padding: 2.5pt 0; border-bottom: 0.5pt solid var(--rule); }
  dt { flex: none; width: 72pt; color: var(--quiet); }
  .summary > dl { margin-top: 6pt; }
  .summary .unbroken { margin-right: 12pt; }
  dd { flex: 1; }
  dd > bdi { white-space: pre-wrap; }
  .notes { padding-top: 6pt; line-height: 1.45; }
  .about { margin-top: 18pt; font-size: 7.5pt; break-before: avoid; }
  .about dl > div { padding: 3pt 0 0; border: 0; }`;

const tables = markup`
  table { width: 100%; table-layout: fixed; border-spacing: 0; font-size: 8.5pt; }
  h3 + table thead th { padding-top: 0; }
  table + table { margin-top: 12pt; }
  th, td { padding: 3pt 6pt 3pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid var(--rule); }
  thead th, .head-again th { padding: 6pt 6pt 4pt 0; font-size: 8pt; vertical-align: bottom; color: var(--navy);
    border-bottom: 0.75pt solid var(--navy); }
  tr > .right { padding-right: 0; text-align: right; }
  tr > .center { padding-right: 0; text-align: center; }
  .group, tbody > tr:nth-child(-n + 2):not(:last-child) { break-after: avoid; }
  .group th, .total td { font-weight: 700; color: var(--navy); background: var(--tint); }
  .total { break-before: avoid; }
  .head-again { display: none; }
  @supports ${onIos} { .head-again { display: table-row; } }
  .first { padding: 0 2.5pt; border: 0.75pt solid var(--teal); border-radius: 2pt; background: #e3f3f5; }
  .time { margin-top: 1.5pt; font-size: 6.5pt; line-height: 1.2; }
  td > p + p { margin-top: 3pt; }`;

const pictures = markup`
  .of-3 figure { display: flex; flex-direction: column; justify-content: space-between; padding: 3pt 0 5pt; font-size: 8.5pt; }
  svg { display: block; width: 100%; margin-top: 2pt; overflow: visible; fill: none; }
  svg text { font-size: 6.5px; fill: var(--quiet); }
  .level { stroke: var(--rule); stroke-width: 0.4; }
  .axis { stroke: var(--quiet); stroke-width: 0.5; }
  .dry-zone { fill: #e3f3f5; }
  .goal { stroke: var(--teal); stroke-width: 0.9; stroke-dasharray: 3 2; }
  polyline { stroke: var(--navy); stroke-width: 1.1; stroke-linejoin: round; }
  circle { stroke: var(--navy); stroke-width: 0.8; }
  .above-goal { fill: #fff; }
  .at-goal { fill: var(--navy); }
  .photos .of-2 > * { width: calc((100% - ${photoGap}pt) / 2); }
  .photos .of-2 > * + * { margin-left: ${photoGap}pt; }
  .photos h3 { margin: 12pt 0 0; }
  .photos figure { padding-top: 8pt; font-size: 8.5pt; }
  .photos figcaption { padding-top: 3pt; }
  .frame { display: flex; align-items: center; justify-content: center; background: var(--tint); }
  .photos .of-1 .frame { height: 270pt; }
  .frame.wide { align-items: flex-end; justify-content: flex-start; background: none; }
  .frame img { max-width: 100%; max-height: 100%; }
  .frame p { padding: 24pt; text-align: center; color: var(--quiet); }`;

const forms = ({ height }: Paper) => markup`
  .form { break-before: page; }
  .form > .gallery, .form > small { margin-top: 9pt; }
  .form .findings { margin: 12pt 0 4pt; padding: 8pt 10pt; font-size: 10pt; font-weight: 700; background: var(--tint); }
  .form td, .form dl > div { padding-top: 2pt; padding-bottom: 2pt; }
  .form table + table { margin-top: 4pt; }
  .form .wording { margin-top: 14pt; font-size: 10pt; line-height: 1.45; unicode-bidi: plaintext; }
  .form .overtaken { margin-top: 6pt; padding: 3pt 6pt; font-weight: 700; border: 1pt solid var(--rust); }
  .form .frame { height: ${height - top - bottom - 110}pt; margin-top: 6pt; background: none; }
  .form .frame img { width: 100%; height: 100%; object-fit: contain; }
  .signatures { break-before: avoid; }
  .signatures svg { width: 130pt; height: 78pt; overflow: hidden; }
  .signatures path { stroke: #000; stroke-width: ${pad.lineWidth}; stroke-linecap: round; stroke-linejoin: round; }
  .signatures p { padding-top: 3pt; border-top: 0.75pt solid var(--navy); }`;

const maps = markup`
  .maps figcaption { font-size: 8.5pt; font-weight: 700; }
  .map { position: relative; }
  .map img, .map p { display: block; width: 100%; height: 100%; }
  .map p { padding: 12pt; font-size: 7.5pt; color: var(--quiet); background: var(--tint); }
  .map svg { position: absolute; top: 0; left: 0; height: 100%; margin: 0; }
  .map rect { fill: var(--tint); stroke: var(--navy); stroke-width: 1.5; }
  .map text { font-weight: 700; text-anchor: middle; fill: #000; }
  .map .spot { fill: #000; stroke: #fff; stroke-width: 0.5; }
  .lead { stroke: #000; stroke-width: 0.6; }
  .lead-edge { stroke: #fff; stroke-width: 1.6; }
  [class^="pin-"] path { fill: #fff; stroke: #000; stroke-width: 0.12; }
  .pin-wet path { fill: var(--rust); stroke: #fff; }
  .pin-dry path { stroke: var(--teal); stroke-width: 0.18; }
  .pin-removed path { fill: var(--rule); }
  .pin-equipment path { fill: var(--navy); stroke: #fff; }
  .pin-wet text, .pin-equipment text { fill: #fff; }
  .map-key { margin-right: 10pt; }
  .map-key svg { display: inline; width: 11pt; height: 11pt; margin: 0 2pt 0 0; vertical-align: -2.5pt; }`;

/** iOS is given its margins by the printer, and shrinks a body of a set width to fit, so it prints at this scale too. */
const sheet = ({ width, height }: Paper, footer: string) => markup`
  @page { size: ${width}pt ${height}pt; }
  @supports not ${onIos} { @page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; } }
  @supports ${onIos} { body { width: ${width - left - right}pt; } }
  .frame { height: ${((width - left - right - photoGap) / 2) * (3 / 4)}pt; }
  .footer-sheet { height: ${footerStrip.height}pt; padding: 3.5pt ${footerStrip.pageNumberWidth}pt 0 0;
    border-top: 0.5pt solid var(--rule); font-size: 7.5pt; line-height: 10.5pt; color: var(--quiet); break-after: page; }
  .footer-sheet p { display: flex; white-space: pre; }
  .footer-sheet bdi { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
  .footer-sheet .job { flex: none; max-width: 60%; font-weight: 700; color: var(--navy); }
  .${printDialogClass} .footer-sheet { display: none; }
  .${printDialogClass} body { page: footed; }
  @page footed {
    @bottom-left { content: ${cssString(footer)}; width: 85%; font: 7.5pt sans-serif; }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 7.5pt sans-serif; } }`;

export const reportStyles = (paper: Paper, footer: string) => [
  type,
  summary,
  tables,
  pictures,
  maps,
  forms(paper),
  sheet(paper, footer),
];

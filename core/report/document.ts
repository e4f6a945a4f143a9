// The page around whatever is printed.
import { markup, sourceOf } from "./markup";
import type { Paper } from "./paper";
import { reportStyles } from "./styles";

/** Gives a function from a body to a whole document. `dialogFooter` is for a browser's print dialog. */
export function documentFor(title: string, paper: Paper, dialogFooter: string) {
  const head = sourceOf(markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <meta name="viewport" content="width=device-width"><meta name="format-detection" content="telephone=no">
    <title>${title}</title><style>${reportStyles(paper, dialogFooter)}</style></head>`);
  return (body: string) => `${head}<body>${body}</body></html>`;
}

// In the browser, PDF.js is downloaded only when a report is first shown.
import { useEffect, useEffectEvent, useState } from "react";
import type { default as PdfPages, PdfPagesProps } from "./PdfPages";

export function PdfView(props: PdfPagesProps) {
  const [pages, setPages] = useState<{ default: typeof PdfPages }>();
  const fail = useEffectEvent(() => props.onFailed());
  useEffect(() => {
    import("./PdfPages").then(setPages, () => fail());
  }, []);
  return pages && <pages.default {...props} />;
}

"use dom";
// Draws a PDF's pages with PDF.js, because Android's WebView and phones' browsers cannot show a PDF.
// On a phone Expo runs this file in a WebView, so its props are plain values and async functions.
import type { DOMProps } from "expo/dom";
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type CSSProperties } from "react";
import { getDocument } from "unpdf/pdfjs";
import { colors, shadows, space } from "@/constants/theme";

type PdfDocument = Awaited<ReturnType<typeof getDocument>["promise"]>;

export interface PdfPagesProps {
  /** The PDF as base64. It is asked for once. */
  read(): Promise<string>;
  onOpened(pageCount: number): Promise<void>;
  onFailed(): Promise<void>;
  /** Shows only the first page, from edge to edge. */
  cover?: boolean;
  /** A page's width as a multiple of the view's. */
  zoom?: number;
  dom?: DOMProps;
}

// PDF.js needs this for fonts, and iOS has it only from 17.4.
if (!("transferToFixedLength" in ArrayBuffer.prototype)) {
  Object.assign(ArrayBuffer.prototype, {
    transferToFixedLength(this: ArrayBuffer, length: number) {
      return this.slice(0, length);
    },
  });
}

function fromBase64(base64: string) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

export default function PdfPages({ read, onOpened, onFailed, cover, zoom = 1 }: PdfPagesProps) {
  const [opened, setOpened] = useState<{ pdf: PdfDocument; aspectRatio: number }>();
  const [scroller, setScroller] = useState<HTMLElement | null>(null);

  const open = useEffectEvent(async (closed: AbortSignal) => {
    const data = fromBase64(await read());
    if (closed.aborted) return undefined;
    const loading = getDocument({ data, useSystemFonts: true, stopAtErrors: true });
    closed.addEventListener("abort", () => void loading.destroy());
    const pdf = await loading.promise;
    const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
    await onOpened(pdf.numPages);
    return { pdf, aspectRatio: width / height };
  });
  const fail = useEffectEvent(() => onFailed());
  useEffect(() => {
    const closing = new AbortController();
    open(closing.signal).then(setOpened, () => (closing.signal.aborted ? undefined : fail()));
    return () => closing.abort();
  }, []);

  // Zooming keeps the reader on the same page.
  const place = useRef(0);
  useLayoutEffect(() => {
    scroller?.scrollTo({ top: place.current * scroller.scrollHeight });
  }, [scroller, zoom]);

  const pageCount = cover ? 1 : (opened?.pdf.numPages ?? 0);
  return (
    <div
      ref={setScroller}
      onScroll={({ currentTarget: view }) => (place.current = view.scrollTop / view.scrollHeight)}
      tabIndex={cover ? undefined : 0}
      style={cover ? styles.cover : styles.scroller}
    >
      {opened &&
        Array.from({ length: pageCount }, (_, index) => (
          <div key={index} style={{ width: `${100 * zoom}%`, ...(!cover && styles.margin) }}>
            <PdfPage {...opened} number={index + 1} zoom={zoom} scroller={scroller} onFailed={onFailed} />
          </div>
        ))}
    </div>
  );
}

interface PageProps extends Pick<PdfPagesProps, "onFailed" | "zoom"> {
  pdf: PdfDocument;
  aspectRatio: number;
  number: number;
  scroller: HTMLElement | null;
}

/** Only pages near the view hold pixels, so that a long report takes no more memory than a short one. */
function PdfPage({ pdf, aspectRatio, number, zoom, scroller, onFailed }: PageProps) {
  const sheet = useRef<HTMLDivElement>(null);
  const [near, setNear] = useState(false);
  useEffect(() => {
    const options = { root: scroller, rootMargin: "50%" };
    const watcher = new IntersectionObserver((seen) => setNear(Boolean(seen.at(-1)?.isIntersecting)), options);
    if (sheet.current) watcher.observe(sheet.current);
    return () => watcher.disconnect();
  }, [scroller]);

  const draw = useEffectEvent(async (holder: HTMLElement, stopped: AbortSignal) => {
    try {
      const page = await pdf.getPage(number);
      if (stopped.aborted) return;
      const pixelsWide = holder.clientWidth * Math.min(devicePixelRatio, 2);
      const viewport = page.getViewport({ scale: pixelsWide / page.getViewport({ scale: 1 }).width });
      const canvas = Object.assign(document.createElement("canvas"), {
        width: viewport.width,
        height: viewport.height,
      });
      Object.assign(canvas.style, styles.canvas);
      const drawing = page.render({ canvas, viewport });
      stopped.addEventListener("abort", () => drawing.cancel());
      await drawing.promise;
      page.cleanup();
      holder.replaceChildren(canvas);
    } catch {
      if (!stopped.aborted) await onFailed();
    }
  });
  useEffect(() => {
    const stopping = new AbortController();
    if (near && sheet.current) void draw(sheet.current, stopping.signal);
    else sheet.current?.replaceChildren();
    return () => stopping.abort();
  }, [near, zoom]);

  return <div ref={sheet} role="img" aria-label={`Page ${number}`} style={{ ...styles.sheet, aspectRatio }} />;
}

const styles = {
  cover: { position: "absolute", inset: 0, overflow: "hidden" },
  scroller: {
    position: "absolute",
    inset: 0,
    overflow: "auto",
    overflowAnchor: "none",
    background: colors.neutralTint,
  },
  margin: { boxSizing: "border-box", padding: `${space.xs}px ${space.sm}px` },
  sheet: { background: colors.card, boxShadow: shadows.card },
  canvas: { display: "block", width: "100%" },
} satisfies Record<string, CSSProperties>;

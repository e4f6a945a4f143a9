// The sizes at which images are kept.
import { thumbnailLongSide } from "@restoration/core/protocol/media";
import type { Rendition } from "../uploads/ports";

export const renditions = {
  photo: { longSide: 2048, format: "jpeg", quality: 0.8 },
  thumbnail: { longSide: thumbnailLongSide, format: "jpeg", quality: 0.7 },
  logo: { longSide: 600, format: "png", quality: 1 },
} satisfies Record<string, Rendition>;

export function fitWithin(longSide: number, { width, height }: { width: number; height: number }) {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

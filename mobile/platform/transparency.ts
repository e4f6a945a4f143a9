// Puts white behind a PNG, in script: only the rare image that is really transparent comes this way.
import UPNG from "@pdf-lib/upng";
import type { Bytes } from "@/services/uploads/ports";

function pixelsOf(png: Bytes) {
  const image = UPNG.decode(png.slice().buffer);
  const [rgba = new ArrayBuffer(0)] = UPNG.toRGBA8(image);
  return { rgba: new Uint8Array(rgba), width: image.width, height: image.height };
}

export const hasTransparency = (png: Bytes) => pixelsOf(png).rgba.some((value, at) => at % 4 === 3 && value < 255);

export function onWhite(png: Bytes) {
  const { rgba, width, height } = pixelsOf(png);
  for (let alphaAt = 3; alphaAt < rgba.length; alphaAt += 4) {
    const opacity = (rgba[alphaAt] ?? 0) / 255;
    for (let at = alphaAt - 3; at < alphaAt; at++) rgba[at] = Math.round(255 + ((rgba[at] ?? 0) - 255) * opacity);
    rgba[alphaAt] = 255;
  }
  return new Uint8Array(UPNG.encode([rgba.buffer], width, height, 0));
}

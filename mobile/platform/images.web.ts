// The browser's own decoder and canvas. The image library's web build resamples in script, at seconds a photo.
import { fitWithin } from "@/services/photos/renditions";
import type * as phone from "./images";

const blobAt = async (uri: string) => (await fetch(uri)).blob();

export const images: typeof phone.images = {
  async decode(uri) {
    const source = await createImageBitmap(await blobAt(uri));
    return {
      async render({ longSide, format, quality }) {
        const { width, height } = fitWithin(longSide, source);
        const canvas = new OffscreenCanvas(width, height);
        const pen = canvas.getContext("2d");
        if (!pen) throw new Error("The browser gave no canvas");
        if (format === "jpeg") {
          pen.fillStyle = "white";
          pen.fillRect(0, 0, width, height);
        }
        pen.imageSmoothingQuality = "high";
        pen.drawImage(source, 0, 0, width, height);
        const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
        return { width, height, bytes: new Uint8Array(await blob.arrayBuffer()) };
      },
      release: () => source.close(),
    };
  },

  async peek(uri) {
    // A picked file's address dies with the page that made it.
    const [blob] = await Promise.allSettled([blobAt(uri)]);
    return blob.status === "fulfilled" ? new Uint8Array(await blob.value.slice(0, 16).arrayBuffer()) : undefined;
  },
};

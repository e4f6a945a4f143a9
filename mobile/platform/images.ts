// Resizes with the system's own codecs. They apply the EXIF rotation, and write none of the original's metadata.
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import { dataUri } from "@/services/photos/dataUri";
import { fitWithin } from "@/services/photos/renditions";
import type { Images, Rendition } from "@/services/uploads/ports";
import { hasTransparency, onWhite } from "./transparency";
import { takeWhole } from "./wholeFiles";

async function draw(source: string | ImageRef, size?: { width: number; height: number }) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

async function encode(source: ImageRef, { longSide, format, quality }: Rendition) {
  const image = await draw(source, fitWithin(longSide, source));
  const options = { format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG, compress: quality };
  const { uri, width, height } = await image.saveAsync(options).finally(() => image.release());
  return { width, height, bytes: await takeWhole(uri, format) };
}

/** Android's JPEG encoder turns what is transparent black, and the image library can fill it only in a browser. */
async function encodeOnWhite(source: ImageRef, rendition: Rendition) {
  const asPng = async (longSide: number) => (await encode(source, { longSide, format: "png", quality: 1 })).bytes;
  if (!hasTransparency(await asPng(64))) return encode(source, rendition);
  const opaque = await draw(dataUri("png", onWhite(await asPng(rendition.longSide))));
  return encode(opaque, rendition).finally(() => opaque.release());
}

export const images: Images = {
  async decode(uri) {
    const source = await draw(uri);
    const mayTurnBlack = !/\.(jpe?g|hei[cf])$/i.test(uri);
    return {
      render: (rendition) => (mayTurnBlack && rendition.format === "jpeg" ? encodeOnWhite : encode)(source, rendition),
      release: () => source.release(),
    };
  },

  async peek(uri) {
    const file = new File(uri);
    if (!file.exists) return undefined;
    const handle = file.open();
    try {
      return handle.readBytes(Math.min(16, file.size));
    } finally {
      handle.close();
    }
  },
};

// Opens a picked image, or says in plain words why it cannot be opened.
import { AppError } from "@restoration/core/protocol/errors";
import pLimit from "p-limit";
import type { DecodedImage, Images, PickedImage } from "../uploads/ports";

const causes: [start: RegExp, cause: string][] = [
  [/^$/, "is empty"],
  [/^%PDF/, "is a PDF, not an image"],
  [/^.{4}ftyp(hei|hev|mif1|msf1)/s, "is a HEIC image, which cannot be opened here. Save it as a JPEG first"],
  [/^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s, "is damaged, or too large to open"],
];

function causeOf(start: Uint8Array | undefined) {
  if (!start) return "is no longer there. Add it again";
  const text = String.fromCharCode(...start);
  return causes.find(([pattern]) => pattern.test(text))?.[1] ?? "is not a JPEG, PNG or WebP image";
}

/** A decoded 48-megapixel photo takes about 200 MB, so a device decodes one image at a time. */
const turns = new WeakMap<Images, ReturnType<typeof pLimit>>();

export function withImage<Result>(
  images: Images,
  { uri, name }: Pick<PickedImage, "uri" | "name">,
  use: (image: DecodedImage) => Promise<Result>,
) {
  const oneAtATime = turns.get(images) ?? pLimit(1);
  turns.set(images, oneAtATime);
  return oneAtATime(async () => {
    const image = await images.decode(uri).catch(async (cause: unknown) => {
      throw new AppError("file_unreadable", `“${name}” ${causeOf(await images.peek(uri))}.`, { cause });
    });
    return use(image).finally(() => image.release());
  });
}

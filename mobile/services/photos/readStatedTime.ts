// The capture time written in an image's own bytes, for a browser, whose file chooser tells none.
import { load } from "exifreader";
import type { PickedImage } from "../uploads/ports";

/** The camera writes EXIF, and an editor adds XMP under the same names, often with the offset that EXIF lacks. */
export function readStatedTime(bytes: ArrayBuffer): Pick<PickedImage, "exifTime" | "exifOffset"> {
  const { exif, xmp } = load(bytes, { expanded: true });
  const inExif = exif?.DateTimeOriginal?.description;
  const inXmp = (xmp?.DateTimeOriginal ?? xmp?.DateCreated)?.description;
  const exifOffset = exif?.OffsetTimeOriginal?.description;
  if (!inExif || !/^[12]/.test(inExif)) return { exifTime: inXmp };
  const digitsOf = (time = "") => time.replace(/\D/g, "").slice(0, 14);
  return { exifTime: !exifOffset && digitsOf(inXmp) === digitsOf(inExif) ? inXmp : inExif, exifOffset };
}

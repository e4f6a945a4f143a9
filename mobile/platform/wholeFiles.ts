// On a nearly full Android phone, the file system and the image encoder leave a cut file and report no error.
import { File } from "expo-file-system";
import { explainFullDisk, phoneIsFull } from "@/database/storageFailure";

export function writeWhole(file: File, bytes: Uint8Array) {
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    if (file.size !== bytes.length) throw phoneIsFull();
  } catch (error) {
    if (file.exists) file.delete();
    throw explainFullDisk(error);
  }
}

const endings = { jpeg: /\xFF\xD9$/, png: /IEND.{4}$/s, pdf: /%%EOF\s*$/ };

/** Reads and deletes a file that native code has just written, whose size only its format's ending can confirm. */
export async function takeWhole(uri: string, format: keyof typeof endings) {
  const file = new File(uri);
  const bytes = await file.bytes().finally(() => file.delete());
  if (!endings[format].test(String.fromCharCode(...bytes.subarray(-16)))) throw phoneIsFull();
  return bytes;
}

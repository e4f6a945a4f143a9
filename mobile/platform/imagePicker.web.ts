// A plain file chooser. The picker library's web build decodes every image at once, and one bad file fails them all.
import type { PickedImage } from "@/services/uploads/ports";
import type * as phone from "./imagePicker";

/** EXIF stands at the start of a JPEG. */
const headerBytes = 256 * 1024;

async function describe(file: File): Promise<PickedImage> {
  const header = file.type === "image/jpeg" ? file.slice(0, headerBytes) : file;
  const { readStatedTime } = await import("@/services/photos/readStatedTime");
  // Whether the file is an image at all is for its decoder to say.
  const [read] = await Promise.allSettled([header.arrayBuffer().then(readStatedTime)]);
  return { uri: URL.createObjectURL(file), name: file.name, ...(read.status === "fulfilled" && read.value) };
}

async function choose(settings: Partial<Pick<HTMLInputElement, "multiple" | "capture">>) {
  const input = Object.assign(document.createElement("input"), { type: "file", accept: "image/*", ...settings });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.showPicker();
  });
  const picked: PickedImage[] = [];
  for (const file of Array.from(input.files ?? [])) picked.push(await describe(file));
  return picked;
}

export const imageSources: typeof phone.imageSources = {
  mayUseCamera: async () => (await navigator.permissions.query({ name: "camera" })).state !== "denied",
  takePhoto: () => choose({ capture: "environment" }),
  pickFromLibrary: ({ many }) => choose({ multiple: many }),
  takeInterrupted: () => Promise.resolve([]),
  release: ({ uri }) => URL.revokeObjectURL(uri),
};

export const reloadIfPickerLost: typeof phone.reloadIfPickerLost = () => Promise.resolve();

// The phone's side of an export, down to the native save dialog.
import { File, Paths } from "expo-file-system";
import { loadJobExport, saveFile } from "@/platform/exporting";

const { saveDocument, writeDocuments } = jest.requireMock(
  "../../../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker",
).NativeDocumentPicker;

const about = { fileName: "Müller - Photos.zip", mimeType: "application/zip" };
const cached = () => new File(Paths.cache, "exports", about.fileName);
let saved;

beforeEach(() => {
  saved = undefined;
  saveDocument.mockReset().mockResolvedValue({ uri: "content://downloads/1" });
  writeDocuments.mockReset().mockImplementation(async () => {
    saved = [...(await cached().bytes())];
    return [{ uri: "content://downloads/1", name: about.fileName, error: null }];
  });
});

test("writes the pieces in order, saves the file, and leaves nothing in the cache", async () => {
  const write = async (append) => [[1, 2], [3]].forEach((piece) => append(Uint8Array.from(piece)));
  expect(await saveFile({ ...about, write })).toBe(true);
  expect(saved).toEqual([1, 2, 3]);
  expect(cached().exists).toBe(false);
});

test("saves nothing of a file that failed part way", async () => {
  async function write(append) {
    append(Uint8Array.of(1));
    throw new Error("Cut");
  }
  await expect(saveFile({ ...about, write })).rejects.toThrow("Cut");
  expect(saved).toBeUndefined();
  expect(cached().exists).toBe(false);
});

test("the code for a job's files loads with the phone's modules", async () => {
  expect((await loadJobExport()).exportJob).toBeInstanceOf(Function);
});

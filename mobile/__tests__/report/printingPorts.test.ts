// The phone's adapters against the real expo-print, expo-sharing and save dialog, down to their native modules.
import { PDFDocument } from "@cantoo/pdf-lib";
import { printLimits } from "@restoration/core/protocol/printing";
import { File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { createPrintingPorts } from "@/platform/printingPorts";
import { systemClock } from "@/services/systemClock";
import { cutNextWrite } from "../support/nearlyFullDisk";

jest.mock("expo-print/build/ExponentPrint", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));
const nativePrint = jest.requireMock("expo-print/build/ExponentPrint").printToFileAsync;
const nativeShare = jest.requireMock("expo-sharing/build/SharingNativeModule").shareAsync;
const { saveDocument, writeDocuments } = jest.requireMock(
  "../../../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker",
).NativeDocumentPicker;
/** Android asks for the place and then writes; iOS does both in one call. */
const nativeDialog = Platform.OS === "android" ? saveDocument : writeDocuments;

const job = { onServer: { jobId: "job" }, html: "<p>Report</p>", paper: { width: 595, height: 842 } };
const bytes = Uint8Array.from(Buffer.from("%PDF-1.7\n%%EOF\n"));
const pdf = { fileName: "Müller - Drying report 2027-01-04.pdf", bytes };
const contentsOf = async (file) => [...(await file.bytes())];

function printedFile() {
  const file = new File(Paths.cache, "printed.pdf");
  file.write(bytes);
  return { uri: file.uri, numberOfPages: 1 };
}

let ports;
beforeEach(() => {
  ports = createPrintingPorts({ clock: systemClock });
  nativePrint.mockReset().mockImplementation(async () => printedFile());
  nativeShare.mockReset();
  saveDocument.mockReset().mockResolvedValue({ uri: "content://downloads/1" });
  writeDocuments.mockReset().mockResolvedValue([{ uri: "content://downloads/1", name: pdf.fileName, error: null }]);
});
afterEach(() => (jest.restoreAllMocks(), jest.useRealTimers()));

test("prints on the report's paper, whatever the phone's font size, and leaves nothing in the cache", async () => {
  expect([...(await ports.printer.print(job))]).toEqual([...bytes]);
  expect(nativePrint).toHaveBeenCalledWith({
    html: job.html,
    width: 595,
    height: 842,
    margins: { top: 42, right: 44, bottom: 64, left: 44 },
    textZoom: 100,
  });
  expect(new File(Paths.cache, "printed.pdf").exists).toBe(false);
});

test("prints one at a time, and gives up on a print that hangs", async () => {
  jest.useFakeTimers();
  nativePrint.mockImplementationOnce(() => new Promise(jest.fn()));
  const outcomes = Promise.allSettled([ports.printer.print(job), ports.printer.print(job)]);

  await jest.advanceTimersByTimeAsync(printLimits.deadlineMs - 1);
  expect(nativePrint).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(await outcomes).toMatchObject([{ reason: { code: "print_failed" } }, { status: "fulfilled" }]);
});

test("joining drops the footer sheet and titles the document", async () => {
  const printed = await PDFDocument.create();
  for (const text of ["Footer", "One", "Two"]) printed.addPage().drawText(text);
  const about = { title: "Report: 李", author: "Sample", at: new Date() };
  const stamped = await PDFDocument.load(await ports.joinParts([await printed.save(), await printed.save()], about));
  expect([stamped.getPageCount(), stamped.getTitle()]).toEqual([5, "Report: 李"]);
});

test("shares a copy that bears the report's name, again and again", async () => {
  await ports.sharing.share({ ...pdf, bytes: Uint8Array.from([1, 2, 3, 4, 5, 6]) });
  await ports.sharing.share(pdf);
  const [uri, options] = nativeShare.mock.lastCall;
  expect(options).toMatchObject({ mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  expect(decodeURIComponent(uri).split("/").at(-1)).toBe(pdf.fileName);
  expect(await contentsOf(new File(uri))).toEqual([...bytes]);
});

test("Download opens the save dialog with the name filled in, on a copy that stays", async () => {
  expect(await ports.sharing.download(pdf)).toBe(true);
  const [options] = nativeDialog.mock.lastCall;
  expect(options).toMatchObject({ fileName: pdf.fileName, mimeType: "application/pdf", copy: true });
  // iOS drops an address that is not percent-encoded, and offers the file's own name.
  expect(options.sourceUris[0].split("/").at(-1)).toBe(encodeURIComponent(pdf.fileName));
  expect(await contentsOf(new File(options.sourceUris[0]))).toEqual([...bytes]);
});

test("closing the dialog is no failure", async () => {
  nativeDialog.mockRejectedValue(Object.assign(new Error("user canceled"), { code: "OPERATION_CANCELED" }));
  expect(await ports.sharing.download(pdf)).toBe(false);
});

test("a save that fails is told, also when the failure comes inside a reply", async () => {
  writeDocuments.mockResolvedValueOnce([{ uri: "content://drive/1", error: "No output stream found" }]);
  await expect(ports.sharing.download(pdf)).rejects.toThrow("Choose another place");
  writeDocuments.mockRejectedValueOnce(new Error("write failed: ENOSPC (No space left on device)"));
  await expect(ports.sharing.download(pdf)).rejects.toMatchObject({ code: "storage_full" });
});

test("on a nearly full phone, a cut PDF is neither printed, saved nor shared", async () => {
  for (const act of [
    () => ports.printer.print(job),
    () => ports.sharing.download(pdf),
    () => ports.sharing.share(pdf),
  ]) {
    cutNextWrite(8);
    await expect(act()).rejects.toMatchObject({ code: "storage_full" });
    jest.restoreAllMocks();
  }
  expect([nativeDialog.mock.calls, nativeShare.mock.calls]).toEqual([[], []]);
});

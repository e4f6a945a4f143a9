// The phone's adapters against the real expo-print and expo-sharing, down to their native modules.
import { PDFDocument } from "@cantoo/pdf-lib";
import { printLimits } from "@restoration/core/protocol/printing";
import { Directory, File, Paths } from "expo-file-system";
import { createPrintingPorts } from "@/platform/printingPorts";
import { systemClock } from "@/services/systemClock";

jest.mock("expo-print/build/ExponentPrint", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));
const nativePrint = jest.requireMock("expo-print/build/ExponentPrint").printToFileAsync;
const nativeShare = jest.requireMock("expo-sharing/build/SharingNativeModule").shareAsync;

const job = { jobId: "job", html: "<p>Report</p>", paper: { width: 595, height: 842 } };
const bytes = Uint8Array.from([37, 80, 68, 70]);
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
});
afterEach(() => jest.useRealTimers());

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

test("downloads into the chosen folder without replacing an earlier copy", async () => {
  const folder = new Directory(Paths.document, "Chosen");
  folder.create();
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(folder);
  const plain = { fileName: "Report.pdf", bytes };
  await ports.sharing.download(plain);
  expect(await ports.sharing.download(plain)).toBe(true);
  expect(new Set(folder.list().map(({ name }) => name))).toEqual(new Set(["Report.pdf", "Report (2).pdf"]));
  expect(await contentsOf(new File(folder, "Report.pdf"))).toEqual([...bytes]);
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])("%s is no failure", async (code) => {
  jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(Object.assign(new Error(), { code }));
  expect(await ports.sharing.download(pdf)).toBe(false);
});

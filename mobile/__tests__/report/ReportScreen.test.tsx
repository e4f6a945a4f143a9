// The Report tab on a phone, through the real service and adapters, to the native modules and the preview's WebView.
import { PDFDocument } from "@cantoo/pdf-lib";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { sampleRecord } from "@restoration/core/testing/sampleRecords";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { createStore } from "zustand/vanilla";
import { ConfirmProvider } from "@/components/shared/ConfirmDialog";
import { OpenJobContext } from "@/hooks/useJobLog";
import { WorkspaceContext } from "@/hooks/useWorkspace";
import { createPrintingPorts } from "@/platform/printingPorts";
import { ReportScreen } from "@/screens/ReportScreen";
import { createReportService } from "@/services/reports/createReportService";
import { systemClock } from "@/services/systemClock";

jest.mock("expo-print/build/ExponentPrint", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing/build/SharingNativeModule", () => ({ shareAsync: jest.fn() }));
jest.mock("@/components/progress/GapList", () => ({ GapList: () => null }));
jest.mock("@/hooks/useCompany");
jest.mock("@/components/report/useFreshness");
jest.mock("@react-navigation/native", () => ({
  ...jest.requireActual("@react-navigation/native"),
  useFocusEffect: jest.fn(),
}));
jest.mock("@/platform/PdfPages", () => ({ __esModule: true, default: "PdfPages" }));
const { printToFileAsync } = jest.requireMock("expo-print/build/ExponentPrint");
const { shareAsync } = jest.requireMock("expo-sharing/build/SharingNativeModule");

async function printThreeSheets() {
  const pdf = await PDFDocument.create();
  for (const text of ["Footer", "One", "Two"]) pdf.addPage().drawText(text);
  const file = new File(Paths.cache, "printed.pdf");
  file.write(await pdf.save());
  return { uri: file.uri };
}

function openTab({ canDownload }) {
  const job = sampleRecord("job");
  const uploads = { state: createStore(() => ({ unsent: [], arriving: [] })) };
  const kept = new Map();
  const workspace = {
    identity: job,
    clock: systemClock,
    newId: () => "report",
    uploads,
    database: { read: async () => true },
    records: { find: async () => sampleRecord("company"), ofCompany: async () => [], ofJob: async () => [job] },
    sync: {
      state: createStore(() => ({ pullComplete: true, serverOffsetMs: 0 })),
      onReply: jest.fn(),
      catchUp: async () => undefined,
    },
    media: { sha256: async () => "hash" },
    access: { watch: () => jest.fn(), forJob: () => ({ canDownload }), reportBlocker: () => null },
    photos: { logo: { dataUri: async () => null, currentHash: async () => null }, fetchMissing: async () => [] },
    printing: createPrintingPorts({ clock: systemClock }),
    reportFiles: {
      open: async ({ id }) => ({ bytes: kept.get(id) }),
      async keep({ id, jobId, generatedAt, bytes }) {
        kept.set(id, bytes);
        uploads.state.setState({ unsent: [{ kind: "report", id, jobId, madeAt: generatedAt }] });
      },
    },
  };
  const navigation = { navigate: jest.fn() };
  render(
    <WorkspaceContext value={{ ...workspace, reports: createReportService(workspace) }}>
      <OpenJobContext value={assembleJobLog([job])}>
        <ConfirmProvider>
          <ReportScreen navigation={navigation} route={{}} />
        </ConfirmProvider>
      </OpenJobContext>
    </WorkspaceContext>,
  );
  return { job, navigation };
}

const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
const patiently = { timeout: 30_000 };
beforeEach(() => printToFileAsync.mockReset().mockImplementation(printThreeSheets));

test("Share prints the job, stamps it, and hands the share sheet and the preview the same PDF", async () => {
  openTab({ canDownload: true });
  press("Share");
  expect(screen.queryByText(/Tap Generate/)).toBeNull();
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), patiently);

  expect(printToFileAsync.mock.lastCall[0].html).toContain("Sample Client");
  const shared = await new File(shareAsync.mock.lastCall[0]).bytes();
  expect((await PDFDocument.load(shared)).getPageCount()).toBe(2);
  expect(screen.getByText("Not uploaded")).toBeTruthy();

  const preview = screen.UNSAFE_getByType("PdfPages").props;
  expect(await preview.read()).toBe(Buffer.from(shared).toString("base64"));
  await act(preview.onFailed);
  expect(screen.getByText(/preview could not be drawn/)).toBeTruthy();
});

test("on a locked job every button leads to Unlock, and nothing is printed", () => {
  const { job, navigation } = openTab({ canDownload: false });
  for (const name of ["Unlock report", "Generate", "Download", "Share"]) press(name);
  expect(navigation.navigate.mock.calls).toEqual(Array(4).fill(["Unlock", { jobId: job.id }]));
  expect(printToFileAsync).not.toHaveBeenCalled();
});

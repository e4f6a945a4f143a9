// Downloads the owner's export into a file. It goes on when its screen is left.
import { dayOf, phoneTimeZone } from "@restoration/core/drying/calendar";
import { exportFileName } from "@restoration/core/export/fileNames";
import { AppError, hasCode, messageFor } from "@restoration/core/protocol/errors";
import { exportCompanyEndpoint } from "@restoration/core/protocol/export";
import { errorOfReply } from "@restoration/core/protocol/replies";
import { createStore } from "zustand/vanilla";
import type { ServiceBase } from "../ports";
import type { SyncService } from "../sync/createSyncService";
import { syncBriefly } from "../sync/syncBriefly";
import type { MediaPorts } from "../uploads/ports";
import { withSilenceDeadline } from "../uploads/transfer";
import type { SaveFile } from "./ports";

interface ExportState {
  /** Null unless one is running. */
  receivedBytes: number | null;
  failure: string | null;
}

type Dependencies = Pick<ServiceBase, "api" | "clock"> & { media: MediaPorts; sync: SyncService };

const progressStepBytes = 256 * 1024;
/** A ZIP's last record is this long, and starts with this mark. A proxy can end a cut reply as if it were whole. */
const ending = { length: 22, mark: "PK\x05\x06" };

export function createCompanyExport({ api, clock, media, sync }: Dependencies) {
  const state = createStore<ExportState>(() => ({ receivedBytes: null, failure: null }));
  let stopper = new AbortController();

  async function receive(response: Response, append: (bytes: Uint8Array) => void, onChunk: () => void) {
    const reader = response.body?.getReader();
    let tail: number[] = [];
    let receivedBytes = 0;
    for (let next = await reader?.read(); next && !next.done; next = await reader?.read()) {
      onChunk();
      try {
        append(next.value);
      } catch (error) {
        // The server would otherwise go on sending to a full phone.
        await reader?.cancel();
        throw error;
      }
      tail = [...tail, ...next.value.subarray(-ending.length)].slice(-ending.length);
      receivedBytes += next.value.length;
      const shown = state.getState().receivedBytes;
      if (shown !== null && receivedBytes - shown >= progressStepBytes) state.setState({ receivedBytes });
    }
    if (!String.fromCharCode(...tail).startsWith(ending.mark)) throw new AppError("upload_damaged");
  }

  async function download(append: (bytes: Uint8Array) => void) {
    const attempt = api.transfer(exportCompanyEndpoint, {}, ({ url, ...request }) =>
      withSilenceDeadline(clock, stopper, async ({ signal, onProgress }) => {
        const response = await media.transfers.fetch(url, { ...request, signal });
        if (response.status !== 200) return { status: response.status, text: await response.text() };
        await receive(response, append, () => onProgress(0));
        return { status: 200, text: "" };
      }),
    );
    const { status, text } = await attempt.catch((error: unknown) => {
      throw hasCode(error, "offline") && error.cause instanceof AppError ? error.cause : error;
    });
    if (status !== 200) throw errorOfReply(status, text);
  }

  return {
    state,
    stop: () => stopper.abort(),

    /** Resolves to false if it is stopped or called off. */
    async run(companyName: string, saveFile: SaveFile) {
      if (state.getState().receivedBytes !== null) return false;
      stopper = new AbortController();
      state.setState({ receivedBytes: 0, failure: null });
      try {
        await syncBriefly({ sync, clock });
        const fileName = exportFileName(companyName, "All data", dayOf(clock.now(), phoneTimeZone()), "zip");
        return await saveFile({ fileName, mimeType: exportCompanyEndpoint.returns, write: download });
      } catch (error) {
        if (stopper.signal.aborted) return false;
        state.setState({ failure: messageFor(error) });
        throw error;
      } finally {
        state.setState({ receivedBytes: null });
      }
    },
  };
}

// The app's one session and the workspace that follows it, shared by the screens and the background task.
import { apiAddress } from "@/platform/apiAddress";
import { reportError } from "@/platform/crashReports";
import { eraseDeviceWorkspace, openDeviceWorkspace, openStoredWork } from "@/platform/deviceWorkspace";
import { tokenVault, workspaceListVault } from "@/platform/tokenVault";
import { createEarlierWork } from "@/services/session/createEarlierWork";
import { createSession } from "@/services/session/createSession";
import { createWorkspaceHost } from "@/services/session/createWorkspaceHost";
import { leaveCompany } from "@/services/session/leaveCompany";
import { systemClock } from "@/services/systemClock";

function createAppSession() {
  const session = createSession({ baseUrl: apiAddress, fetch, vault: tokenVault, clock: systemClock, reportError });
  const earlierWork = createEarlierWork({
    session,
    list: workspaceListVault,
    openStored: openStoredWork,
    erase: eraseDeviceWorkspace,
    reportError,
  });
  const workspaces = createWorkspaceHost({
    session,
    open: (identity, api) => openDeviceWorkspace(identity, api).then(earlierWork.follow),
    dropSynced: async (membership, removedAt) => leaveCompany(await openStoredWork(membership), membership, removedAt),
    erase: earlierWork.erase,
    reportError,
  });
  return { session, workspaces, earlierWork };
}

let created: ReturnType<typeof createAppSession> | undefined;

/** Made on first use, and never twice: two would refresh the same token and open the same database. */
export const appSession = () => (created ??= createAppSession());

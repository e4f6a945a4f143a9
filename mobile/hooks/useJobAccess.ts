import type { JobAccess, UnlockState } from "@restoration/core/access/jobAccess";
import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import type { AccessService } from "@/services/access/createAccessService";
import { useWorkspace } from "./useWorkspace";

/** One answer from the access service, which renders again when a reply or the passing of time changes it. */
export function useAccess<Answer>(ask: (access: AccessService) => Answer) {
  const { access } = useWorkspace();
  const askSteadily = useShallow(ask);
  return useSyncExternalStore(access.watch, () => askSteadily(access));
}

export const useJobAccess = (job: UnlockState): JobAccess => useAccess((access) => access.forJob(job));

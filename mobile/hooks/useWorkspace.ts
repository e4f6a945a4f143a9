import { createContext, use } from "react";
import type { Workspace } from "@/services/openWorkspace";

export const WorkspaceContext = createContext<Workspace | null>(null);

/** The signed-in member's database and services. */
export function useWorkspace() {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error("useWorkspace is only for screens inside SessionGate");
  return workspace;
}

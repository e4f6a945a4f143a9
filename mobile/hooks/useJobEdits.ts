import { createJobEdits } from "@/services/jobs/jobEdits";
import { useWorkspace } from "./useWorkspace";

export const useJobEdits = () => createJobEdits(useWorkspace());

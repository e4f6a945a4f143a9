import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useCompany } from "./useCompany";
import { useWorkspace } from "./useWorkspace";

/** The company's logo, or the one chosen on this phone. Null if there is none, or it cannot be had yet. */
export function useLogoUri() {
  const { photos, uploads } = useWorkspace();
  const { id, logoUrl } = useCompany();
  const chosenId = useStore(uploads.state, ({ unsent }) => unsent.find(({ kind }) => kind === "logo")?.id);
  const { data } = useQuery({
    queryKey: ["logo", id, logoUrl, chosenId],
    queryFn: photos.logo.dataUri,
    placeholderData: (previous) => previous,
    gcTime: 0,
  });
  return data ?? null;
}

import type { FieldsOf } from "@restoration/core/records/entities";
import type { Bytes } from "@/services/uploads/ports";
import { useWorkspace } from "./useWorkspace";

/** Saves the company's details and logo on this phone, to be sent like any other work. */
export function useCompanySaving() {
  const { identity, records, photos } = useWorkspace();
  return async (fields: FieldsOf<"company">, logo: Bytes | null | undefined) => {
    await records.save([{ entity: "company", id: identity.companyId, fields }]);
    if (logo !== undefined) await photos.logo.save(logo);
  };
}

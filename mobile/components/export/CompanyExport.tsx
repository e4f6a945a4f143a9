// The owner's offer to take all the company's data away.
import { countOf } from "@restoration/core/records/labels";
import { formatBytes } from "@restoration/core/records/limits";
import { useState } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/shared/Button";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { Download } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useCompany } from "@/hooks/useCompany";
import { useUnsentCount } from "@/hooks/useUnsentCount";
import { useWorkspace } from "@/hooks/useWorkspace";
import { saveFile } from "@/platform/exporting";

export function CompanyExport() {
  const { companyExport } = useWorkspace();
  const { name } = useCompany();
  const { receivedBytes, failure } = useStore(companyExport.state);
  const unsentCount = useUnsentCount();
  const [done, setDone] = useState<string | null>(null);
  const { run } = useAction(async () => {
    setDone(null);
    const isSaved = await companyExport.run(name, saveFile);
    if (isSaved) setDone("The export is saved.");
    return isSaved;
  });

  if (receivedBytes !== null) {
    return (
      <ListRow
        icon={Download}
        title="Exporting…"
        detail={`${formatBytes(receivedBytes)} so far. Keep the app open`}
        trailing={<Button compact variant="link" label="Stop" onPress={companyExport.stop} />}
      />
    );
  }
  const unsent = unsentCount > 0 ? `. It will lack ${countOf(unsentCount, "item")} that this phone has not sent` : "";
  return (
    <>
      <ListRow
        icon={Download}
        title="Export all data"
        detail={`Every job's records, photos and reports, in one ZIP. Free${unsent}`}
        onPress={run}
      />
      <Notice tone={failure ? "attention" : "progress"} message={failure ?? done} />
    </>
  );
}

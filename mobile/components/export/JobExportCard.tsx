// The job's figures and photos as files, for whoever may download its report.
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { useState } from "react";
import { Card } from "@/components/shared/Card";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { QuantitiesRow } from "@/components/work/QuantitiesRow";
import { Download } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useWorkspace } from "@/hooks/useWorkspace";
import { loadJobExport, saveFile } from "@/platform/exporting";
import type { JobExport } from "@/services/export/exportJob";

const missingQuestion = (count: number) => ({
  title: `${countOf(count, "photo")} cannot be had`,
  message: "A photo that is not on this phone needs a connection, and its own phone must have sent it.",
  confirmLabel: "Export the rest",
});

export function JobExportCard({ log, canDownload }: { log: JobLog; canDownload: boolean }) {
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const [asked, setAsked] = useState<JobExport>();
  const { run, busy, error } = useAction(async (what: JobExport) => {
    setAsked(what);
    const { exportJob } = await loadJobExport();
    const file = await exportJob(workspace, log.job.id, what, (count) => confirm(missingQuestion(count)));
    return file !== null && saveFile(file);
  });
  const hasQuantities = log.work.length + log.equipment.length > 0;
  const offers = [
    { what: "Quantities", format: "CSV, for a spreadsheet", isHeld: hasQuantities },
    { what: "Readings", format: "CSV, for a spreadsheet", isHeld: log.readings.length + log.airReadings.length > 0 },
    { what: "Photos", format: "ZIP, numbered as in the report", isHeld: log.photos.length > 0 },
  ] as const;
  const offered = offers.filter(({ isHeld }) => isHeld && canDownload);
  if (!hasQuantities && offered.length === 0) return null;

  return (
    <Card>
      {hasQuantities && <QuantitiesRow jobId={log.job.id} />}
      {offered.map(({ what, format }) => (
        <ListRow
          key={what}
          icon={Download}
          title={`Export ${what.toLowerCase()}`}
          detail={busy && asked === what ? "Making the file…" : format}
          disabled={busy}
          onPress={() => run(what)}
        />
      ))}
      <Notice tone="attention" message={error} />
    </Card>
  );
}

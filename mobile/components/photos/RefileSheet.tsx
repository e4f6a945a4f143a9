import { zodResolver } from "@hookform/resolvers/zod";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import type { Photo } from "@restoration/core/records/photo";
import { FormProvider, useForm } from "react-hook-form";
import { AppText } from "@/components/shared/AppText";
import { FormSheet } from "@/components/shared/FormSheet";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { refilePhotos, sharedFiling } from "@/services/photos/photoEdits";
import { FilingFields, filingSchema } from "./FilingFields";

interface Props {
  log: JobLog;
  photos: Photo[];
  blockedReason: string | null;
  onSaved: () => void;
  onClose: () => void;
}

export function RefileSheet({ log, photos, onSaved, ...sheet }: Props) {
  const save = useSaveEdits();
  const form = useForm({ resolver: zodResolver(filingSchema), defaultValues: sharedFiling(log, photos) });
  return (
    <FormSheet
      {...sheet}
      title={`Refile ${countOf(photos.length, "photo")}`}
      form={form}
      onSubmit={(filing) => save(() => refilePhotos(log, photos, filing)).then(onSaved)}
    >
      <AppText variant="detail" color="textSecondary">
        Each photo keeps whatever you leave alone.
      </AppText>
      <FormProvider {...form}>
        <FilingFields log={log} />
      </FormProvider>
    </FormSheet>
  );
}

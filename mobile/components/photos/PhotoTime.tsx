import { pastTime } from "@restoration/core/drying/forms";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Photo } from "@restoration/core/records/photo";
import { useState } from "react";
import { z } from "zod";
import { AppText } from "@/components/shared/AppText";
import { FormSheet } from "@/components/shared/FormSheet";
import { Notice } from "@/components/shared/Notice";
import { TimeField } from "@/components/shared/TimeField";
import { Clock } from "@/constants/icons";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useTypedForm } from "@/hooks/useTypedForm";
import { setPhotoTime } from "@/services/photos/photoEdits";

interface Props {
  log: JobLog;
  photo: Photo;
}

function PhotoTimeSheet({ log, photo, onClose }: Props & { onClose: () => void }) {
  const save = useSaveEdits(log);
  const { lockReason } = useJobAccess(log.job);
  const { form } = useTypedForm<{ takenAt: string | null }, { takenAt: string }>(
    (_typed, now) => z.object({ takenAt: pastTime(now, photo.takenAt) }),
    { takenAt: photo.takenAt },
  );
  return (
    <FormSheet
      {...{ form, onClose }}
      title="When was it taken?"
      submitLabel="Save time"
      blockedReason={lockReason}
      onSubmit={({ takenAt }) => save((context) => setPhotoTime(context, photo, takenAt))}
    >
      <TimeField control={form.control} name="takenAt" label="Taken" job={log.job} />
      <AppText variant="detail" color="textSecondary">
        The report notes that this time was set by hand.
      </AppText>
    </FormSheet>
  );
}

export function PhotoTime(props: Props) {
  const { undated } = props.photo;
  const { canEdit } = useJobAccess(props.log.job);
  const [open, setOpen] = useState(false);
  const action = { label: undated ? "Set time" : "Change time", onPress: () => setOpen(true) };
  return (
    <>
      {canEdit && (
        <Notice
          strip
          icon={Clock}
          message={undated ? "This photo carries no date." : "Taken at another time?"}
          action={action}
        />
      )}
      {open && <PhotoTimeSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

// The filing and captions of one photo, or of those just picked. The photos are saved already, so closing it loses none.
import { zodResolver } from "@hookform/resolvers/zod";
import { changedFields } from "@restoration/core/records/changedFields";
import { captionText } from "@restoration/core/records/fields";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Photo } from "@restoration/core/records/photo";
import { useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { Button } from "@/components/shared/Button";
import { FormSheet } from "@/components/shared/FormSheet";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { TextField } from "@/components/shared/TextField";
import { Camera } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { changePhoto, refilePhotos, sharedFiling } from "@/services/photos/photoEdits";
import { FilingFields, filingSchema } from "./FilingFields";
import { PhotoThumbnail } from "./PhotoThumbnail";

const detailsSchema = filingSchema.extend({
  sharedCaption: captionText,
  captions: z.record(z.string(), captionText.default("")),
});
type Details = z.output<typeof detailsSchema>;

interface Props {
  title: string;
  log: JobLog;
  /** Take another replaces them, and the new one starts with the filing of the last. */
  photos: Photo[];
  problems?: string[];
  blockedReason: string | null;
  onTakeAnother?: () => void;
  onClose: () => void;
}

export function PhotoDetailsSheet({ log, photos, problems = [], onTakeAnother, ...sheet }: Props) {
  const saveEdits = useSaveEdits();
  // Only what differs from this is saved, so that a colleague's edit that arrives meanwhile stands.
  const [baseline, setBaseline] = useState(photos);
  const captions = Object.fromEntries(photos.map(({ id, caption }) => [id, caption]));
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { ...sharedFiling(log, photos), sharedCaption: "", captions },
  });
  const { control } = form;

  async function save({ sharedCaption, captions: typed, ...filing }: Details) {
    const held = photos.map((photo) => baseline.find(({ id }) => id === photo.id) ?? photo);
    const captionOf = ({ id }: Photo) => typed[id] || sharedCaption;
    await saveEdits(() => [
      ...refilePhotos(log, held, filing),
      ...held.flatMap((photo) => changePhoto(photo.id, changedFields(photo, { caption: captionOf(photo) }), photo)),
    ]);
    setBaseline(held.map((photo) => ({ ...photo, ...changedFields(photo, filing), caption: captionOf(photo) })));
  }

  // Saved first, because Android may kill the app behind the camera.
  const takeAnother = useAction(
    form.handleSubmit(async (details) => {
      await save(details);
      onTakeAnother?.();
    }),
  );

  const captionRows = photos.map((photo, index) => (
    <Row key={photo.id} gap="md">
      <PhotoThumbnail photo={photo} size={76} />
      <TextField
        control={control}
        name={`captions.${photo.id}`}
        label={photos.length > 1 ? `Caption ${index + 1}` : "Caption"}
        placeholder="What does it show?"
        multiline={photos.length === 1}
        style={styles.caption}
      />
    </Row>
  ));

  return (
    <FormSheet {...sheet} form={form} onSubmit={save} submitLabel="Done">
      <Notice tone="attention" message={takeAnother.error ?? problems.join("\n")} />
      {onTakeAnother && (
        <Button icon={Camera} variant="secondary" label="Take another" onPress={() => takeAnother.run()} />
      )}
      {photos.length === 1 && captionRows}
      <FormProvider {...form}>
        <FilingFields log={log} />
      </FormProvider>
      {photos.length > 1 && (
        <TextField
          control={control}
          name="sharedCaption"
          label="Caption for all"
          hint="For photos with none of their own"
        />
      )}
      {photos.length > 1 && captionRows}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });

// The chamber and captions of one photo, or of a batch. The photos are saved already, so closing it loses none.
import { zodResolver } from "@hookform/resolvers/zod";
import type { Chamber } from "@restoration/core/records/chamber";
import { changedFields } from "@restoration/core/records/changedFields";
import { captionText } from "@restoration/core/records/fields";
import type { Photo } from "@restoration/core/records/photo";
import Camera from "lucide-react-native/icons/camera";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { Button } from "@/components/shared/Button";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { FormSheet } from "@/components/shared/FormSheet";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { TextField } from "@/components/shared/TextField";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { changePhoto } from "@/services/photos/photoEdits";
import { chamberOptions } from "./photoGroups";
import { PhotoThumbnail } from "./PhotoThumbnail";

const detailsSchema = z.object({
  chamberId: z.string().nullable(),
  sharedCaption: captionText,
  captions: z.record(z.string(), captionText.default("")),
});
type Details = z.output<typeof detailsSchema>;

interface Props {
  title: string;
  photos: Photo[];
  chambers: Chamber[];
  problems?: string[];
  blockedReason: string | null;
  onTakeAnother?: () => void;
  onClose: () => void;
}

export function PhotoDetailsSheet({ photos, chambers, problems = [], onTakeAnother, ...sheet }: Props) {
  const saveEdits = useSaveEdits();
  // Only what differs from this is saved, so that a colleague's edit that arrives meanwhile stands.
  const [baseline, setBaseline] = useState(photos);
  const captions = Object.fromEntries(photos.map(({ id, caption }) => [id, caption]));
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { chamberId: photos[0]?.chamberId ?? null, sharedCaption: "", captions },
  });
  const { control } = form;

  async function save({ chamberId, sharedCaption, captions: typed }: Details) {
    const wanted = photos.map((photo) => ({ ...photo, chamberId, caption: typed[photo.id] || sharedCaption }));
    const editOf = ({ id, caption }: Photo) => {
      const before = [...baseline, ...photos].find((photo) => photo.id === id);
      return changePhoto(id, changedFields(before ?? {}, { caption, chamberId }), before);
    };
    await saveEdits(() => wanted.flatMap(editOf));
    setBaseline(wanted);
  }

  // Saved first, because Android may kill the app behind the camera.
  const takeAnother = useAction(
    form.handleSubmit(async (details) => {
      await save(details);
      onTakeAnother?.();
    }),
  );

  return (
    <FormSheet {...sheet} form={form} onSubmit={save} submitLabel="Done">
      <Notice tone="attention" message={takeAnother.error ?? problems.join("\n")} />
      {onTakeAnother && (
        <Button icon={Camera} variant="secondary" label="Take another" onPress={() => takeAnother.run()} />
      )}
      {chambers.length > 0 && (
        <ChoiceField
          control={control}
          name="chamberId"
          label="Chamber"
          variant="chips"
          options={chamberOptions(chambers)}
        />
      )}
      {photos.length > 1 && (
        <TextField
          control={control}
          name="sharedCaption"
          label="Caption for all"
          hint="For photos with none of their own"
        />
      )}
      {photos.map((photo, index) => (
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
      ))}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });

// Chooses what a room's map is: its outline, one of the job's photos, or a new one.
import type { JobLog } from "@restoration/core/records/jobLog";
import type { Room } from "@restoration/core/records/room";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { CameraDeniedSheet } from "@/components/photos/CameraDeniedSheet";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { Sheet } from "@/components/shared/Sheet";
import { Touchable } from "@/components/shared/Touchable";
import { Camera, Images } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { useWorkspace } from "@/hooks/useWorkspace";
import { setRoomMap } from "@/services/drying/roomEdits";

const photosAtOnce = 12;

export function MapSheet({ log, room, onClose }: { log: JobLog; room: Room; onClose: () => void }) {
  const { photos, media } = useWorkspace();
  const save = useSaveEdits(log);
  const [shown, setShown] = useState(photosAtOnce);
  const [cameraDenied, setCameraDenied] = useState(false);
  const [problem, setProblem] = useState("");

  const setMap = (photoId: string | null) => save(() => setRoomMap(room, photoId)).then(onClose);
  const choose = useAction(setMap);
  const add = useAction(async (from: "camera" | "library") => {
    if (from === "camera" && !(await media.sources.mayUseCamera())) {
      setCameraDenied(true);
      return false;
    }
    await photos.finishBatch();
    await photos.addFrom(from, room.jobId).finally(() => setCameraDenied(false));
    const { batch, problems } = photos.state.getState();
    await photos.finishBatch();
    setProblem(problems.join("\n"));
    return batch?.savedIds[0] ? setMap(batch.savedIds[0]) : false;
  });

  const source = { compact: true, variant: "secondary", disabled: add.busy, style: styles.half } as const;
  return (
    <Sheet title="Choose the map" onClose={onClose}>
      <AppText variant="detail" color="textSecondary">
        A plan, a paper sketch or the wall itself. A pin shows only on the map where it was put.
      </AppText>
      <Notice tone="attention" message={add.error ?? choose.error ?? problem} />
      <Row>
        <Button {...source} icon={Camera} label="Camera" onPress={() => add.run("camera")} />
        <Button {...source} icon={Images} label="Library" onPress={() => add.run("library")} />
      </Row>
      {room.mapPhotoId && (
        <Button compact variant="secondary" label="Use the outline" onPress={() => choose.run(null)} />
      )}
      <Row wrap>
        {log.photos
          .slice(-shown)
          .reverse()
          .map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={`Use ${photo.caption || `photo ${log.photos.length - index}`}`}
              onPress={() => choose.run(photo.id)}
            >
              <PhotoThumbnail photo={photo} size={88} />
            </Touchable>
          ))}
      </Row>
      {log.photos.length > shown && (
        <Button variant="link" label="Show earlier photos" onPress={() => setShown(shown + 2 * photosAtOnce)} />
      )}
      {cameraDenied && (
        <CameraDeniedSheet onLibrary={() => add.run("library")} onClose={() => setCameraDenied(false)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});

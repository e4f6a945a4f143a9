// How many photos the report holds, and the page on which any of them is left out.
import type { JobLog } from "@restoration/core/records/jobLog";
import { limits } from "@restoration/core/records/limits";
import { photoTime, type Photo } from "@restoration/core/records/photo";
import { reportPhotos } from "@restoration/core/report/photoOrder";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { List } from "@/components/shared/List";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { Images } from "@/constants/icons";
import { space } from "@/constants/theme";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { changePhoto } from "@/services/photos/photoEdits";
import { FullScreen } from "./FullScreen";
import { PhotoChoice } from "./PhotoChoice";

export function ReportPhotos({ log }: { log: JobLog }) {
  const save = useSaveEdits();
  const [choosing, setChoosing] = useState(false);
  const { run: choose, error } = useAction((chosen: readonly Photo[], inReport: boolean) =>
    save(() => chosen.flatMap(({ id }) => changePhoto(id, { inReport }))),
  );
  if (log.photos.length === 0) return null;

  const included = reportPhotos(log).length;
  const count = `${included} of ${log.photos.length} included`;
  const tooMany = included > limits.reportPhotos ? `A report holds at most ${limits.reportPhotos} photos.` : null;
  const all = included === log.photos.length;
  const close = () => setChoosing(false);
  return (
    <Card>
      <ListRow icon={Images} title="Photos in the report" detail={count} onPress={() => setChoosing(true)} />
      <Notice tone="attention" message={tooMany} />
      {choosing && (
        <FullScreen
          title="Photos in the report"
          subtitle={count}
          onClose={close}
          footer={
            <>
              <Notice tone="attention" message={error ?? tooMany} />
              <Row>
                <Button
                  variant="secondary"
                  label={all ? "Leave all out" : "Include all"}
                  onPress={() => choose(log.photos, !all)}
                  style={styles.button}
                />
                <Button label="Done" onPress={close} style={styles.button} />
              </Row>
            </>
          }
        >
          <List
            data={log.photos}
            keyExtractor={({ id }) => id}
            contentContainerStyle={styles.list}
            renderItem={({ item }) => (
              <PhotoChoice
                photo={item}
                title={item.caption || "No caption"}
                detail={photoTime(item, log.job, "short")}
                isChosen={item.inReport}
                onChange={choose}
              />
            )}
          />
        </FullScreen>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  button: { flex: 1 },
});

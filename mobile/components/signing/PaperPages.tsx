import type { JobLog } from "@restoration/core/records/jobLog";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { PhotoThumbnail } from "@/components/photos/PhotoThumbnail";
import { AppText } from "@/components/shared/AppText";
import { Row } from "@/components/shared/Row";

interface Props {
  log: JobLog;
  photoIds: readonly string[];
  /** The button beside a page. */
  action: (photoId: string, page: string) => ReactNode;
}

const thumbnailSize = 72;

export function PaperPages({ log, photoIds, action }: Props) {
  return photoIds.map((id, index) => {
    const photo = log.photos.find((each) => each.id === id);
    return (
      <Row key={id} gap="md">
        {photo && <PhotoThumbnail photo={photo} size={thumbnailSize} />}
        <View style={styles.words}>
          <AppText variant="strong">Page {index + 1}</AppText>
          {!photo && <AppText variant="detail">Its photo has been deleted.</AppText>}
        </View>
        {photo && action(id, `page ${index + 1}`)}
      </Row>
    );
  });
}

const styles = StyleSheet.create({ words: { flex: 1 } });

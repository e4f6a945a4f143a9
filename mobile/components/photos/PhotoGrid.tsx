import { formatShortDateTime } from "@restoration/core/drying/calendar";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import type { Photo } from "@restoration/core/records/photo";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { List } from "@/components/shared/List";
import { Row } from "@/components/shared/Row";
import { space } from "@/constants/theme";
import { PhotoCell } from "./PhotoCell";
import { photoGroups } from "./photoGroups";

const columns = 3;

type Item = Photo | { entity: "heading"; id: string; name: string; count: number };

interface Props {
  log: JobLog;
  header: ReactElement;
  onOpen: (photoId: string) => void;
}

export function PhotoGrid({ log: { job, chambers, photos }, header, onOpen }: Props) {
  const items = useMemo(
    () =>
      photoGroups({ chambers, photos }).flatMap(({ id, name, photos: inGroup }): Item[] => [
        {
          entity: "heading",
          id: id ?? name,
          name: photos.some(({ chamberId }) => chamberId) ? name : "All photos",
          count: inGroup.length,
        },
        ...inGroup,
      ]),
    [chambers, photos],
  );

  return (
    <List
      data={items}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.entity}
      overrideItemLayout={(layout, item) => {
        layout.span = item.entity === "heading" ? columns : 1;
      }}
      renderItem={({ item }) =>
        item.entity === "photo" ? (
          <PhotoCell photo={item} time={formatShortDateTime(item.takenAt, job)} onOpen={onOpen} />
        ) : (
          <Row style={styles.heading}>
            <AppText role="heading" variant="heading" numberOfLines={1} style={styles.name}>
              {item.name}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {countOf(item.count, "photo")}
            </AppText>
          </Row>
        )
      }
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter - space.xs, paddingVertical: space.md },
  header: { paddingHorizontal: space.xs },
  heading: { paddingHorizontal: space.xs, paddingVertical: space.sm },
  name: { flex: 1 },
});

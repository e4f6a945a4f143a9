import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { photoTime, type Photo } from "@restoration/core/records/photo";
import { photoGroups } from "@restoration/core/report/photoOrder";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { List } from "@/components/shared/List";
import { Row } from "@/components/shared/Row";
import { space } from "@/constants/theme";
import { PhotoCell } from "./PhotoCell";
import type { PhotoSelection } from "./usePhotoSelection";

const columns = 3;
/** Further ahead than for words, since a picture has to be loaded before it comes into view. */
const drawnAhead = 500;

type Item = Photo | { entity: "heading"; id: string; name: string; photoIds: string[] };

interface Props {
  log: JobLog;
  header: ReactElement;
  selection: PhotoSelection;
  onOpen: (photoId: string) => void;
}

export function PhotoGrid({ log, header, selection: { selected, select }, onOpen }: Props) {
  const { job } = log;
  const items = useMemo(
    () =>
      photoGroups(log).flatMap(({ id, name, photos }, index): Item[] => [
        {
          entity: "heading",
          id: id ?? name,
          name: id === null && index === 0 ? "All photos" : name,
          photoIds: photos.map((photo) => photo.id),
        },
        ...photos,
      ]),
    [log],
  );
  function selectAll(name: string, photoIds: string[]) {
    const isOn = photoIds.some((id) => !selected?.has(id));
    const label = isOn ? "Select all" : "Select none";
    return (
      <Button
        compact
        variant="link"
        label={label}
        aria-label={`${label}: ${name}`}
        onPress={() => select(photoIds, isOn)}
      />
    );
  }

  return (
    <List
      data={items}
      extraData={selected}
      numColumns={columns}
      drawDistance={drawnAhead}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.entity}
      overrideItemLayout={(layout, item) => {
        layout.span = item.entity === "heading" ? columns : 1;
      }}
      renderItem={({ item }) =>
        item.entity === "photo" ? (
          <PhotoCell
            photo={item}
            time={photoTime(item, job, "short")}
            isSelected={selected?.has(item.id)}
            onOpen={onOpen}
            onSelect={select}
          />
        ) : (
          <Row style={styles.heading}>
            <AppText role="heading" variant="heading" numberOfLines={1} style={styles.name}>
              {item.name}
            </AppText>
            {selected ? (
              selectAll(item.name, item.photoIds)
            ) : (
              <AppText variant="detail" color="textSecondary">
                {countOf(item.photoIds.length, "photo")}
              </AppText>
            )}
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

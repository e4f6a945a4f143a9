// What can be done with the photos that are ticked in the grid.
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/shared/Button";
import { Row } from "@/components/shared/Row";
import { RefileSheet } from "./RefileSheet";

interface Props {
  log: JobLog;
  selected: ReadonlySet<string>;
  blockedReason: string | null;
  onDone: () => void;
}

export function SelectionBar({ log, selected, blockedReason, onDone }: Props) {
  const [isRefiling, setRefiling] = useState(false);
  const photos = log.photos.filter(({ id }) => selected.has(id));
  return (
    <Row>
      <Button variant="secondary" label="Cancel" onPress={onDone} />
      <Button
        label={photos.length > 0 ? `Refile ${countOf(photos.length, "photo")}` : "Refile"}
        disabled={photos.length === 0}
        onPress={() => setRefiling(true)}
        style={styles.wide}
      />
      {isRefiling && (
        <RefileSheet {...{ log, photos, blockedReason }} onSaved={onDone} onClose={() => setRefiling(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ wide: { flex: 1 } });

// Work that the server did not accept, for one cause, with the ways out.
import { useNavigation } from "@react-navigation/native";
import { countOf } from "@restoration/core/records/labels";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { useConfirm } from "@/components/shared/ConfirmDialog";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { useAction } from "@/hooks/useAction";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { RejectedGroup } from "@/services/sync/unsentWork";
import { ChangeList } from "./ChangeList";
import { MoveSheet } from "./MoveSheet";

export function RejectedCard({ group }: { group: RejectedGroup }) {
  const { title, explanation, changes, sequences, code, jobId, canMove } = group;
  const { sync } = useWorkspace();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isMoving, setMoving] = useState(false);

  const retry = useAction(() => sync.retry(sequences));
  const discard = useAction(async () => {
    const isSure = await confirm({
      title: `Discard ${countOf(changes.length, "change")}?`,
      message: "This phone holds the only copy. Once discarded, it cannot be brought back.",
      confirmLabel: "Discard",
      danger: true,
    });
    return isSure && sync.discard(sequences);
  });

  return (
    <Card title={title}>
      <Notice tone="attention" message={explanation} />
      <ChangeList changes={changes} />
      {canMove && <Button label="Move this work" onPress={() => setMoving(true)} />}
      {code === "job_locked" && jobId && (
        <Button label="See how to unlock" onPress={() => navigation.navigate("Unlock", { jobId })} />
      )}
      <Row>
        <Button variant="secondary" compact label="Retry" busy={retry.busy} onPress={retry.run} style={styles.half} />
        <Button variant="danger" compact label="Discard" onPress={discard.run} style={styles.half} />
      </Row>
      <Notice tone="attention" message={retry.error ?? discard.error} />
      {isMoving && <MoveSheet group={group} onClose={() => setMoving(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });

import { pointLabel, pointsBeside } from "@restoration/core/drying/points";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { ReadingPoint } from "@restoration/core/records/readingPoint";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { useAction } from "@/hooks/useAction";
import { useSaveEdits } from "@/hooks/useSaveEdits";
import { reorderPoint } from "@/services/drying/pointEdits";

/** Moves a point within its room's part of a visit. Its number stays. */
export function WalkOrderCard({ log, point, disabled }: { log: JobLog; point: ReadingPoint; disabled: boolean }) {
  const save = useSaveEdits(log);
  const move = useAction((step: -1 | 1) => save((context) => reorderPoint(context, point, step)));
  const walk = pointsBeside(log, point);
  const index = walk.findIndex(({ id }) => id === point.id);
  const before = walk[index - 1];
  const button = { compact: true, variant: "secondary", style: styles.half } as const;
  if (walk.length < 2) return null;
  return (
    <Card title="Order in a visit">
      <AppText aria-live="polite" variant="detail" color="textSecondary">
        {index + 1} of {walk.length}
        {before && `, after ${pointLabel(log, before)}`}
      </AppText>
      <Notice tone="attention" message={move.error} />
      <Row>
        <Button {...button} label="Earlier" disabled={disabled || !before} onPress={() => move.run(-1)} />
        <Button {...button} label="Later" disabled={disabled || !walk[index + 1]} onPress={() => move.run(1)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});

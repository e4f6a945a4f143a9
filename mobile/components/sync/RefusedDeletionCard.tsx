// A deletion that met a colleague's work, with that work, for its author to choose again.
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Notice } from "@/components/shared/Notice";
import { useAction } from "@/hooks/useAction";
import { useConfirmDeletion } from "@/components/shared/useConfirmDeletion";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { RefusedDeletion } from "@/services/sync/refusedDeletion";
import type { RejectedGroup } from "@/services/sync/unsentWork";
import { ChangeList } from "./ChangeList";

export function RefusedDeletionCard({ group, deletion }: { group: RejectedGroup; deletion: RefusedDeletion }) {
  const { noun, name, arrived, isExact, loss } = deletion;
  const { sync } = useWorkspace();
  const confirm = useConfirmDeletion(noun, () => `${loss} This cannot be undone.`.trim());
  const why = isExact ? "this work arrived from another phone." : "another phone has worked on it. It holds this work.";
  const keep = useAction(() => sync.discard(group.sequences));
  const remove = useAction(async () => (await confirm()) && sync.deleteAnyway(group.sequences));

  return (
    <Card title={group.title}>
      <Notice tone="attention" message={`The ${noun}${name ? ` “${name}”` : ""} was not deleted, because ${why}`} />
      <ChangeList changes={arrived} />
      <Button label={`Keep ${noun}`} busy={keep.busy} onPress={keep.run} />
      <Button variant="danger" label="Delete anyway" onPress={remove.run} />
      <Notice tone="attention" message={keep.error ?? remove.error} />
    </Card>
  );
}

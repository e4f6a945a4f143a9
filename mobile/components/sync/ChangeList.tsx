// Changes with all of their content, a few at a time.
import { useState } from "react";
import { Button } from "@/components/shared/Button";
import type { DescribedChange } from "@/services/sync/describeChange";
import { ChangeRow } from "./ChangeRow";

const firstShown = 4;
const moreShown = 30;

export function ChangeList({ changes }: { changes: readonly DescribedChange[] }) {
  const [shown, setShown] = useState(firstShown);
  return (
    <>
      {changes.slice(0, shown).map((change) => (
        <ChangeRow key={change.sequence} change={change} whole />
      ))}
      {changes.length > shown && (
        <Button
          variant="link"
          compact
          label={`Show more (${changes.length - shown})`}
          onPress={() => setShown(shown + moreShown)}
        />
      )}
    </>
  );
}

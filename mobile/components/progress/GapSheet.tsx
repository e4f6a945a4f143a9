// The facts behind a gap. Each leads to its fix, or takes a reason.
import type { Fact, Fix } from "@restoration/core/drying/checks/check";
import type { Gap } from "@restoration/core/drying/gaps";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { ListRow } from "@/components/shared/ListRow";
import { Sheet } from "@/components/shared/Sheet";

const fixLabels: Record<Fix["to"], string> = {
  reading: "Read it",
  pastVisit: "Enter the readings",
  air: "Enter the air",
  point: "Edit the point",
  map: "Open the map",
  tearOut: "Log the tear-out",
  work: "Add a photo",
  form: "Have it signed",
  chambers: "Open Chambers",
  photos: "Open Photos",
  claim: "Enter it",
};

interface Props {
  gap: Gap;
  onFix: (fact: Fact) => void;
  onExplain: (facts: Fact[]) => void;
  onClose: () => void;
}

export function GapSheet({ gap: { title, advice, facts }, onFix, onExplain, onClose }: Props) {
  const isSeveral = facts.length > 1;
  const label = isSeveral ? "Give one reason for all" : "Give a reason";
  return (
    <Sheet
      {...{ title, onClose }}
      footer={<Button variant="secondary" label={label} onPress={() => onExplain(facts)} />}
    >
      <AppText variant="detail" color="textSecondary">
        {advice}
      </AppText>
      {facts.map((fact) => (
        <ListRow
          key={fact.keys[0]}
          title={fact.label}
          detail={[fact.aside, fixLabels[fact.fix.to]].filter(Boolean).join(" · ")}
          onPress={() => onFix(fact)}
          trailing={
            isSeveral && (
              <Button
                compact
                variant="link"
                label="Reason"
                aria-label={`Reason for ${fact.label}`}
                onPress={() => onExplain([fact])}
              />
            )
          }
        />
      ))}
    </Sheet>
  );
}

// Every step of the visit, to jump to one, add a point, or finish early.
import { groupBy } from "@restoration/core/drying/groupBy";
import { Fragment } from "react";
import { GroupHeading } from "@/components/readings/GroupHeading";
import { Button } from "@/components/shared/Button";
import { ListRow } from "@/components/shared/ListRow";
import { Sheet } from "@/components/shared/Sheet";
import type { VisitState } from "@/services/drying/visitState";
import { describeOutcome, stepPlace, stepTitle } from "./describeStep";

interface Props {
  state: VisitState;
  /** Null finishes the visit. */
  onChoose: (stepKey: string | null) => void;
  onAddPoint: () => void;
  onClose: () => void;
}

export function StepsSheet({ state, onChoose, onAddPoint, onClose }: Props) {
  const footer = (
    <>
      <Button label="Add point" variant="secondary" onPress={onAddPoint} />
      <Button label="Finish visit" onPress={() => onChoose(null)} />
    </>
  );
  return (
    <Sheet title="All steps" {...{ onClose, footer }}>
      {[...groupBy(state.steps, ({ chamber }) => chamber?.id ?? "")].map(([chamberId, steps]) => (
        <Fragment key={chamberId}>
          <GroupHeading title={stepPlace(steps[0])} />
          {steps.map((step) => (
            <ListRow
              key={step.key}
              title={stepTitle(step)}
              detail={describeOutcome(state, step)}
              onPress={() => onChoose(step.key)}
            />
          ))}
        </Fragment>
      ))}
    </Sheet>
  );
}

// The end of a visit: what was read, what was passed over, and the gaps in the log.
import { useNavigation } from "@react-navigation/native";
import { countDry, pointStatuses } from "@restoration/core/drying/dryStatus";
import type { JobLog } from "@restoration/core/records/jobLog";
import { GapList } from "@/components/progress/GapList";
import { Card } from "@/components/shared/Card";
import { FigureStrip } from "@/components/shared/FigureStrip";
import { ListRow } from "@/components/shared/ListRow";
import { useJobAccess } from "@/hooks/useJobAccess";
import { enteredValues, hasDraft, type VisitState } from "@/services/drying/visitState";
import { inChamber } from "@/services/editContext";
import { describeOutcome, stepTitle } from "./describeStep";

interface Props {
  log: JobLog;
  state: VisitState;
  onGoTo: (stepKey: string) => void;
}

export function VisitSummary({ log, state, onGoTo }: Props) {
  const navigation = useNavigation();
  const { canEdit } = useJobAccess(log.job);
  const { dry, removed, total } = countDry(pointStatuses(log));
  const visitId = Object.values(state.taken).find((taken) => taken?.visitId)?.visitId;
  const visit = log.visits.find(({ id }) => id === visitId);
  const countRead = (kind: string) => {
    const steps = state.steps.filter((step) => step.kind === kind);
    return `${steps.filter((step) => enteredValues(state, step)).length} of ${steps.length}`;
  };
  // Skipped points are among the gaps below.
  const open = state.steps.filter(
    (step) => hasDraft(state, step) || (step.kind === "air" && !enteredValues(state, step)),
  );

  return (
    <>
      <Card title="This visit">
        <FigureStrip
          figures={[
            { caption: "Points read", value: countRead("point") },
            { caption: "Air read", value: countRead("air") },
            { caption: "Points dry", value: `${dry} of ${total}`, tone: "progress" },
            ...(removed > 0 ? [{ caption: "Removed", value: String(removed) }] : []),
          ]}
        />
        {open.map((step) => (
          <ListRow
            key={step.key}
            title={inChamber(log, stepTitle(step), step.chamber?.id ?? null)}
            detail={describeOutcome(state, step)}
            onPress={() => onGoTo(step.key)}
          />
        ))}
        {visit && canEdit && (
          <ListRow
            title={visit.note ? "Note" : "Add a note"}
            detail={visit.note}
            onPress={() => navigation.navigate("VisitForm", { jobId: log.job.id, visitId: visit.id, isUnderWay: true })}
          />
        )}
      </Card>
      <GapList
        log={log}
        title="Check before leaving"
        visit={{ id: visitId, isPast: state.past !== undefined, goTo: onGoTo }}
      />
    </>
  );
}

// What a step shows under its value: for a point, the last reading and the goal; for air, what the figures give.
import { intakeGpp } from "@restoration/core/drying/airLog";
import { dayOf, formatShortDay } from "@restoration/core/drying/calendar";
import { gppOf } from "@restoration/core/drying/psychrometrics";
import { airStepKey, type VisitStep } from "@restoration/core/drying/visitPlan";
import type { JobLog } from "@restoration/core/records/jobLog";
import { depressionFigures, derivedFigures, formatGpp } from "@/components/readings/airFigures";
import type { Figure } from "@/components/shared/FigureStrip";
import { fieldsOf, lastReading, type VisitState } from "@/services/drying/visitState";

export function stepFigures(log: JobLog, state: VisitState, step: VisitStep): Figure[] {
  const { timeZone } = log.job;
  const ownId = state.taken[step.key]?.id;
  const lastCaption = ({ takenAt }: { takenAt: string }) =>
    `Last, ${formatShortDay(dayOf(takenAt, timeZone), log.job)}`;

  if (step.kind === "point") {
    const { id, dryGoal, dryStandard } = step.point;
    const last = lastReading(state, log, id);
    return [
      last ? { caption: lastCaption(last), value: String(last.value) } : { caption: "Last", value: "–" },
      { caption: "Dry goal", value: String(dryGoal) },
      ...(dryStandard === null ? [] : [{ caption: "Dry standard", value: String(dryStandard) }]),
    ];
  }

  const [tempC = null, rhPct = null] = fieldsOf(state, step).map(({ value }) => value);
  const chamberId = step.chamber?.id ?? null;
  const last = log.airReadings.findLast(
    (air) =>
      airStepKey(air.place, air.chamberId, air.unitId) === step.key &&
      air.id !== ownId &&
      air.takenAt <= (state.past ?? air.takenAt),
  );
  const gpp = gppOf({ tempC, rhPct });
  const ownAir = Object.values(state.taken).filter((taken) => taken?.entity === "airReading");
  // A visit reads each chamber's air once, so no time is needed to choose among them.
  const intake = step.place === "outlet" ? intakeGpp({ chamberId, takenAt: log.job.createdAt }, ownAir) : null;
  const depression = depressionFigures(intake === null || gpp === null ? null : intake - gpp);
  const lastFigure = last ? [{ caption: lastCaption(last), value: `${formatGpp(last.gpp)} GPP` }] : [];
  return [...derivedFigures({ tempC, rhPct }, state.tempUnit), ...(depression.length > 0 ? depression : lastFigure)];
}

// The one-off unlock: free the first time, then from a credit, then bought.
import { accessTime } from "@restoration/core/access/entitlement";
import { editingDays } from "@restoration/core/access/jobAccess";
import { unlockFields, unlockRefusal } from "@restoration/core/access/unlocking";
import { productLabels } from "@restoration/core/protocol/billing";
import type { JobLog } from "@restoration/core/records/jobLog";
import { countOf } from "@restoration/core/records/labels";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { LockOpen } from "@/constants/icons";
import { useCompany } from "@/hooks/useCompany";
import { useAccess } from "@/hooks/useJobAccess";
import type { Plans } from "@/hooks/usePlans";
import { dateOf } from "@/services/billing/billingWords";
import { PlanCard } from "./PlanCard";

export function JobUnlockCard({ plans, log }: { plans: Plans; log: JobLog | undefined }) {
  const { entitlement, unavailable, busyWith } = plans;
  const free = !useCompany().freeUnlockUsed;
  const endsOn = useAccess((access) => dateOf(unlockFields("free", accessTime(access.now(), entitlement)).editUntil));
  const refusal = log ? unlockRefusal(log, entitlement)?.message : "Open a job's Report tab to unlock it.";
  const disabled = refusal !== undefined || busyWith !== undefined;
  const credit = entitlement.credits > 0;

  return (
    <PlanCard
      icon={LockOpen}
      title={productLabels.jobUnlock}
      detail="Once, for one job"
      price={plans.priceOf("jobUnlock")}
      benefits={[
        "Download its report now, and again at any time",
        `Edit it for ${editingDays} days${log ? `, until ${endsOn}` : ""}. Editing then locks`,
      ]}
    >
      <Notice
        tone={free ? "progress" : "neutral"}
        message={free ? "Your company's free unlock is available." : "The free unlock has been used."}
      />
      {credit && <Notice tone="progress" message={`${countOf(entitlement.credits, "credit")} left, already paid.`} />}
      <Notice tone={log ? "attention" : "neutral"} message={refusal} />
      {log && free && (
        <Button
          label="Use free unlock"
          busy={busyWith === "free"}
          disabled={disabled}
          onPress={() => plans.spend(log.job.id, "free")}
        />
      )}
      {log && (credit || entitlement.hasStore) && (
        <Button
          label={credit ? "Use a credit" : "Buy job unlock"}
          variant={free ? "secondary" : "primary"}
          busy={busyWith === "credit" || busyWith === "jobUnlock"}
          disabled={disabled || (!credit && unavailable !== null)}
          onPress={() =>
            credit ? plans.spend(log.job.id, "credit") : plans.buy({ product: "jobUnlock", jobId: log.job.id })
          }
        />
      )}
    </PlanCard>
  );
}

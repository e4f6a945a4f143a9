// The Unlock screen as a technician sees it: where things stand, and whom to ask.
import { hasOneOffUnlock } from "@restoration/core/access/jobAccess";
import { unlockRefusal } from "@restoration/core/access/unlocking";
import type { JobLog } from "@restoration/core/records/jobLog";
import { memberName } from "@restoration/core/records/labels";
import type { ReactNode } from "react";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { KeyRound } from "@/constants/icons";
import { useCompany } from "@/hooks/useCompany";
import { useAccess } from "@/hooks/useJobAccess";
import { useMembers } from "@/hooks/useMembers";
import { useReportAfterUnlock } from "@/hooks/useReportAfterUnlock";
import { JobStanding } from "./JobStanding";

export function TechnicianPlans({ header, log }: { header: ReactNode; log: JobLog | undefined }) {
  const company = useCompany();
  const members = useMembers();
  const { subscriptionActive, renewalFailed } = useAccess((access) => access.state.getState().entitlement);
  useReportAfterUnlock(log, true);
  const owner = members.filter(({ role }) => role === "owner").map(memberName)[0] ?? "the owner";
  const takesUnlock = log !== undefined && !hasOneOffUnlock(log.job);
  const free = takesUnlock && !company.freeUnlockUsed ? " The company's free unlock is available." : "";

  return (
    <Page header={header}>
      {log && <JobStanding job={log.job} subscribed={subscriptionActive} />}
      {renewalFailed && (
        <Notice
          tone="attention"
          message={`A renewal failed. Ask ${owner} to update the payment method in the store.`}
        />
      )}
      {!subscriptionActive && (
        <EmptyMessage
          icon={KeyRound}
          title={takesUnlock ? "Ask the owner to unlock this job" : "Ask the owner to subscribe"}
          message={`Only ${owner} can unlock jobs or subscribe.${free} It takes effect here at the next sync.`}
        />
      )}
      {takesUnlock && !subscriptionActive && <Notice message={unlockRefusal(log, { subscriptionActive })?.message} />}
    </Page>
  );
}

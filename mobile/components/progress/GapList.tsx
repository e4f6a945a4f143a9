// What an insurer would query, each row leading to its fix or a reason, and the reasons given so far.
import type { GapKind } from "@restoration/core/drying/gaps";
import type { JobLog } from "@restoration/core/records/jobLog";
import { useState } from "react";
import { AppText } from "@/components/shared/AppText";
import { BelowTheFold } from "@/components/shared/BelowTheFold";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { Check, CloudDownload, MessageSquareText } from "@/constants/icons";
import { useJobAccess } from "@/hooks/useJobAccess";
import { firstFew } from "./firstFew";
import { gapIcons } from "./gapIcons";
import { GapSheet } from "./GapSheet";
import { ReasonSheet, type Explained } from "./ReasonSheet";
import { useFix, type VisitUnderWay } from "./useFix";
import { useGaps } from "./useGaps";

interface Props {
  log: JobLog;
  title?: string;
  visit?: VisitUnderWay;
  /** How many gaps fit on the first screen, when the list is low on its page. */
  inView?: number;
}

export function GapList({ log, title, visit, inView = Infinity }: Props) {
  const { canEdit } = useJobAccess(log.job);
  const gaps = useGaps(log);
  const fix = useFix(log, visit);
  const [openKind, setOpenKind] = useState<GapKind>();
  const [explained, setExplained] = useState<Explained>();
  const opened = gaps?.find(({ kind }) => kind === openKind);
  // A colleague may settle it meanwhile, and it must not open by itself if it comes back.
  if (openKind && !opened) setOpenKind(undefined);

  return (
    <>
      <Card title={title}>
        {!gaps ? (
          <ListRow icon={CloudDownload} title="Not checked yet" detail="Some of this job has yet to reach this phone" />
        ) : gaps.length === 0 ? (
          <ListRow icon={Check} tone="progress" title="No gaps found" detail="Nothing is missing at this stage" />
        ) : (
          <AppText variant="detail" color="textSecondary">
            An insurer may ask about these. Put each right, or give a reason. None of them stops the report.
          </AppText>
        )}
        <BelowTheFold from={inView}>
          {gaps?.map(({ kind, title, facts }) => (
            <ListRow
              key={kind}
              tone="attention"
              icon={gapIcons[kind]}
              title={title}
              detail={firstFew(facts.map(({ label }) => label))}
              onPress={canEdit ? () => setOpenKind(kind) : undefined}
            />
          ))}
        </BelowTheFold>
      </Card>
      {log.reasons.length > 0 && (
        <Card title="Reasons given">
          {[...log.reasons].reverse().map((reason) => (
            <ListRow
              key={reason.id}
              icon={MessageSquareText}
              title={reason.text}
              detail={firstFew(reason.about.split("; "))}
              onPress={canEdit ? () => setExplained({ reason }) : undefined}
            />
          ))}
        </Card>
      )}
      {explained ? (
        <ReasonSheet log={log} {...explained} onClose={() => setExplained(undefined)} />
      ) : (
        opened && (
          <GapSheet
            gap={opened}
            onFix={(fact) => {
              setOpenKind(undefined);
              fix(fact.fix);
            }}
            onExplain={(facts) => setExplained({ gap: { ...opened, facts } })}
            onClose={() => setOpenKind(undefined)}
          />
        )
      )}
    </>
  );
}

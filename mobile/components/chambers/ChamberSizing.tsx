// A chamber's suggested equipment against what is placed, and the working behind it.
import { describeWetShare, sizingCaveat, sizingLines } from "@restoration/core/drying/describeSizing";
import { classOfShare, sizeChamber } from "@restoration/core/drying/sizing";
import type { JobLog } from "@restoration/core/records/jobLog";
import { Fragment, useMemo, useState } from "react";
import { AppText } from "@/components/shared/AppText";
import { FigureStrip } from "@/components/shared/FigureStrip";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { Sheet } from "@/components/shared/Sheet";
import { Calculator } from "@/constants/icons";
import { useCompany } from "@/hooks/useCompany";

export function ChamberSizing({ log: { job, rooms, equipment }, chamberId }: { log: JobLog; chamberId: string }) {
  const company = useCompany();
  const [isOpen, setOpen] = useState(false);
  const sizing = useMemo(
    () => sizeChamber({ job, rooms, equipment }, { id: chamberId }, company),
    [job, rooms, equipment, chamberId, company],
  );
  if (!sizing) return null;
  const lines = sizingLines(sizing, company.lengthUnit);
  const brief = lines.map(({ title, suggested, placed, working }) =>
    suggested
      ? `${title}: ${suggested} suggested; ${placed} placed`
      : `${title}: ${working[0]?.room ? "Needs the rooms' wet areas" : working[0]?.text}`,
  );
  const share = describeWetShare(sizing, company.lengthUnit);

  return (
    <>
      <ListRow icon={Calculator} title="Starting estimate" detail={brief.join("\n")} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Suggested equipment" onClose={() => setOpen(false)}>
          {lines.map(({ title, suggested, placed, working }) => (
            <Fragment key={title}>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              <FigureStrip
                figures={[
                  { caption: "Suggested", value: suggested ?? "Not known" },
                  { caption: "Placed", value: placed },
                ]}
              />
              {working.map(({ room, text }, index) => (
                <AppText key={index} variant="detail" color="textSecondary">
                  {room && <AppText variant="label">{`${room}: `}</AppText>}
                  {text}
                </AppText>
              ))}
            </Fragment>
          ))}
          {sizing.wet && (
            <AppText variant="detail">
              {`${share}. That is in the range of class ${classOfShare(sizing.wet.share)}. The job's class is yours to set.`}
            </AppText>
          )}
          <Notice message={sizingCaveat} />
        </Sheet>
      )}
    </>
  );
}

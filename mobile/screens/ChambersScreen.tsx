// The Chambers & Equipment tab.
import { equipmentUnits } from "@restoration/core/drying/equipmentTime";
import { useMemo, useState } from "react";
import { ChamberCard, type ChamberTask } from "@/components/chambers/ChamberCard";
import { ChamberSheet } from "@/components/chambers/ChamberSheet";
import { DayRuleSheet } from "@/components/chambers/DayRuleSheet";
import { DepartureSheet } from "@/components/chambers/DepartureSheet";
import { EquipmentTotals } from "@/components/chambers/EquipmentTotals";
import { PlacementSheet } from "@/components/chambers/PlacementSheet";
import { PlaceSheet } from "@/components/chambers/PlaceSheet";
import { RoomSheet } from "@/components/rooms/RoomSheet";
import { AddButton } from "@/components/shared/AddButton";
import { BelowTheFold } from "@/components/shared/BelowTheFold";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Page } from "@/components/shared/Page";
import { Fan } from "@/constants/icons";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useOpenJob } from "@/hooks/useJobLog";
import { useNow } from "@/hooks/useNow";

export function ChambersScreen() {
  const log = useOpenJob();
  const { canEdit } = useJobAccess(log.job);
  const { job, equipment } = log;
  const now = useNow();
  const units = useMemo(() => equipmentUnits({ job, equipment }, now), [job, equipment, now]);
  const [task, setTask] = useState<ChamberTask>();
  const sheet = { log, onClose: () => setTask(undefined) };

  return (
    <Page
      floating={<AddButton label="Add chamber" disabled={!canEdit} onPress={() => setTask({ sheet: "chamber" })} />}
    >
      {log.chambers.length === 0 && (
        <EmptyMessage
          icon={Fan}
          title="No chambers yet"
          message="Add one for each area that you dry on its own, then place equipment in it."
        />
      )}
      {units.length > 0 && (
        <EquipmentTotals
          {...{ log, units, canEdit }}
          onChangeRule={() => setTask({ sheet: "dayRule" })}
          onRemoveAll={() => setTask({ sheet: "departure" })}
        />
      )}
      <BelowTheFold from={2}>
        {log.chambers.map((chamber) => (
          <ChamberCard key={chamber.id} {...{ log, chamber, units, canEdit }} onOpen={setTask} />
        ))}
      </BelowTheFold>
      {task?.sheet === "chamber" && <ChamberSheet {...sheet} {...task} />}
      {task?.sheet === "room" && <RoomSheet {...sheet} {...task} />}
      {task?.sheet === "place" && <PlaceSheet {...sheet} {...task} />}
      {task?.sheet === "placement" && <PlacementSheet {...sheet} {...task} />}
      {task?.sheet === "dayRule" && <DayRuleSheet {...sheet} />}
      {task?.sheet === "departure" && <DepartureSheet {...sheet} {...task} />}
    </Page>
  );
}

// The days or points behind a gap. Each leads to a reading.
import { formatWeekday } from "@restoration/core/drying/calendar";
import type { Gap } from "@restoration/core/drying/gaps";
import type { JobLog } from "@restoration/core/records/jobLog";
import { AppText } from "@/components/shared/AppText";
import { ListRow } from "@/components/shared/ListRow";
import { Sheet } from "@/components/shared/Sheet";
import { chamberNameIn } from "@/services/editContext";
import { describeGap } from "./describeGap";

/** A placement with a mistyped year leaves thousands. */
const mostDaysListed = 60;

interface Props {
  log: JobLog;
  gap: Gap;
  onRead: (what: { pointId?: string; day?: string }) => void;
  onClose: () => void;
}

export function GapSheet({ log, gap, onRead, onClose }: Props) {
  return (
    <Sheet title={describeGap(gap, log.job).title} onClose={onClose}>
      <AppText variant="detail" color="textSecondary">
        {"days" in gap
          ? "Choose a day to enter the readings taken then. If nobody visited, say why in a note in Activity."
          : "Choose a point to read it. If its material was torn out, tap the pencil on its chart in Readings."}
      </AppText>
      {"days" in gap &&
        gap.days
          .slice(-mostDaysListed)
          .map((day) => <ListRow key={day} title={formatWeekday(day, log.job)} onPress={() => onRead({ day })} />)}
      {"points" in gap &&
        gap.points.map(({ id, name, chamberId }) => (
          <ListRow
            key={id}
            title={name}
            detail={chamberNameIn(log, chamberId)}
            onPress={() => onRead({ pointId: id })}
          />
        ))}
    </Sheet>
  );
}

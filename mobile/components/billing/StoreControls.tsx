// The test store's clock, and how it treats the next purchase and its notifications.
import { dayMs, hourMs } from "@restoration/core/drying/calendar";
import type { RequestOf } from "@restoration/core/protocol/endpoint";
import type { adjustPanelEndpoint, NextOutcome, NotificationWay } from "@restoration/core/protocol/testStore";
import { countOf } from "@restoration/core/records/labels";
import { format } from "date-fns/format";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Choice, type ChoiceOption } from "@/components/shared/Choice";
import { ListRow } from "@/components/shared/ListRow";
import { Row } from "@/components/shared/Row";
import { Clock } from "@/constants/icons";
import type { Panel } from "@/hooks/useTestStorePanel";

const outcomes: ChoiceOption<NextOutcome>[] = [
  { value: "paid", label: "Paid" },
  { value: "pending", label: "Pending" },
  { value: "cancelled", label: "Cancelled" },
  { value: "refused", label: "Refused" },
  { value: "offline", label: "Offline" },
  { value: "errorButCharged", label: "Error, but charged" },
];

const ways: ChoiceOption<NotificationWay>[] = [
  { value: "once", label: "Once" },
  { value: "twice", label: "Twice" },
  { value: "late", label: "Late" },
  { value: "never", label: "Never" },
];

const stepsInDays = [1, 7, 29];

interface Props {
  panel: Panel;
  disabled: boolean;
  onAdjust: (change: RequestOf<typeof adjustPanelEndpoint>["body"]) => void;
}

export function StoreControls({ panel, disabled, onAdjust }: Props) {
  const daysAhead = Math.round(panel.offsetMs / dayMs);
  return (
    <>
      <Card title="Company clock">
        <ListRow
          icon={Clock}
          title={format(panel.now, "MMM d, yyyy, h:mm a")}
          detail={daysAhead > 0 ? `${countOf(daysAhead, "day")} ahead` : "The real time"}
        />
        <Row wrap>
          {stepsInDays.map((days) => (
            <Button
              key={days}
              compact
              variant="secondary"
              label={`+${countOf(days, "day")}`}
              disabled={disabled}
              onPress={() => onAdjust({ advanceHours: (days * dayMs) / hourMs })}
            />
          ))}
        </Row>
        <AppText variant="detail" color="textSecondary">
          It moves only locks and the store, for the whole company, and cannot be put back.
        </AppText>
      </Card>
      <Card title="Next purchase">
        <Choice
          variant="chips"
          label="Next purchase"
          options={outcomes}
          value={panel.nextOutcome}
          disabled={disabled}
          onChange={(nextOutcome) => onAdjust({ nextOutcome })}
        />
      </Card>
      <Card title="Notifications to the server">
        <Choice
          label="Notifications to the server"
          options={ways}
          value={panel.notifications}
          disabled={disabled}
          onChange={(notifications) => onAdjust({ notifications })}
        />
        <AppText variant="detail" color="textSecondary">
          Late ones wait until you choose Once or Twice, and then come newest first.
        </AppText>
      </Card>
    </>
  );
}

// One purchase as the test store sees it: its charges, and what can be done to it.
import { productLabels } from "@restoration/core/protocol/billing";
import type { StoreAction } from "@restoration/core/protocol/testStore";
import { AppText } from "@/components/shared/AppText";
import { Badge } from "@/components/shared/Badge";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Row } from "@/components/shared/Row";
import type { Tone } from "@/constants/theme";
import type { Panel } from "@/hooks/useTestStorePanel";
import { dateOf } from "@/services/billing/billingWords";

type Purchase = Panel["purchases"][number];

const statusLooks: Record<Purchase["status"], { label: string; tone: Tone }> = {
  pending: { label: "Pending", tone: "neutral" },
  declined: { label: "Declined", tone: "neutral" },
  paid: { label: "Paid", tone: "progress" },
  active: { label: "Active", tone: "progress" },
  cancelled: { label: "Cancelled", tone: "neutral" },
  grace: { label: "In grace", tone: "attention" },
  hold: { label: "On hold", tone: "attention" },
  expired: { label: "Expired", tone: "neutral" },
};

const actionLabels: Record<StoreAction, string> = {
  approve: "Approve",
  decline: "Decline",
  cancel: "Cancel renewal",
  failRenewal: "Fail next renewal",
  fixPayment: "Fix payment",
  expire: "Expire now",
  refund: "Refund",
};

interface Props {
  purchase: Purchase;
  disabled: boolean;
  onAction: (action: StoreAction) => void;
}

export function StorePurchaseCard({
  purchase: { product, price, status, charges, actions },
  disabled,
  onAction,
}: Props) {
  const look = charges.at(-1)?.refundedAt ? ({ label: "Refunded", tone: "attention" } as const) : statusLooks[status];
  return (
    <Card title={productLabels[product]} action={<Badge {...look} />}>
      {charges.map(({ id, paidAt, until, refundedAt }) => (
        <AppText key={id} variant="detail" color="textSecondary">
          {price} on {dateOf(paidAt)}
          {refundedAt ? `, refunded ${dateOf(refundedAt)}` : until && `, until ${dateOf(until)}`}
        </AppText>
      ))}
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action) => (
            <Button
              key={action}
              compact
              variant="secondary"
              label={actionLabels[action]}
              disabled={disabled}
              onPress={() => onAction(action)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

// The company's payments and what each gave, newest first.
import { productLabels } from "@restoration/core/protocol/billing";
import { memo, useState } from "react";
import { Badge } from "@/components/shared/Badge";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { useJobName } from "@/hooks/useJobName";
import type { Plans } from "@/hooks/usePlans";
import { dateOf } from "@/services/billing/billingWords";

type Payment = NonNullable<Plans["overview"]>["payments"][number];

const pageSize = 10;

const PaymentRow = memo(function PaymentRow({ product, paidAt, until, refundedAt, jobId, granted }: Payment) {
  const jobName = useJobName(jobId);
  const when = until ? `${dateOf(paidAt)} to ${dateOf(until)}` : dateOf(paidAt);
  const credit = !until && !jobId && <Badge tone="progress" label="Credit" />;
  return (
    <ListRow
      title={productLabels[product]}
      detail={[granted && "Granted", when, jobName].filter(Boolean).join(" · ")}
      trailing={refundedAt ? <Badge tone="attention" label="Refunded" /> : credit}
    />
  );
});

export function PaymentList({ payments }: { payments: Payment[] }) {
  const [shown, setShown] = useState(pageSize);
  if (payments.length === 0) return null;
  return (
    <Card title="Purchases">
      {payments.slice(0, shown).map((payment) => (
        <PaymentRow key={payment.id} {...payment} />
      ))}
      {shown < payments.length && (
        <Button compact variant="link" label="Show earlier purchases" onPress={() => setShown(shown + pageSize)} />
      )}
    </Card>
  );
}

import { productLabels } from "@restoration/core/protocol/billing";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { CalendarSync } from "@/constants/icons";
import type { Plans } from "@/hooks/usePlans";
import { describeSubscription } from "@/services/billing/billingWords";
import { PlanCard } from "./PlanCard";

const benefits = ["Download the report of every job, for the whole company", "Edit every job for as long as it runs"];

export function SubscriptionCard({ plans, isOnlyOffer }: { plans: Plans; isOnlyOffer: boolean }) {
  const { entitlement, overview, unavailable, busyWith } = plans;
  const status = overview?.subscription;
  const { subscriptionActive: active, hasStore } = entitlement;

  return (
    <PlanCard
      icon={CalendarSync}
      title={productLabels.monthly}
      detail={hasStore ? "Every month" : "By the month"}
      price={plans.priceOf("monthly")}
      benefits={benefits}
    >
      <Notice
        tone={entitlement.renewalFailed || status === "hold" ? "attention" : active ? "progress" : "neutral"}
        message={describeSubscription(entitlement, status)}
      />
      {!active && hasStore && (
        <Button
          label="Subscribe monthly"
          variant={isOnlyOffer ? "primary" : "secondary"}
          busy={busyWith === "monthly"}
          disabled={busyWith !== undefined || unavailable !== null || status === "hold"}
          onPress={() => plans.buy({ product: "monthly" })}
        />
      )}
      <AppText variant="detail" color="textSecondary">
        {hasStore && "It renews every month until you cancel it in the store. "}When it ends, jobs without an unlock of
        their own lock for editing and download. Nothing is deleted.
      </AppText>
    </PlanCard>
  );
}

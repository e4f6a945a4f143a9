// The Unlock screen as the owner sees it.
import { useNavigation } from "@react-navigation/native";
import { hasOneOffUnlock } from "@restoration/core/access/jobAccess";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { ReactNode } from "react";
import { Linking, StyleSheet } from "react-native";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { ListRow } from "@/components/shared/ListRow";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { Row } from "@/components/shared/Row";
import { FlaskConical, Hourglass, WifiOff } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { usePlans, type Plans } from "@/hooks/usePlans";
import { useReportAfterUnlock } from "@/hooks/useReportAfterUnlock";
import { connectToVerify } from "@/services/billing/billingResults";
import { JobStanding } from "./JobStanding";
import { JobUnlockCard } from "./JobUnlockCard";
import { PaymentList } from "./PaymentList";
import { SubscriptionCard } from "./SubscriptionCard";

/** One message at a time: money in transit comes first, then the last tap's result, then why nothing can be bought. */
function noticeFor({ confirming, pending, error, news, offline, unavailable, reload, entitlement, overview }: Plans) {
  if (confirming) {
    return <Notice icon={Hourglass} message="Your payment is being confirmed. There is no need to pay again." />;
  }
  if (error) return <Notice tone="attention" message={error} />;
  if (news) return <Notice tone="progress" message={news} />;
  if (pending.length > 0) {
    return <Notice icon={Hourglass} message="A payment is waiting for approval. It takes effect once approved." />;
  }
  if (offline) {
    return <Notice icon={WifiOff} message={connectToVerify().message} action={{ label: "Retry", onPress: reload }} />;
  }
  if (!entitlement.hasStore) {
    const contact = overview?.billingContact ?? "whoever runs your server";
    return <Notice message={`Nothing is sold in this app. For job unlocks or a subscription, ask ${contact}.`} />;
  }
  return unavailable && <Notice message={unavailable} />;
}

export function OwnerPlans({ header, log }: { header: ReactNode; log: JobLog | undefined }) {
  const navigation = useNavigation();
  const plans = usePlans();
  const { overview, entitlement, busyWith } = plans;
  const subscribed = entitlement.subscriptionActive;
  const offersUnlock = !subscribed && !(log && hasOneOffUnlock(log.job));
  const link = useAction((url: string) => Linking.openURL(url));
  const policies = Object.entries({ Terms: overview?.termsUrl, Privacy: overview?.privacyUrl });
  const notice = noticeFor(plans);
  const openReport = useReportAfterUnlock(log, busyWith === undefined);
  const toReport = log && subscribed && <Button label="Open report" onPress={() => openReport(false)} />;

  return (
    <Page
      header={header}
      footer={
        (notice || toReport) && (
          <>
            {notice}
            {toReport}
          </>
        )
      }
    >
      {log && <JobStanding job={log.job} subscribed={subscribed} />}
      {offersUnlock && <JobUnlockCard plans={plans} log={log} />}
      <SubscriptionCard plans={plans} isOnlyOffer={!offersUnlock || !log} />
      {entitlement.hasStore && (
        <Button
          label="Restore purchases"
          variant="secondary"
          busy={busyWith === "restore"}
          disabled={busyWith !== undefined || plans.unavailable !== null}
          onPress={plans.restore}
        />
      )}
      {overview && <PaymentList payments={overview.payments} />}
      {plans.priceOf("monthly") && (
        <Card>
          <ListRow
            icon={FlaskConical}
            title="Test store"
            detail="No money is taken. Choose outcomes, refund, or advance the clock."
            onPress={() => navigation.navigate("TestStore")}
          />
        </Card>
      )}
      <Row style={styles.policies}>
        {policies.map(
          ([label, url]) =>
            url && <Button key={label} compact variant="link" label={label} onPress={() => link.run(url)} />,
        )}
      </Row>
      <Notice tone="attention" message={link.error} />
    </Page>
  );
}

const styles = StyleSheet.create({
  policies: { justifyContent: "center" },
});

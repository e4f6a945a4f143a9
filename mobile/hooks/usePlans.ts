// Everything that the Unlock screen knows and does.
import { useFocusEffect } from "@react-navigation/native";
import type { Order } from "@restoration/core/protocol/billing";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";
import { connectToVerify } from "@/services/billing/billingResults";
import { describeOutcome, describeRestore } from "@/services/billing/billingWords";
import { useAction } from "./useAction";
import { useSyncState } from "./useSyncState";
import { useWorkspace } from "./useWorkspace";

export const billingQueries = { queryKey: ["billing"] };

type Step = "free" | "credit" | "restore" | Order["product"];

export function usePlans() {
  const { purchases, access, sync } = useWorkspace();
  const client = useQueryClient();
  const entitlement = useStore(access.state, (cached) => cached.entitlement);
  const syncedAt = useSyncState((state) => state.lastSuccessAt);
  const payments = useStore(purchases.state);
  const products = useQuery({ queryKey: [...billingQueries.queryKey, "products"], queryFn: purchases.getProducts });
  const overview = useQuery({ queryKey: [...billingQueries.queryKey, "overview"], queryFn: purchases.readOverview });
  const [step, setStep] = useState<Step>();
  const [result, setResult] = useState<{ news: string | null; subscribed: boolean; syncedAt: number | null }>();

  useEffect(() => {
    purchases.wake();
    return purchases.state.subscribe((now, before) => {
      if (before.confirming && !now.confirming) void client.invalidateQueries(billingQueries);
    });
  }, [purchases, client]);

  // A sync shows that the connection is back, and may have brought a grant or a refund.
  useEffect(
    () =>
      sync.state.subscribe((now, before) => {
        if (now.lastSuccessAt !== before.lastSuccessAt)
          void client.invalidateQueries(billingQueries, { cancelRefetch: false });
      }),
    [sync, client],
  );
  useFocusEffect(useCallback(() => () => setResult(undefined), []));

  const { run, busy, error } = useAction(async (next: Step, work: () => Promise<string | null>) => {
    setStep(next);
    setResult(undefined);
    let news: string | null = null;
    try {
      news = await work();
      return news !== describeOutcome("cancelled");
    } finally {
      const subscribed = access.state.getState().entitlement.subscriptionActive;
      setResult({ news, subscribed, syncedAt: sync.state.getState().lastSuccessAt });
      void client.invalidateQueries(billingQueries);
    }
  });
  // What a tap led to is no longer true once the subscription has started or ended since.
  const isCurrent = result?.subscribed === entitlement.subscriptionActive;
  const hasReconnected = error === connectToVerify().message && result?.syncedAt !== syncedAt;

  const offered = products.data?.outcome === "done" ? products.data.value : undefined;
  return {
    entitlement,
    ...payments,
    overview: overview.data,
    offline: products.data?.outcome === "offline",
    /** The store's reason, when it sells nothing. */
    unavailable: products.data?.outcome === "refused" ? products.data.reason : null,
    priceOf: (product: Order["product"]) => offered?.find(({ id }) => id === product)?.price,
    reload: () => void client.invalidateQueries(billingQueries),
    busyWith: busy ? step : undefined,
    error: isCurrent && !hasReconnected ? error : null,
    news: isCurrent ? result.news : null,
    spend: (jobId: string, source: "free" | "credit") =>
      run(source, () => purchases.unlock(jobId, source).then(() => describeOutcome("unlock"))),
    buy: (order: Order) => run(order.product, () => purchases.buy(order).then(describeOutcome)),
    restore: () => run("restore", () => purchases.restore().then(describeRestore)),
  };
}

export type Plans = ReturnType<typeof usePlans>;

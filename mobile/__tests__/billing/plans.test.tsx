// States of the Unlock screen that a trial server does not easily reach.
import { NavigationContainer } from "@react-navigation/native";
import { neverSubscribed } from "@restoration/core/access/entitlement";
import { assembleJobLog } from "@restoration/core/records/jobLog";
import { sampleRecord, sampleTime } from "@restoration/core/testing/sampleRecords";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createStore } from "zustand/vanilla";
import { OwnerPlans } from "@/components/billing/OwnerPlans";
import { CompanyContext } from "@/hooks/useCompany";
import { WorkspaceContext } from "@/hooks/useWorkspace";
import { createAccessService } from "@/services/access/createAccessService";

const Stack = createNativeStackNavigator();
const company = sampleRecord("company");
const log = assembleJobLog([sampleRecord("job"), sampleRecord("photo")]);
const none = { ...neverSubscribed(company.id), lastVerifiedAt: sampleTime };
const period = { from: "2026-12-01T12:00:00.000Z", until: "2027-01-10T12:00:00.000Z" };
const subscribed = { ...none, subscriptionActive: true, willRenew: true, expiresAt: period.until, periods: [period] };
const onSale = { outcome: "done", value: [{ id: "monthly", price: "€45,00" }] };

async function show({ entitlement = none, products = onSale, buy = undefined, ready = "€45,00", ...overview } = {}) {
  const now = Date.parse(sampleTime);
  const access = await createAccessService({
    identity: { companyId: company.id },
    database: { read: async () => ({ entitlement, receivedAt: now, latestSeenAt: now }) },
    clock: { now: () => now, schedule: () => jest.fn() },
    sync: { onReply: jest.fn() },
  });
  const purchases = {
    state: createStore(() => ({ confirming: false, pending: [] })),
    wake: jest.fn(),
    buy,
    getProducts: async () => products,
    readOverview: async () => ({ entitlement, subscription: null, payments: [], ...overview }),
  };
  const sync = { state: createStore(() => ({ lastSuccessAt: now })) };
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}>
      <WorkspaceContext value={{ access, purchases, sync }}>
        <CompanyContext value={{ company, records: [] }}>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Unlock">{() => <OwnerPlans header={null} log={log} />}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </CompanyContext>
      </WorkspaceContext>
    </QueryClientProvider>,
  );
  await screen.findByText(ready);
  return { access, purchases };
}

const button = (name) => screen.getByRole("button", { name });

test("with no store, nothing is on sale, and it says whom to ask", async () => {
  const products = { outcome: "refused", reason: "Purchases are unavailable" };
  await show({ entitlement: { ...none, hasStore: false }, products, billingContact: "Pat", ready: /ask Pat\.$/ });
  expect(screen.queryByRole("button", { name: /Buy|Subscribe|Restore|Test store/ })).toBeNull();
  expect(button("Use free unlock")).toBeEnabled();
});

test("only the policies that are configured are linked", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await show({ termsUrl: "https://example.com/terms" });
  const terms = await screen.findByRole("button", { name: "Terms" });
  await act(async () => fireEvent.press(terms));
  expect(openURL).toHaveBeenCalledWith("https://example.com/terms");
  expect(screen.queryByRole("button", { name: "Privacy" })).toBeNull();
});

test("a payment in transit is shown until it is confirmed", async () => {
  const { purchases } = await show();
  act(() => purchases.state.setState({ confirming: true }));
  expect(screen.getByText(/being confirmed/)).toBeOnTheScreen();
  await act(async () => purchases.state.setState({ confirming: false }));
  expect(screen.queryByText(/being confirmed/)).toBeNull();
});

test("in grace it gives the date to fix the payment by", async () => {
  await show({ entitlement: { ...subscribed, renewalFailed: true }, subscription: "grace" });
  expect(await screen.findByText(/A renewal failed.*by Jan 1[01], 2027/)).toBeOnTheScreen();
});

test("on hold it does not offer a second subscription", async () => {
  await show({ entitlement: { ...none, expiresAt: period.from }, subscription: "hold" });
  await screen.findByText(/^On hold since/);
  expect(button("Subscribe monthly")).toBeDisabled();
});

test("the news of a subscription goes when the subscription does", async () => {
  const buy = jest.fn();
  const { access } = await show({ buy });
  buy.mockImplementation(async () => (access.state.setState({ entitlement: subscribed }), "subscription"));
  await act(async () => fireEvent.press(button("Subscribe monthly")));
  expect(screen.getByText(/^Subscribed\./)).toBeOnTheScreen();
  await act(async () => access.state.setState({ entitlement: none }));
  expect(screen.queryByText(/^Subscribed\./)).toBeNull();
});

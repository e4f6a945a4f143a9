import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { ConfirmProvider } from "@/components/shared/ConfirmDialog";
import { QueryProvider } from "@/components/shared/QueryProvider";
import { SessionGate } from "@/navigation/SessionGate";
import { watchLinks } from "@/platform/links";
import { tokenVault } from "@/platform/tokenVault";
import { appSession } from "@/stores/appSession";

jest.mock("@/platform/links", () => ({ watchLinks: jest.fn(), openInApp: null }));
jest.mock("@/platform/tokenVault", () => ({
  tokenVault: { read: jest.fn(), write: jest.fn() },
  workspaceListVault: { read: jest.fn(), write: jest.fn() },
}));
jest.mock("@/platform/deviceWorkspace", () => ({
  openDeviceWorkspace: async (identity) => ({
    identity,
    sync: { state: { getState: () => ({}), subscribe: () => () => {} } },
    close() {},
  }),
}));
jest.mock("@/components/photos/LogoField", () => ({ LogoField: () => null }));

const signInOf = (email, userId) => ({
  accessToken: `access of ${email}`,
  refreshToken: `refresh of ${email}`,
  account: {
    userId,
    email,
    emailProven: true,
    hasPassword: true,
    membership: { companyId: "00000000-0000-4000-8000-000000000009", role: "technician" },
    formerCompanyIds: [],
    invitations: [],
  },
});
const pat = signInOf("pat@example.com", "00000000-0000-4000-8000-000000000001");
const lee = signInOf("lee@example.com", "00000000-0000-4000-8000-000000000002");
const openLink = () =>
  act(() =>
    watchLinks.mock.lastCall[0]("restorationjobs://sign-in#reason=invitation&email=lee%40example.com&token=abc"),
  );

global.fetch = jest.fn();

beforeEach(async () => {
  fetch.mockReset().mockImplementation(async (url) => ({
    status: 200,
    text: async () => JSON.stringify(url.endsWith("/redeem") ? lee : {}),
  }));
  tokenVault.read.mockResolvedValue(JSON.stringify(pat));
  await appSession().session.load();
  render(
    <QueryProvider>
      <ConfirmProvider>
        <SessionGate>
          <Text>The jobs</Text>
        </SessionGate>
      </ConfirmProvider>
    </QueryProvider>,
  );
  await screen.findByText("The jobs");
});

test("a deep link for someone else warns first, and going back leaves the user signed in with nothing sent", async () => {
  await openLink();
  expect(screen.getByText(/This signs out pat@example.com/)).toBeVisible();
  expect(screen.queryByText("The jobs")).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "Back" }));
  expect(screen.getByText("The jobs")).toBeVisible();
  expect(fetch).not.toHaveBeenCalled();
});

test("a deep link is redeemed on the tap, and its user's workspace takes over", async () => {
  await openLink();
  fireEvent.press(screen.getByRole("button", { name: "Continue" }));
  await screen.findByText("The jobs");
  expect(JSON.parse(fetch.mock.calls[0][1].body)).toMatchObject({ email: "lee@example.com", proof: { token: "abc" } });
  expect((await appSession().workspaces.current()).identity.userId).toBe(lee.account.userId);
  expect(tokenVault.write).toHaveBeenLastCalledWith(expect.stringContaining(lee.refreshToken));
});

test("signing out of jobs that cannot be opened warns that work may not be sent", async () => {
  await act(async () => appSession().workspaces.state.setState({ workspace: null, failure: new Error("Unreadable") }));
  fireEvent.press(screen.getByText("Sign out"));
  expect(await screen.findByText("Sign out with work that may not be sent?")).toBeVisible();
});

import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { readPosition } from "@/platform/location";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const site = { lat: 41.5, lng: -87.25 };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
});

test("gives the position, without asking to turn on a location service", async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: site.lat, longitude: site.lng } });
  expect(await readPosition()).toEqual(site);
  expect(getCurrentPositionAsync.mock.lastCall).toMatchObject([{ mayShowUserSettingsDialog: false }]);
});

test("asks for no position once permission is denied", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: "denied" });
  expect(await readPosition()).toBe("denied");
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("location services being off is not a crash", async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error("Location services are disabled"));
  expect(await readPosition()).toBe("unavailable");
});

test("gives up on a fix that never comes", async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const reading = readPosition();
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await reading).toBe("unavailable");
});

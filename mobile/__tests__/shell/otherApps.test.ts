import { Linking, Platform } from "react-native";
import { openDialler, openInMaps } from "@/platform/otherApps";

test("an address reaches the phone's maps as text alone", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  expect(await openInMaps("1 Example St #4\n&z=1 (rear)")).toBe(true);
  const start = Platform.OS === "ios" ? "https://maps.apple.com/" : "geo:0,0";
  expect(openURL).toHaveBeenLastCalledWith(`${start}?q=1%20Example%20St%20%234%20%26z%3D1%20%28rear%29`);
});

test("a device with no dialler says so", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockRejectedValue(new Error("No app"));
  expect(await openDialler("+15550100")).toBe(false);
  expect(openURL).toHaveBeenLastCalledWith("tel:+15550100");
});

// Hands an address or a number to the phone's own maps and dialler.
import { Linking, Platform } from "react-native";

/** Android reads what is in brackets as the label of a pin. */
const asQuery = (text: string) =>
  encodeURIComponent(text.replace(/\s+/g, " ")).replaceAll("(", "%28").replaceAll(")", "%29");

const mapSearch = () =>
  Platform.select({
    ios: "https://maps.apple.com/?q=",
    android: "geo:0,0?q=",
    default: "https://www.google.com/maps/search/?api=1&query=",
  });

/** Each resolves to false where the device has no app for it. */
const open = (url: string) =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

export const openInMaps = (address: string) => open(mapSearch() + asQuery(address));

/** Takes what `phoneNumberIn` gives. */
export const openDialler = (number: string) => open(`tel:${number}`);

// On a phone, importing the pages gives only Expo's small stand-in, which loads them in a WebView.
import { StyleSheet } from "react-native";
import PdfPages, { type PdfPagesProps } from "./PdfPages";

// The pages scroll inside the WebView, which itself stays still and fills its parent.
const webView = { scrollEnabled: false, bounces: false, containerStyle: StyleSheet.absoluteFill };

export const PdfView = (props: PdfPagesProps) => <PdfPages {...props} dom={webView} />;

// On a phone, importing the pages gives only Expo's small stand-in, which loads them in a WebView.
import PdfPages, { type PdfPagesProps } from "./PdfPages";

export const PdfView = (props: PdfPagesProps) => <PdfPages {...props} dom={{ scrollEnabled: false, bounces: false }} />;

import { AppText } from "@/components/shared/AppText";
import { ProgressBar } from "@/components/shared/ProgressBar";
import type { ReportProgress } from "@/services/reports/gatherPictures";

/** Each step's words, and the part of the bar that it covers. */
const steps = {
  checking: { words: "Checking for changes", from: 0.02, until: 0.02 },
  fetching: { words: "Downloading photos", from: 0.02, until: 0.25 },
  sizing: { words: "Preparing photos", from: 0.25, until: 0.75 },
  printing: { words: "Laying out the pages", from: 0.75, until: 0.75 },
  saving: { words: "Saving the PDF", from: 0.95, until: 0.95 },
};

export function ReportProgressBar({ progress }: { progress: ReportProgress }) {
  const { words, from, until } = steps[progress.step];
  const counted = "done" in progress;
  return (
    <>
      <AppText variant="label">{counted ? `${words}, ${progress.done} of ${progress.total}` : `${words}…`}</AppText>
      <ProgressBar
        label="Generating the report"
        fraction={from + (until - from) * (counted ? progress.done / progress.total : 0)}
      />
    </>
  );
}

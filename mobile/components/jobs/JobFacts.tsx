import { formatDateTime, formatDay, zoneName } from "@restoration/core/drying/calendar";
import { formatInterval, type Job } from "@restoration/core/records/job";
import { categoryLabels, waterClassLabels } from "@restoration/core/records/labels";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/shared/AppText";
import { space } from "@/constants/theme";
import { positionText } from "./jobLooks";

// An insurer asks for these, so their absence is shown. Other empty details are left out.
const notSet = "Not set";

/** About what the header can show on a small phone. */
const headerCharacters = 16;

const factsOf = (job: Job) => ({
  Client: job.clientName.length > headerCharacters && job.clientName,
  "Client contact": job.clientContact,
  "Site address": job.address,
  "GPS position": job.lat !== null && job.lng !== null && positionText(job.lat, job.lng),
  "Time zone": zoneName(job.timeZone),
  "Loss date": job.lossDate ? formatDay(job.lossDate) : notSet,
  "Loss category": job.category ? `${job.category} · ${categoryLabels[job.category]}` : notSet,
  "Water class": job.waterClass ? `${job.waterClass} · ${waterClassLabels[job.waterClass]}` : notSet,
  "Cause of loss": job.cause,
  Visits: job.visitIntervalDays > 1 && formatInterval(job.visitIntervalDays),
  "Job number": job.jobNumber,
  "First contact": job.firstContactAt && formatDateTime(job.firstContactAt, job.timeZone),
  Arrival: job.arrivedAt && formatDateTime(job.arrivedAt, job.timeZone),
  Insurer: job.insurer,
  "Claim number": job.claimNumber,
  "Policy number": job.policyNumber,
  Adjuster: job.adjuster,
  Notes: job.notes,
});

export function JobFacts({ job }: { job: Job }) {
  return Object.entries(factsOf(job)).map(([caption, value]) =>
    value ? (
      <View key={caption} style={styles.fact}>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <AppText selectable color={value === notSet ? "textSecondary" : "text"}>
          {value}
        </AppText>
      </View>
    ) : null,
  );
}

const styles = StyleSheet.create({
  fact: { gap: space.xxs },
});

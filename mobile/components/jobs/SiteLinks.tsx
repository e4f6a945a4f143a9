import { phoneNumberIn } from "@restoration/core/input/phoneNumber";
import type { Job } from "@restoration/core/records/job";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/shared/Button";
import { Notice } from "@/components/shared/Notice";
import { Row } from "@/components/shared/Row";
import { MapPin, Phone } from "@/constants/icons";
import { openDialler, openInMaps } from "@/platform/otherApps";

/** The way to the site, and a call to the client if their contact holds a number. */
export function SiteLinks({ job }: { job: Job }) {
  const [failure, setFailure] = useState<{ jobId: string; message: string }>();
  const number = phoneNumberIn(job.clientContact);
  const follow = async (opening: Promise<boolean>, message: string) =>
    setFailure((await opening) ? undefined : { jobId: job.id, message });
  const looks = { compact: true, variant: "secondary", style: styles.link } as const;
  return (
    <>
      <Row>
        <Button
          {...looks}
          icon={MapPin}
          label="Map"
          aria-label={`Map of ${job.address}`}
          onPress={() => void follow(openInMaps(job.address), "This device has no maps app.")}
        />
        {number && (
          <Button
            {...looks}
            icon={Phone}
            label="Call"
            aria-label={`Call ${number}`}
            onPress={() => void follow(openDialler(number), `This device cannot call. The number is ${number}.`)}
          />
        )}
      </Row>
      <Notice tone="attention" message={failure?.jobId === job.id ? failure.message : null} />
    </>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });

import { dayOf, formatDateTime } from "@restoration/core/drying/calendar";
import type { JobLog } from "@restoration/core/records/jobLog";
import type { SignedForm } from "@restoration/core/records/signedForm";
import { isOvertaken, overtakenNote, signersOf } from "@restoration/core/signing/standing";
import { useState } from "react";
import { JobScreen } from "@/components/readings/JobScreen";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { Header } from "@/components/shared/Header";
import { Loading } from "@/components/shared/Loading";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { FormText } from "@/components/signing/FormText";
import { PaperPages } from "@/components/signing/PaperPages";
import { SignatureDrawing } from "@/components/signing/SignatureDrawing";
import { VoidSheet } from "@/components/signing/VoidSheet";
import { Check, Share } from "@/constants/icons";
import { useAction } from "@/hooks/useAction";
import { useCompany } from "@/hooks/useCompany";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { ScreenProps } from "@/navigation/routes";
import { shareCopy } from "@/services/signing/shareCopy";

const title = "Signed form";

export function SignedFormScreen(props: ScreenProps<"SignedForm">) {
  const { jobId, formId } = props.route.params;
  return (
    <JobScreen jobId={jobId} title={title}>
      {(log) => {
        const form = log.signedForms.find(({ id }) => id === formId);
        if (form) return <Signed log={log} form={form} {...props} />;
        return (
          <Page header={<Header title={title} onBack={props.navigation.goBack} />}>
            <Loading />
          </Page>
        );
      }}
    </JobScreen>
  );
}

function Signed({ log, form, navigation }: ScreenProps<"SignedForm"> & { log: JobLog; form: SignedForm }) {
  const { id: jobId, timeZone } = log.job;
  const { photos, printing } = useWorkspace();
  const { lengthUnit } = useCompany();
  const [isVoiding, setVoiding] = useState(false);
  const share = useAction(() => shareCopy({ photos, printing }, log, form, lengthUnit));
  const { voidedAt, voidReason, signedAt, photoIds } = form;

  const footer = !voidedAt && (
    <>
      <Notice tone="attention" message={share.error} />
      <Button icon={Share} label="Share customer's copy" busy={share.busy} onPress={share.run} />
      <Button compact variant="secondary" label="Done" onPress={navigation.goBack} />
    </>
  );
  return (
    <Page header={<Header title={title} subtitle={log.job.clientName} onBack={navigation.goBack} />} footer={footer}>
      {voidedAt ? (
        <Notice tone="attention" message={`Voided on ${formatDateTime(voidedAt, timeZone)}: ${voidReason}`} />
      ) : (
        <Notice
          tone="progress"
          icon={Check}
          message={`Signed by ${form.customerName} on ${formatDateTime(signedAt, timeZone)}.`}
        />
      )}
      {isOvertaken(form, log) && <Notice tone="attention" message={overtakenNote} />}
      {photoIds.length > 0 ? (
        <Card title="Signed on paper">
          <PaperPages
            log={log}
            photoIds={photoIds}
            action={(photoId, page) => (
              <Button
                compact
                variant="link"
                label="View"
                aria-label={`View ${page}`}
                onPress={() => navigation.navigate("PhotoViewer", { jobId, photoId })}
              />
            )}
          />
        </Card>
      ) : (
        <FormText form={form} day={dayOf(signedAt, timeZone)} />
      )}
      {signersOf(form).map(({ role, name, strokes }) => (
        <Card key={role} title={role}>
          <SignatureDrawing path={strokes} label={`${role}'s signature`} />
          <AppText variant="strong">{name}</AppText>
        </Card>
      ))}
      {!voidedAt && <Button variant="danger" label="Void this form" onPress={() => setVoiding(true)} />}
      {isVoiding && <VoidSheet log={log} signed={form} onClose={() => setVoiding(false)} />}
    </Page>
  );
}

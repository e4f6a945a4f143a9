import type { JobLog } from "@restoration/core/records/jobLog";
import { formTitles, type FormType } from "@restoration/core/records/signedForm";
import { standingForm } from "@restoration/core/signing/standing";
import { starterAdvice } from "@restoration/core/signing/wording";
import { JobScreen } from "@/components/readings/JobScreen";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { EmptyMessage } from "@/components/shared/EmptyMessage";
import { Header } from "@/components/shared/Header";
import { Notice } from "@/components/shared/Notice";
import { Page } from "@/components/shared/Page";
import { FormRow } from "@/components/signing/FormRow";
import { Camera, Signature } from "@/constants/icons";
import { useCompany } from "@/hooks/useCompany";
import { useJobAccess } from "@/hooks/useJobAccess";
import { useWorkspace } from "@/hooks/useWorkspace";
import type { ScreenProps } from "@/navigation/routes";

const purposes: Record<FormType, string> = {
  authorization: "Have the customer sign before work begins. No connection is needed.",
  certificate: "Sign it with the customer once the last readings are in and the equipment is out.",
};

/** A job's forms of one type, and the two ways to add one. */
export function FormsScreen(props: ScreenProps<"Forms">) {
  return (
    <JobScreen jobId={props.route.params.jobId} title="Forms">
      {(log) => <Forms log={log} {...props} />}
    </JobScreen>
  );
}

function Forms({ log, navigation, route: { params } }: ScreenProps<"Forms"> & { log: JobLog }) {
  const { jobId, type } = params;
  const { canEdit, lockReason } = useJobAccess(log.job);
  const isOwner = useWorkspace().identity.role === "owner";
  const isStarterText = !useCompany()[`${type}Wording`];
  const forms = log.signedForms.filter((form) => form.type === type).reverse();
  const stands = standingForm(log, type) !== undefined;

  const footer = (
    <>
      <Notice message={lockReason} />
      <Button
        icon={Signature}
        variant={stands ? "secondary" : "primary"}
        label={stands ? "Sign another" : "Read and sign"}
        disabled={!canEdit}
        onPress={() => navigation.navigate("SignForm", params)}
      />
      <Button
        icon={Camera}
        variant="secondary"
        label="Add a paper form"
        disabled={!canEdit}
        onPress={() => navigation.navigate("PaperForm", params)}
      />
    </>
  );
  return (
    <Page
      header={<Header title={formTitles[type]} subtitle={log.job.clientName} onBack={navigation.goBack} />}
      footer={footer}
    >
      {isOwner && isStarterText && (
        <Notice message={starterAdvice} action={{ label: "Edit", onPress: () => navigation.navigate("FormWording") }} />
      )}
      {forms.length === 0 ? (
        <EmptyMessage icon={Signature} title="Not signed yet" message={purposes[type]} />
      ) : (
        <Card>
          {forms.map((form) => (
            <FormRow
              key={form.id}
              log={log}
              form={form}
              title={form.customerName}
              onPress={() => navigation.navigate("SignedForm", { jobId, formId: form.id })}
            />
          ))}
        </Card>
      )}
    </Page>
  );
}

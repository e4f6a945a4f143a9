// Every screen and what it is opened with. `useNavigation()` knows these names everywhere.
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { JobStatus } from "@restoration/core/records/job";
import type { Pin } from "@restoration/core/records/pin";
import type { FormType } from "@restoration/core/records/signedForm";

export type JobTabRoutes = {
  Overview: undefined;
  Photos: undefined;
  Readings: { view?: "list" | "visits" | "charts" | "air" } | undefined;
  Chambers: undefined;
  Activity: undefined;
  /** `generate` makes the report with no further tap. */
  Report: { generate?: boolean } | undefined;
};

export type StackRoutes = {
  /** `status` is the tab to start on. `deleted` is the job that was open until it was deleted. */
  Jobs: { status?: JobStatus; deleted?: { jobId: string; clientName: string } } | undefined;
  /** `atClaim` starts in the claim number. */
  JobForm: { jobId?: string; atClaim?: boolean } | undefined;
  /** To open a tab: `{ jobId, screen: "Report", params: { generate: true } }`. */
  JobDetail: { jobId: string } & Partial<NavigatorScreenParams<JobTabRoutes>>;
  Today: undefined;
  Check: { jobId: string };
  FinishJob: { jobId: string };
  Settings: undefined;
  Members: undefined;
  Equipment: undefined;
  EquipmentRules: undefined;
  Sync: undefined;
  Unlock: { jobId?: string } | undefined;
  TestStore: undefined;
  /** `day` backdates a new reading. */
  ReadingForm: { jobId: string; readingId?: string; pointId?: string; day?: string };
  /** `readingId` opens the air that was entered with that moisture reading. */
  AirReadingForm: { jobId: string; airReadingId?: string; readingId?: string };
  Forms: { jobId: string; type: FormType };
  /** `pin` is where a new point goes on the map of `roomId`. */
  PointForm: { jobId: string; chamberId?: string; pointId?: string; roomId?: string; pin?: Pin };
  Room: { jobId: string; roomId: string };
  /** Leads through the signing to the customer's copy, and then back to the screen that opened it. */
  SignForm: { jobId: string; type: FormType };
  PaperForm: { jobId: string; type: FormType };
  SignedForm: { jobId: string; formId: string };
  FormWording: undefined;
  /** `pastId` names a visit whose readings are entered afterwards. */
  Work: { jobId: string };
  /** `pointId` starts the tear-out of that point's material. */
  WorkForm: { jobId: string; workId?: string; pointId?: string };
  Quantities: { jobId: string };
  WorkItems: undefined;
  Visit: { jobId: string; pastId?: string };
  /** With no `visitId` it adds a past visit, on `day` if that is given. */
  VisitForm: { jobId: string; visitId?: string; day?: string; isUnderWay?: boolean };
  PhotoViewer: { jobId: string; photoId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type JobTabProps<Name extends keyof JobTabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<JobTabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation is typed by merging into this.
    interface RootParamList extends StackRoutes {}
  }
}

import { countOf } from "../../records/labels";
import { certificateBasis, isAuthorized, isOvertaken, standingForm } from "../../signing/standing";
import { formatShortDateTime } from "../calendar";
import { pointLabel } from "../points";
import { isRunning } from "../unitHistory";
import { oneFact, type Check, type Checked } from "./check";

/** A form that was signed and then voided leaves a new fact. */
const voidedKeys = ({ log }: Checked) => ["", ...log.signedForms.flatMap(({ id, voidedAt }) => (voidedAt ? id : []))];

export const paperChecks = {
  unauthorized: {
    title: () => "No signed authorization",
    subject: "Not signed",
    advice: "An insurer may refuse work that the customer did not sign for.",
    find: (checked) =>
      oneFact(
        !isAuthorized(checked.log),
        "Work authorization",
        { to: "form", type: "authorization" },
        voidedKeys(checked),
      ),
  },
  noCertificate: {
    stage: "ending",
    title: () => "No signed certificate",
    subject: "Not signed",
    advice: "The customer signs for how the job was left.",
    find: (checked) =>
      oneFact(
        !standingForm(checked.log, "certificate"),
        "Certificate of completion",
        { to: "form", type: "certificate" },
        voidedKeys(checked),
      ),
  },
  certificateOvertaken: {
    title: () => "The log has changed since the certificate",
    subject: "The log changed after signing",
    advice: "Have a new certificate signed, or say what changed.",
    find({ log, placements }) {
      const form = standingForm(log, "certificate");
      if (!form || !isOvertaken(form, log)) return [];
      const signed = new Set(form.pointStates.split("\n"));
      const current = new Set(certificateBasis(log).pointStates.split("\n"));
      const changes = [
        ...[...current].filter((state) => !signed.has(state)),
        ...[...signed].filter((state) => !current.has(state)),
        ...placements.filter((each) => isRunning(each) || each.placedAt > form.signedAt).map(({ id }) => id),
      ];
      const keys = changes.map((change) => `${form.id} ${change}`.trim());
      const label = `Certificate of ${formatShortDateTime(form.signedAt, log.job)}`;
      return [{ keys, label, fix: { to: "form", type: "certificate" } }];
    },
  },
  tearOutNoPhoto: {
    title: (count) => `${countOf(count, "tear-out")} with no photo`,
    subject: "Tear-out with no photo",
    advice: "Choose one to add a photo of the material from before it came out.",
    find({ log }) {
      const printed = new Set(log.photos.flatMap(({ id, inReport }) => (inReport ? id : [])));
      return log.work
        .filter(({ category, photoIds }) => category === "tear_out" && !photoIds.some((id) => printed.has(id)))
        .map(({ id, name, performedAt }) => ({
          keys: [id],
          label: `${name} (${formatShortDateTime(performedAt, log.job)})`,
          fix: { to: "work", workId: id },
        }));
    },
  },
  tearOutNoQuantity: {
    title: (count) => `${countOf(count, "removed point")} with no tear-out logged`,
    subject: "Removed, with no quantity",
    advice: "Tear-out is paid by its quantity. Choose a point to log it.",
    find: ({ log, statuses }) =>
      statuses.flatMap(({ point, state }) => {
        const isLogged = log.work.some(
          ({ category, pointId, roomId }) =>
            category === "tear_out" && (pointId === point.id || (pointId === null && roomId === point.roomId)),
        );
        const fix = { to: "tearOut", pointId: point.id } as const;
        return oneFact(state === "removed" && !isLogged, pointLabel(log, point), fix, [point.id]);
      }),
  },
  noPhotos: {
    title: () => "No photos",
    subject: "Not recorded",
    advice: "Show the damage, and the equipment in place.",
    find: ({ log }) => oneFact(!log.photos.some(({ inReport }) => inReport), "Photos of the job", { to: "photos" }),
  },
  noClaimNumber: {
    title: () => "No claim number",
    subject: "Not recorded",
    advice: "The insurer files the report under it.",
    find: ({ log }) => oneFact(log.job.claimNumber === "", "Claim number", { to: "claim" }),
  },
} satisfies Record<string, Check>;

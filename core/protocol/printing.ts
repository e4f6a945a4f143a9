// A browser cannot turn HTML into a PDF file, so the server does it for the browser app.
import { z } from "zod";
import { recordId, timeZoneName } from "../records/fields";
import { lengthUnit } from "../records/measures";
import { printedForm } from "../records/signedForm";
import { defineEndpoint } from "./endpoint";

export const printLimits = {
  /** The app sends a report in far smaller parts. */
  htmlBytes: 48 * 1024 * 1024,
  /** For one part, on the server or on a phone. */
  deadlineMs: 180_000,
} as const;

export const printEndpoint = defineEndpoint({
  method: "POST",
  path: "/jobs/:id/print",
  summary: "Prints a report's HTML for the browser app, and stores nothing. Absent unless browser printing is on",
  caller: "member",
  params: z.object({ id: recordId }),
  accepts: ["text/html"],
  returns: "application/pdf",
});

/** It needs no unlock, so it takes no HTML and no picture: the server lays the form out itself. */
export const printFormEndpoint = defineEndpoint({
  method: "POST",
  path: "/forms/print",
  summary: "Prints the customer's copy of a signed form, and stores nothing. Absent unless browser printing is on",
  caller: "member",
  body: z.object({ form: printedForm, timeZone: timeZoneName, lengthUnit }),
  returns: "application/pdf",
});

export type FormToPrint = z.infer<typeof printFormEndpoint.body>;

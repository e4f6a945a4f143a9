// Whether work that a phone holds under an account or a company that a restore lost belongs in the caller's company.
import { z } from "zod";
import { recordId } from "../records/fields";
import { defineEndpoint } from "./endpoint";
import { rowList } from "./sync";

export const earlierWorkEndpoint = defineEndpoint({
  method: "POST",
  path: "/sync/earlier-work",
  summary: "Whether work held from before a restore belongs in the caller's company. Needs a proved address",
  caller: "member",
  body: z.object({
    email: z.string().describe("The address that it was done under"),
    companyId: recordId.describe("The company that it was done in"),
    owners: rowList.describe("That company's owner's member row, exactly as received"),
  }),
  reply: z.object({ belongsHere: z.boolean() }),
});

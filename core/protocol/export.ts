import { defineEndpoint } from "./endpoint";

export const exportCompanyEndpoint = defineEndpoint({
  method: "GET",
  path: "/company/export",
  summary: "A ZIP of every job's records as CSV and JSON, with its photos and stored reports. It needs no unlock",
  caller: "owner",
  returns: "application/zip",
});

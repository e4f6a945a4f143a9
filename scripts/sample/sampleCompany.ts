// Signs up the sample company and gives it its logo and its four-day job.
import { callOrThrow } from "../../tests/support/seedRecords";
import { fourDayJob } from "./fourDayJob";
import { sendJob } from "./jobBuilder";
import { drawLogo } from "./pictures";
import { addSignedForms } from "./signedForms";

const company = {
  name: "Sample Restoration Co.",
  phone: "(555) 010-0142",
  email: "office@example.com",
  address: "200 Example Avenue, Sampletown",
  tempUnit: "F",
  lengthUnit: "ft",
  moistureScale: "WME",
};

export async function addSampleCompany(server, login) {
  const tokens = await callOrThrow(server, "POST /auth/signup", { body: login });
  const { id: companyId } = await callOrThrow(server, "POST /company", { as: tokens, body: company });
  await callOrThrow(server, "PUT /company/logo", { as: tokens, body: await drawLogo(), type: "image/png" });
  const profile = { name: "Sam Sample", certification: "Water restoration technician no. 000000" };
  await callOrThrow(server, "PUT /account/profile", { as: tokens, body: profile });
  const jobId = await sendJob(server, tokens, addSignedForms(await fourDayJob(), company));
  return { owner: { ...login, ...tokens, companyId }, jobId };
}

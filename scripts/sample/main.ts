// `npm run sample`: adds a made-up company with one finished job to a running trial server, through its API.
import { randomBytes } from "node:crypto";
import { callServer } from "@restoration/server/testing/callServer";
import { addSampleCompany } from "./sampleCompany";

const url = (process.argv[2] ?? `http://127.0.0.1:${process.env.PORT ?? 3000}`).replace(/\/$/, "");
const server = { call: (route, request) => callServer(url, route, request) };
// Each run makes a company of its own, so that it has its free unlock and touches nobody's work.
const login = {
  email: `sample-${randomBytes(2).toString("hex")}@example.com`,
  password: randomBytes(8).toString("hex"),
};

try {
  await addSampleCompany(server, login);
  console.log(
    `Added a sample job. Open ${url} and sign in:\n  E-mail    ${login.email}\n  Password  ${login.password}`,
  );
  console.log("The job is under Completed. Its Report tab leads to the free unlock and the PDF.");
} catch (error) {
  const unreachable = `No server answers at ${url}. Run "npm start", or give its address: npm run sample -- <address>`;
  console.error(error instanceof TypeError ? unreachable : error.message);
  process.exitCode = 1;
}

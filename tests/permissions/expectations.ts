// For every route: a request aimed at one company's things, and what each kind of caller must get.
import { randomUUID } from "node:crypto";
import { sampleRecord } from "@restoration/core/testing/sampleRecords";
import { sampleEmail, samplePassword } from "@restoration/server/testing/accounts";
import { changeOf } from "../support/seedRecords";

const anyone = (outcome) => ({ nobody: outcome, technician: outcome, removed: outcome, outsider: outcome });
const users = (technician, removed, outsider) => ({ nobody: "unauthorized", technician, removed, outsider });

// An outsider owns another company. Where theirs is "ok", the call acts on their own.
const members = (outsider, technician = "ok") => users(technician, "no_company", outsider);
const owners = (outsider) => members(outsider, "owner_only");

const noRequest = () => ({});
const stranger = () => ({ body: { email: sampleEmail(), password: samplePassword } });
const unknownToken = () => ({ body: { refreshToken: "not-a-token" } });

export const expectations = {
  "GET /health": [anyone("ok"), noRequest],

  "GET /policies": [anyone("ok"), noRequest],
  "POST /auth/signup": [anyone("ok"), stranger],
  "POST /auth/signin": [anyone("wrong_credentials"), stranger],
  "POST /auth/magic-link": [anyone("ok"), stranger],
  "POST /auth/redeem": [
    anyone("link_invalid"),
    ({ invited }) => ({ body: { email: invited.email, proof: { token: "guess" } } }),
  ],
  "POST /auth/refresh": [anyone("unauthorized"), unknownToken],
  "POST /auth/fate": [anyone("ok"), unknownToken],
  "POST /auth/deleted-companies": [anyone("ok"), () => ({ body: { companyIds: [] } })],
  "POST /auth/signout": [anyone("unauthorized"), unknownToken],

  "GET /account": [users("ok", "ok", "ok"), noRequest],
  "DELETE /account": [
    users("wrong_password", "wrong_password", "wrong_password"),
    () => ({ body: { password: "a-guess" } }),
  ],
  "POST /company": [users("has_company", "ok", "has_company"), () => ({ body: { name: "Another" } })],
  "PUT /account/profile": [members("ok"), () => ({ body: { name: "Sam Sample", certification: "" } })],
  "POST /members": [owners("ok"), stranger],
  "POST /members/{id}/resend": [owners("not_found"), ({ invited }) => ({ id: invited.id })],
  "DELETE /members/{id}": [owners("not_found"), ({ invited }) => ({ id: invited.id })],
  "POST /invitations/{id}/accept": [
    users("not_found", "not_found", "not_found"),
    ({ invited }) => ({ id: invited.id }),
  ],

  "POST /sync": [
    members("ok"),
    ({ jobId }) => ({ body: { cursor: null, changes: [changeOf("job", { notes: "Mine now" }, jobId)] } }),
  ],

  "POST /sync/wait": [members("ok"), () => ({ body: { cursor: "0.0.", seconds: 0 } })],

  "POST /sync/earlier-work": [
    members("ok"),
    () => ({ body: { email: sampleEmail(), companyId: randomUUID(), owners: [] } }),
  ],

  "PUT /photos/{id}": [members("not_found"), ({ photoId, jpeg }) => ({ id: photoId, body: jpeg, type: "image/jpeg" })],
  "GET /photos/{id}": [members("not_found"), ({ photoId }) => ({ id: photoId })],
  "GET /photos/{id}/thumbnail": [members("not_found"), ({ photoId }) => ({ id: photoId })],
  "GET /company/export": [owners("ok"), noRequest],
  "PUT /company/logo": [owners("ok"), ({ png }) => ({ body: png, type: "image/png" })],
  "GET /company/logo": [members("file_missing"), noRequest],
  "DELETE /company/logo": [owners("ok"), noRequest],
  "POST /jobs/{id}/report": [
    members("not_found"),
    ({ jobId, pdf }) => ({ id: jobId, body: pdf, type: "application/pdf" }),
  ],
  "GET /jobs/{id}/report": [members("not_found"), ({ jobId }) => ({ id: jobId })],
  "POST /jobs/{id}/print": [
    members("not_found", "unlock_required"),
    ({ lockedJobId }) => ({ id: lockedJobId, body: Buffer.from("<p>Report</p>"), type: "text/html" }),
  ],
  "POST /forms/print": [
    members("ok"),
    () => ({ body: { form: sampleRecord("signedForm"), timeZone: "UTC", lengthUnit: "m" } }),
  ],

  "POST /jobs/{id}/unlock": [owners("not_found"), ({ lockedJobId }) => ({ id: lockedJobId, body: { source: "free" } })],
  "GET /purchases": [owners("ok"), noRequest],
  "POST /purchases/intents": [owners("not_found"), ({ order, deviceId }) => ({ body: { order, deviceId } })],
  "DELETE /purchases/intents/{deviceId}": [owners("ok"), ({ deviceId }) => ({ id: deviceId })],
  "POST /purchases/verify": [owners("receipt_refused"), ({ purchase }) => ({ body: { receipt: purchase.receipt } })],
  "POST /purchases/notifications/{store}": [
    anyone("receipt_refused"),
    () => ({ id: "test", body: { signedPayload: "unsigned" } }),
  ],

  "GET /test-store/products": [members("ok"), noRequest],
  "GET /test-store/panel": [owners("ok"), noRequest],
  "POST /test-store/panel": [owners("ok"), () => ({ body: { advanceHours: 1_000 } })],
  "GET /test-store/purchases": [owners("ok"), () => ({ query: `?account=${randomUUID()}` })],
  "POST /test-store/purchases": [
    owners("ok"),
    () => ({ body: { account: randomUUID(), product: "monthly", accountToken: randomUUID() } }),
  ],
  "POST /test-store/purchases/{id}/finish": [
    owners("not_found"),
    ({ purchase }) => ({ id: purchase.purchaseId, body: { account: randomUUID() } }),
  ],
  "POST /test-store/purchases/{id}/actions": [
    owners("not_found"),
    ({ purchase }) => ({ id: purchase.purchaseId, body: { action: "refund" } }),
  ],
};

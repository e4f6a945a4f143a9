// A company with one of everything that a route can name, and the people who might try to reach it.
import { randomUUID } from "node:crypto";
import {
  addTechnician,
  removeTechnician,
  sampleEmail,
  signUpConfirmedOwner,
  signUpOwner,
} from "@restoration/server/testing/accounts";
import sharp from "sharp";
import { sampleJpeg, seedJob } from "../support/sampleJob";
import { callOrThrow } from "../support/seedRecords";

export const companyName = "Private Restoration";

export async function createSampleCompany(server) {
  const owner = await signUpOwner(server, { name: companyName });
  const asOwner = (route, body, type) => callOrThrow(server, route, { as: owner, body, type });
  const [technician, removed] = [await addTechnician(server, owner), await addTechnician(server, owner)];
  await removeTechnician(server, owner, removed);

  const { jobId, photoIds } = await seedJob(server, owner, { photos: 1, days: 1 });
  const lockedJob = await seedJob(server, owner, { days: 1 });
  const jpeg = await sampleJpeg(0);
  const png = await sharp(jpeg).resize(40).png().toBuffer();
  const pdf = Buffer.from("%PDF-1.7\n%%EOF\n");
  await asOwner("PUT /company/logo", png, "image/png");
  await asOwner(`POST /jobs/${jobId}/unlock`, { source: "free" });
  await asOwner(`POST /jobs/${jobId}/report`, pdf, "application/pdf");

  const deviceId = randomUUID();
  const order = { product: "jobUnlock", jobId: (await seedJob(server, owner, { days: 1 })).jobId };
  const { accountToken } = await asOwner("POST /purchases/intents", { order, deviceId });
  const storeAccount = randomUUID();
  const purchase = await asOwner("POST /test-store/purchases", {
    account: storeAccount,
    product: order.product,
    accountToken,
  });
  const { member: invited } = await asOwner("POST /members", { email: sampleEmail() });

  return {
    owner,
    callers: { nobody: undefined, technician, removed, outsider: await signUpConfirmedOwner(server) },
    things: {
      jobId,
      lockedJobId: lockedJob.jobId,
      photoId: photoIds[0],
      jpeg,
      png,
      pdf,
      deviceId,
      order,
      purchase,
      invited,
    },
  };
}

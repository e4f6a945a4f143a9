// Where each file lives in the media folder. Keys are made of validated ids only, and a job's files share one folder.
import { kindOf, type EntityName } from "@restoration/core/records/entities";

interface InJob {
  entity: EntityName;
  companyId: string;
  jobId: string;
  id: string;
}

export const jobKey = (companyId: string, jobId: string) => `${companyId}/${jobId}`;
export const logoKey = (companyId: string) => `${companyId}/logo.png`;
export const fileKey = ({ entity, companyId, jobId, id }: InJob) =>
  `${jobKey(companyId, jobId)}/${id}.${kindOf(entity).file?.extension}`;
export const thumbnailKey = ({ companyId, jobId, id }: InJob) => `${jobKey(companyId, jobId)}/${id}.thumbnail.jpg`;

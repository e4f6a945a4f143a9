// Where each file lives in the media folder. Keys are made of validated ids only, and a job's files share one folder.
interface InJob {
  companyId: string;
  jobId: string;
  id: string;
}

export const jobKey = (companyId: string, jobId: string) => `${companyId}/${jobId}`;
export const logoKey = (companyId: string) => `${companyId}/logo.png`;
export const photoKey = ({ companyId, jobId, id }: InJob) => `${jobKey(companyId, jobId)}/${id}.jpg`;
export const thumbnailKey = ({ companyId, jobId, id }: InJob) => `${jobKey(companyId, jobId)}/${id}.thumbnail.jpg`;
export const reportKey = ({ companyId, jobId, id }: InJob) => `${jobKey(companyId, jobId)}/${id}.pdf`;

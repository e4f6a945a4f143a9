import type { JobLog } from "@restoration/core/records/jobLog";
import type { Photo } from "@restoration/core/records/photo";
import { usePhotoUri } from "@/hooks/usePhotoUri";

function Fetched({ photo }: { photo: Photo }) {
  usePhotoUri(photo, "full");
  return null;
}

/** Draws nothing. It fetches a job's map photos as it opens, since a basement has no signal when a visit needs them. */
export function MapPrefetch({ log: { rooms, photos } }: { log: JobLog }) {
  const ids = new Set(rooms.map(({ mapPhotoId }) => mapPhotoId));
  return photos.filter(({ id }) => ids.has(id)).map((photo) => <Fetched key={photo.id} photo={photo} />);
}

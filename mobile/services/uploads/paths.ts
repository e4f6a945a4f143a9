// Where each file lives on the phone. Images are named by their hash, so a photo moved to another job keeps its file.
import type { Photo } from "@restoration/core/records/photo";
import type { UploadRow } from "@/database/tables/uploads";

type PhotoFile = Pick<Photo, "id" | "sha256">;

export const folders = ["photos", "thumbnails", "logos", "reports"];

export const photoPath = ({ id, sha256 }: PhotoFile) => `photos/${sha256 ?? id}.jpg`;
export const thumbnailPath = ({ id, sha256 }: PhotoFile) => `thumbnails/${sha256 ?? id}.jpg`;
export const logoPath = (sha256: string) => `logos/${sha256}.png`;
export const reportPath = (id: string) => `reports/${id}.pdf`;

export function pathOf(row: Pick<UploadRow, "kind" | "id" | "sha256">) {
  if (row.kind === "logo") return logoPath(row.sha256 ?? row.id);
  return row.kind === "photo" ? photoPath(row) : reportPath(row.id);
}

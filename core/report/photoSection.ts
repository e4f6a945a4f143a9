// The photos by chamber, numbered, each whole and with its capture time.
import { formatDateTime } from "../drying/calendar";
import { countOf } from "../records/labels";
import type { Photo } from "../records/photo";
import { dotted, markup, typed } from "./markup";
import { gallery, longSection, sectionHeading, subline } from "./parts";
import { reportPhotos } from "./photoOrder";
import { chamberName, type ReportData } from "./reportData";

const gap = markup`<p>Photo not available.<br>Its picture was not on this device when the report was generated.</p>`;

export function photoSection({ log, pictures }: ReportData) {
  const photos = reportPhotos(log);
  if (photos.length === 0) return null;

  let number = 0;
  const figure = ({ id, caption, takenAt, chamberId, width, height }: Photo) => {
    const picture = pictures.get(id);
    const wide = picture !== undefined && width > height;
    return markup`<figure><div class="frame ${wide && "wide"}">${picture ? markup`<img src="${picture}" alt="${caption}">` : gap}</div>
      <figcaption><p class="typed"><b>Photo ${++number}</b>  ${typed(caption)}</p>
        ${subline(dotted(formatDateTime(takenAt, log.job.timeZone), typed(chamberName(log, chamberId))))}</figcaption></figure>`;
  };

  const groups = [...log.chambers, { id: null, name: "General" }]
    .map(({ id, name }) => ({ id, name, photos: photos.filter(({ chamberId }) => chamberId === id) }))
    .filter((group) => group.photos.length > 0);
  const galleries = groups.map((group, index) =>
    gallery(group.photos.map(figure), photos.length === 1 ? 1 : 2, [
      index === 0 && sectionHeading("Photos", countOf(photos.length, "photo")),
      (index > 0 || group.id !== null) && markup`<h3>${typed(group.name)}</h3>`,
    ]),
  );
  return longSection("photos", galleries);
}

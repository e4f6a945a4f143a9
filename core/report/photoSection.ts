// The photos by place and stage, numbered, each whole and with its time and author.
import { authorName, countOf, photoStageLabels } from "../records/labels";
import { photoTime, type Photo } from "../records/photo";
import { dotted, markup, typed } from "./markup";
import { gallery, longSection, sectionHeading, subline } from "./parts";
import { photoGroups, photoNumbers, placeName } from "./photoOrder";
import type { ReportData } from "./reportData";

const gap = markup`<p>Photo not available.<br>Its picture was not on this device when the report was generated.</p>`;

export function photoSection({ log, members, pictures }: ReportData) {
  const numbers = photoNumbers(log);
  if (numbers.size === 0) return null;

  const figure = (photo: Photo) => {
    const { id, caption, stage, takenBy, width, height } = photo;
    const picture = pictures.get(id);
    const wide = picture !== undefined && width > height;
    const title = dotted(`Photo ${numbers.get(id)}`, stage && photoStageLabels[stage]);
    const author = takenBy && typed(authorName(members, takenBy));
    return markup`<figure><div class="frame ${wide && "wide"}">${picture ? markup`<img src="${picture}" alt="${caption}">` : gap}</div>
      <figcaption><p class="typed"><b>${title}</b>  ${typed(caption)}</p>
        ${subline(dotted(photoTime(photo, log.job), typed(placeName(log, photo)), author))}</figcaption></figure>`;
  };

  const groups = photoGroups(log)
    .map((group) => ({ ...group, photos: group.photos.filter(({ id }) => numbers.has(id)) }))
    .filter(({ photos }) => photos.length > 0);
  const galleries = groups.map(({ id, name, photos }, index) =>
    gallery(photos.map(figure), numbers.size === 1 ? 1 : 2, [
      index === 0 && sectionHeading("Photos", countOf(numbers.size, "photo")),
      (index > 0 || id !== null) && markup`<h3>${typed(name)}</h3>`,
    ]),
  );
  return longSection("photos", galleries);
}

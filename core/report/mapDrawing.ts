// One moisture map. The outline and the markers are vectors, laid over the photo if there is one.
import { layOutMarkers, markerFontSize, markerPaths, markerReach, type Size } from "../drying/mapLayout";
import { shapeLabels, shapesAmong, type Marker } from "../drying/moistureMap";
import { formatFigure } from "../drying/units";
import { markup } from "./markup";

const radius = 6.8;
export const mapMargin = radius * markerReach;

const figures = (...values: number[]) => values.map((value) => formatFigure(value)).join(" ");

/** In points. `picture` is null for a photo that could not be had, and undefined for an outline. */
export function mapDrawing(markers: readonly Marker[], frame: Size, picture: string | null | undefined) {
  const placed = layOutMarkers(markers, frame, radius);
  const [width, height] = [frame.width + 2 * mapMargin, frame.height + 2 * mapMargin];
  const leads = placed
    .filter(({ isAside }) => isAside)
    .map(({ spot, at }) => {
      const line = `M${figures(spot.x, spot.y)}L${figures(at.x, at.y)}`;
      return markup`<path class="lead-edge" d="${line}"/><path class="lead" d="${line}"/>
        <circle class="spot" cx="${figures(spot.x)}" cy="${figures(spot.y)}" r="1.7"/>`;
    });
  const shapes = placed.map((marker) => {
    const size = markerFontSize(marker, radius);
    return markup`<g class="pin-${marker.shape}" transform="translate(${figures(marker.at.x, marker.at.y)})">
      <path d="${markerPaths[marker.shape]}" transform="scale(${radius})"/>
      <text y="${figures(size * 0.36)}" style="font-size: ${figures(size)}px">${marker.text}</text></g>`;
  });
  return markup`<div class="map" style="width: ${figures(width)}pt; height: ${figures(height)}pt; padding: ${figures(mapMargin)}pt">
    ${picture && markup`<img src="${picture}" alt="">`}
    ${picture === null && markup`<p>The map's photo was not available when this report was made.</p>`}
    <svg viewBox="${figures(-mapMargin, -mapMargin, width, height)}" role="img">
      ${picture === undefined && markup`<rect width="${figures(frame.width)}" height="${figures(frame.height)}"/>`}
      ${leads}${shapes}</svg></div>`;
}

export const mapKey = (markers: readonly Marker[]) =>
  shapesAmong(markers).map(
    (shape) => markup`<span class="map-key"><svg viewBox="-1.5 -1.6 3 3" class="pin-${shape}">
      <path d="${markerPaths[shape]}"/></svg>${shapeLabels[shape]}</span>`,
  );

import { markerPaths } from "@restoration/core/drying/mapLayout";
import { shapeLabels, shapesAmong, type Marker } from "@restoration/core/drying/moistureMap";
import Svg, { Path } from "react-native-svg";
import { AppText } from "@/components/shared/AppText";
import { Row } from "@/components/shared/Row";
import { sizes } from "@/constants/theme";
import { markerLooks } from "./MapPicture";

/** Explains the shapes that are on the map. */
export function MapKey({ markers }: { markers: readonly Marker[] }) {
  return (
    <Row aria-hidden wrap gap="md">
      {shapesAmong(markers).map((shape) => (
        <Row key={shape} gap="xs">
          <Svg width={sizes.icon} height={sizes.icon} viewBox="-1.5 -1.6 3 3">
            <Path
              d={markerPaths[shape]}
              fill={markerLooks[shape].fill}
              stroke={markerLooks[shape].edge}
              strokeWidth={0.2}
            />
          </Svg>
          <AppText variant="detail" color="textSecondary">
            {shapeLabels[shape]}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

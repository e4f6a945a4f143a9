import { tempSymbols } from "@restoration/core/drying/units";

export const unitLabels = {
  tempUnit: tempSymbols,
  lengthUnit: { m: "Metres", ft: "Feet" },
  moistureScale: { WME: "% WME", REF: "Reference" },
};

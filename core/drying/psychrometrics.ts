// How much water the air holds, by the Magnus-Tetens formula at sea-level pressure.
const seaLevelKpa = 101.325;
const saturationAtFreezingKpa = 0.61078;
const magnusSlope = 17.27;
const magnusOffsetC = 237.3;
const grainsFactor = 4354;

const vapourPressureKpa = (tempC: number, rhPct: number) =>
  (rhPct / 100) * saturationAtFreezingKpa * Math.exp((magnusSlope * tempC) / (tempC + magnusOffsetC));

export function grainsPerPound(tempC: number, rhPct: number) {
  const vapour = vapourPressureKpa(tempC, rhPct);
  return (grainsFactor * vapour) / (seaLevelKpa - vapour);
}

/** A reading's GPP, which needs both of its optional air figures. */
export const gppOf = ({ tempC, rhPct }: { tempC: number | null; rhPct: number | null }) =>
  tempC === null || rhPct === null ? null : grainsPerPound(tempC, rhPct);

/** Perfectly dry air has no dew point. */
export function dewPointC(tempC: number, rhPct: number) {
  if (rhPct === 0) return null;
  const exponent = Math.log(vapourPressureKpa(tempC, rhPct) / saturationAtFreezingKpa);
  return (magnusOffsetC * exponent) / (magnusSlope - exponent);
}

export const gramsPerKilogram = (gpp: number) => gpp / 7;

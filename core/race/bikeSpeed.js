import { sumBy } from 'es-toolkit';

const USUAL_BODY_KG = 75;
const BIKE_KG = 9;
const GRAVITY_M_S2 = 9.81;
const ROLLING_RESISTANCE = 0.0045;
const AIR_DENSITY_KG_M3 = 1.2;
const DRIVETRAIN_EFFICIENCY = 0.975;
const SHARE_LEFT_BY_CORNERS = 0.985;
const TOP_DESCENT_MPS = 14;

// From upright on a road bike to tucked on aero bars. It grows more slowly than weight.
const DRAG_AREA_M2 = { beginner: 0.35, intermediate: 0.33, advanced: 0.3 };
const DRAG_PER_WEIGHT_EXPONENT = 0.4;

// The share of the way that climbs, and how steeply: 3, 9 and 16 m a kilometre. As much descends.
const CLIMBS = {
  flat: { share: 0.15, grade: 0.02 },
  rolling: { share: 0.25, grade: 0.036 },
  hilly: { share: 0.3, grade: 0.053 },
};
const POWER_UPHILL = 1.1;
const POWER_DOWNHILL = 0.7;

/** The speed at which air, tyres and slope take up all the power, by Newton's method. */
function steadySpeedMps(powerW, drag, resistanceN) {
  let speedMps = 2 * TOP_DESCENT_MPS;
  for (let round = 0; round < 10; round++) {
    const excessW = drag * speedMps ** 3 + resistanceN * speedMps - powerW * DRIVETRAIN_EFFICIENCY;
    speedMps -= excessW / (3 * drag * speedMps ** 2 + resistanceN);
  }
  return speedMps;
}

export function bikeSpeedMps(powerW, level, { bodyWeightKg, course }) {
  const bodyKg = bodyWeightKg ?? USUAL_BODY_KG;
  const { share, grade } = CLIMBS[course ?? 'flat'];
  const areaM2 = DRAG_AREA_M2[level] * (bodyKg / USUAL_BODY_KG) ** DRAG_PER_WEIGHT_EXPONENT;
  const speedOn = (slope, effort) =>
    steadySpeedMps(
      powerW * effort,
      0.5 * AIR_DENSITY_KG_M3 * areaM2,
      (bodyKg + BIKE_KG) * GRAVITY_M_S2 * (ROLLING_RESISTANCE + slope),
    );
  const stretches = [
    [1 - 2 * share, speedOn(0, 1)],
    [share, speedOn(grade, POWER_UPHILL)],
    [share, Math.min(speedOn(-grade, POWER_DOWNHILL), TOP_DESCENT_MPS)],
  ];
  return SHARE_LEFT_BY_CORNERS / sumBy(stretches, ([part, speedMps]) => part / speedMps);
}

/** At race speeds, power grows with about this power of speed. */
export const POWER_PER_SPEED_EXPONENT = 2.5;

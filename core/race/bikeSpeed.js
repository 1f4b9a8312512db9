// Tercet asks for neither weight nor course, so it assumes 75 kg on a 9 kg bike, on gentle roads.
const ROLLING_RESISTANCE_N = 84 * 9.81 * 0.0045;
const AIR_DENSITY_KG_M3 = 1.2;
const DRIVETRAIN_EFFICIENCY = 0.975;
const SHARE_LEFT_BY_HILLS_AND_CORNERS = 0.96;

// From upright on a road bike to tucked on aero bars.
const DRAG_AREA_M2 = { beginner: 0.35, intermediate: 0.33, advanced: 0.3 };

/** The speed at which air and tyres take up all the power: the real root of a cubic (Cardano). */
export function bikeSpeedMps(powerW, level) {
  const drag = 0.5 * AIR_DENSITY_KG_M3 * DRAG_AREA_M2[level];
  const push = (powerW * DRIVETRAIN_EFFICIENCY) / (2 * drag);
  const root = Math.sqrt(push ** 2 + (ROLLING_RESISTANCE_N / (3 * drag)) ** 3);
  return (Math.cbrt(push + root) + Math.cbrt(push - root)) * SHARE_LEFT_BY_HILLS_AND_CORNERS;
}

/** At race speeds, power grows with about this power of speed. */
export const POWER_PER_SPEED_EXPONENT = 2.5;

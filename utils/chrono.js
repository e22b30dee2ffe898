/** Japan's limit for a 6 mm BB. A reading under it proves nothing: power varies with the day. */
export const ENERGY_LIMIT_J = 0.98;

const NEAR_LIMIT_J = 0.9;

export const muzzleEnergy = ({ bbWeightG, velocityMps }) => (bbWeightG * velocityMps ** 2) / 2000;

/** 'over', 'near' or null. */
export function energyWarning(chrono) {
  const joules = muzzleEnergy(chrono);
  if (joules >= ENERGY_LIMIT_J) return 'over';
  return joules >= NEAR_LIMIT_J ? 'near' : null;
}

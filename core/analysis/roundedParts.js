import { orderBy, range, sum } from 'es-toolkit';

/** Parts in whole `step`s that add up to their rounded total, as parts rounded one by one may not. */
export function roundedParts(parts, step, total = sum(parts)) {
  const steps = Math.round(total / step);
  const shares = parts.map(part => (steps * part) / (sum(parts) || 1));
  const spare = steps - sum(shares.map(Math.floor));
  const roundedUp = orderBy(range(parts.length), [at => shares[at] % 1], ['desc']).slice(0, spare);
  return shares.map((share, at) => step * (Math.floor(share) + Number(roundedUp.includes(at))));
}

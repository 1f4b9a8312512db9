/** The sample athlete's thresholds: years of slow gains, and a dip in every off-season. */
export function abilityAt(daysAgo) {
  const years = daysAgo / 365;
  const behind = 0.16 * (1 - Math.exp(-years / 2)) + 0.02 * (1 - Math.cos(2 * Math.PI * years));
  return {
    ftpW: 248 * (1 - 1.5 * behind),
    lthrBpm: 168,
    runSpeedMps: (1000 / 278) * (1 - behind),
    cssMps: (100 / 106) * (1 - behind),
  };
}

const RESULTS = {
  ftp20: ({ ftpW }) => ({ avgPower20: Math.round(ftpW / 0.95) }),
  lthr: ({ lthrBpm }) => ({ avgHr: lthrBpm }),
  threshold_pace: ({ runSpeedMps }) => ({ paceSPerKm: Math.round(1000 / runSpeedMps) }),
  css: ({ cssMps }) => ({ t400: Math.round(386 / cssMps), t200: Math.round(186 / cssMps) }),
};

export const testRecord = (type, date, ability) => ({
  id: `sample-${type}-${date}`,
  type,
  date,
  values: RESULTS[type](ability),
  createdAt: `${date}T12:00:00.000Z`,
});

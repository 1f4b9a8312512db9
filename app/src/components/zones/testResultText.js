const TEXTS = {
  ftp20: ({ avgPower20 }, { t, format }) =>
    t('zones.results.twentyMinutes', { figure: format.power(avgPower20).text }),
  lthr: ({ avgHr }, { t, format }) =>
    t('zones.results.twentyMinutes', { figure: format.heartRate(avgHr).text }),
  threshold_pace: ({ paceSPerKm, distanceM, durationS }, { t, format }) =>
    distanceM
      ? t('zones.results.race', {
          race: format.raceKind({ type: 'run', raceDistanceM: distanceM }),
          time: format.clock(durationS),
        })
      : t('zones.results.thirtyMinutes', { figure: format.pace(1000 / paceSPerKm, 'run').text }),
  css: ({ t400, t200, yards }, { t, format }) =>
    t('zones.results.swims', {
      t400: format.clock(t400),
      t200: format.clock(t200),
      unit: t(yards ? 'units.yd' : 'units.m'),
    }),
};

/** What the athlete did in a test, as against the threshold that follows from it. */
export const testResultText = ({ type, values, known }, words) =>
  known ? words.t('zones.known.given') : TEXTS[type](values, words);

import { mergeSources } from '@tercet/core';

/** An invented source. `id` is `provider:name`, and `at` a UTC time of day. */
export function aSource(id, { at = '07:00:00', localDate = '2027-01-05', ...fields } = {}) {
  const [provider, externalId] = id.split(':');
  const durationS = fields.durationS ?? 3600;
  return {
    id,
    provider,
    externalId,
    sport: 'run',
    startAt: `${localDate}T${at}.000Z`,
    localDate,
    durationS,
    elapsedS: durationS,
    ...fields,
  };
}

export const aDetail = (id, fields) => ({ id, bests: {}, hasCurve: true, ...fields });

export const anActivity = (id, { bests, ...fields } = {}) =>
  mergeSources({
    sources: [aSource(id, fields)],
    details: bests && { [id]: aDetail(id, { bests }) },
  })[0];

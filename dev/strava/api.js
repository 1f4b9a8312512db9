import { mapValues, omit, orderBy, pick } from 'es-toolkit';
import { Router } from 'express';
import { fault } from './fault.js';
import { countReads, quotaHeaders } from './quota.js';

const startOf = activity => Date.parse(activity.start_date) / 1000;

const admit = ({ athletes, clock }) =>
  function (request, response, next) {
    const token = request.headers.authorization?.replace('Bearer ', '');
    const athlete = athletes.holding('accessToken', token);
    if (!athlete || athlete.grant.expiresAtMs <= clock.now()) {
      return fault(response, 401, 'Athlete', 'access_token');
    }
    const { grant, readLimits, outage } = athlete;
    const usage = countReads(athlete, clock.now(), 1);
    response.set(quotaHeaders(readLimits, usage));
    if (usage.some((used, window) => used > readLimits[window])) {
      return fault(response, 429, 'Application', 'read rate limit', 'exceeded');
    }
    if (outage === 403) return fault(response, 403, 'Application', 'Status', 'Inactive');
    if (outage) return response.sendStatus(outage);
    if (!grant.scopes.some(scope => scope.startsWith('activity:read'))) {
      return fault(response, 401, 'AccessToken', 'activity:read_permission', 'missing');
    }
    const readsPrivate = grant.scopes.includes('activity:read_all');
    request.activities = athlete.activities.filter(activity => readsPrivate || !activity.private);
    athlete.servedUrls.push(request.url);
    next();
  };

function list({ activities, query }, response) {
  const { before = Infinity, after = -Infinity, page = 1 } = mapValues(query, Number);
  const pageSize = Math.min(query.per_page ?? 30, 200);
  const within = activities.filter(a => startOf(a) < before && startOf(a) > after);
  response.json(
    orderBy(within, [startOf], [query.after && !query.before ? 'asc' : 'desc'])
      .slice((page - 1) * pageSize, page * pageSize)
      .map(activity => omit(activity, ['calories', 'laps', 'streams'])),
  );
}

function findActivity(request, response, next, id) {
  request.activity = request.activities.find(a => (a.id_str ?? String(a.id)) === id);
  return request.activity ? next() : fault(response, 404, 'Activity', 'id', 'not found');
}

function serveStreams({ activity: { streams = 404 }, query }, response) {
  if (typeof streams === 'number') return fault(response, streams, 'Activity', 'streams');
  const asked = mapValues(pick(streams, query.keys.split(',')), data => ({
    data,
    series_type: 'distance',
    original_size: data.length,
    resolution: 'high',
  }));
  const asList = Object.entries(asked).map(([type, stream]) => ({ type, ...stream }));
  response.json(query.key_by_type === 'true' ? asked : asList);
}

export const apiRoutes = strava =>
  Router()
    .use(admit(strava))
    .param('id', findActivity)
    .get('/athlete/activities', list)
    .get('/activities/:id', ({ activity }, response) => response.json(omit(activity, ['streams'])))
    .get('/activities/:id/streams', serveStreams);

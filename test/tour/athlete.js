import { rideFile } from '../e2e/activitySteps.js';
import { gpxText, steadyPoints, zipOf } from '../support/activityFiles.js';

export async function planning({ app, signInSample, press, choose, visit, stop, overlay }) {
  await signInSample();
  await stop('Today');
  await visit('Plan', 'Plan');
  const sessions = await app.sessions();
  for (const sport of ['swim', 'brick']) {
    const { id } = sessions.findLast(session => session.sport === sport);
    await visit(`Session, ${sport}`, 'Plan', 'Session', { sessionId: id });
  }
  await visit('Race', 'Today', 'Race');
  await press('race.target.change');
  await overlay('Target time sheet');
  await press('race.courseAndWeight');
  await overlay('Course and weight sheet');
  await choose('race.pages.raceDay');
  await stop('Race, pacing');
  await choose('race.pages.checklist');
  await stop('Race, checklist');
  await visit('Tune-up races, empty', 'Today', 'TuneUps');
  await press('tuneUps.add');
  await stop('Add tune-up race');
  await press('tuneUps.preview');
  await overlay('Tune-up preview', 'tuneUps.confirm');
  await stop('Tune-up races');
  await visit('Edit schedule', 'Plan', 'EditSchedule');
  await press('goal.sessionsPerWeek');
  await press('schedule.preview');
  await overlay('Schedule preview', 'schedule.apply');
  await visit('Plan changes', 'Plan', 'PlanChanges');
}

export async function history({ app, page, signInSample, press, choose, visit, stop, overlay }) {
  await signInSample({ premium: true });
  await visit('Activities', 'Activities');
  for (const sport of ['swim', 'bike', 'run']) {
    await app.show('Activities');
    await choose(`sports.${sport}`);
    await stop(`Activities, ${sport}`);
    await app.phone.getByTestId('activity').and(app.phone.getByRole('button')).first().click();
    await app.phone.getByTestId('show-laps').click();
    await stop(`Activity, ${sport}`);
  }
  await press('common.edit');
  await overlay('Correct activity sheet');
  await app.phone.getByTestId('linked-session').click();
  await stop('Session, done');
  await press('activities.unlink');
  await press('activities.linkActivity');
  await overlay('Link activity sheet');
  await stop('Session, missed');

  await app.show('Activities', 'FileImport');
  const chooser = page.waitForEvent('filechooser');
  await press('activities.files.choose');
  const unnamed = startAt => gpxText({ type: '', points: steadyPoints({ startAt }) });
  const files = {
    'ride.fit': rideFile('2027-01-11', 3600),
    'export.zip': zipOf({
      '1.fit': rideFile('2025-05-01', 3600),
      '2.gpx': unnamed('2025-05-02T07:00Z'),
      '3.gpx': unnamed('2025-05-03T07:00Z'),
    }),
    'notes.txt': 'Not a workout',
  };
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: '',
      buffer: Buffer.from(content),
    })),
  );
  await app.phone.getByTestId('picked-file').getByTestId('activity').waitFor();
  await app.phone.getByRole('radiogroup').nth(2).waitFor();
  await stop('Import files');
  await app.phone.getByRole('radio').first().click();

  await visit('Progress', 'Progress');
  await press('progress.explain', 'button', { title: '' });
  await overlay('Explanation sheet');
  await choose('progress.views.analyses');
  await stop('Analyses');
  await visit('Record', 'Progress', 'Record', { metric: 'fastest5k' });
  await visit('Share progress', 'Progress', 'ShareProgress');
}

export async function profile({ app, signInSample, press, type, visit, stop, overlay }) {
  await signInSample({ premium: true });
  for (const name of ['Profile', 'Plans', 'Paywall', 'Account', 'Settings']) {
    await visit(`${name}, Premium`, 'Profile', name);
  }
  await press('settings.language');
  await overlay('Language sheet');
  await press('account.delete.action');
  await overlay('Delete account dialog', 'common.cancel');
  for (const kind of ['power', 'pace', 'swim', 'hr']) {
    await visit(`Zones, ${kind}`, 'Profile', 'Zones', { zoneSet: kind });
  }
  await visit('Edit zones', 'Profile', 'EditZones', { kind: 'pace' });
  await app.show('Profile', 'Connections');
  await press('connections.health.name.ios', 'switch');
  await overlay('Health disclosure', 'connections.disclosure.confirm');
  await press('connections.strava.name', 'switch');
  await press('connections.syncNow');
  await stop('Connections');
  await visit('Known numbers', 'Profile', 'KnownNumbers');
  await app.show('Today', 'AddTest', { zoneSet: 'swim' });
  await type('zones.fields.t400', '6:00');
  await type('zones.fields.t200', '2:45');
  await stop('Add test');
}

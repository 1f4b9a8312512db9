import assert from 'node:assert/strict';
import { gzipSync } from 'node:zlib';
import { fitBytes, gpxText, tcxText } from '../support/activityFiles.js';
import { aGoal } from '../support/goals.js';

const TODAY = '2027-01-12';
const NAME = 'Côte à Müden';

export const ACTIVITY_FILES = {
  'run.gpx': Buffer.from(gpxText({ name: NAME })),
  'run.tcx': Buffer.from(tcxText()),
  'run.fit': fitBytes(),
  'run.fit.gz': gzipSync(fitBytes()),
};

/** Work that leans on libraries written for browsers. `load` gives a module of the bundle. */
export const WORK = {
  'counts in French'(load) {
    const { pluralResolver } = load('src/i18n/createI18n.js').createI18n().services;
    assert.equal(pluralResolver.getSuffix('fr', 0), '_one');
  },

  'makes a plan'(load) {
    const { generatePlan, recordSchemas } = load('../core/index.js');
    const [session] = generatePlan(aGoal(), TODAY).sessions;
    assert.equal(recordSchemas.session.parse(session).date, TODAY);
  },

  async 'reads each kind of activity file'(load) {
    for (const [name, bytes] of Object.entries(ACTIVITY_FILES)) {
      const [activity] = await load('../core/index.js').readActivityFile(bytes, name);
      assert.equal(activity.elapsedS, 1800, name);
    }
  },

  'writes a calendar and a workout'(load) {
    const { writeCalendarFile, writeFitWorkout } = load('../core/index.js');
    const now = new Date(TODAY);
    const calendar = writeCalendarFile([{ id: 'a', date: TODAY, title: NAME }], now);
    assert.ok(calendar.includes(`SUMMARY:${NAME}`));

    const blocks = [
      { part: 'main', durationS: 600, name: '', notes: '', target: { kind: 'effort' } },
    ];
    const workout = writeFitWorkout({ id: 'a', name: NAME, sport: 'run', blocks }, now);
    assert.ok(Buffer.from(workout).includes(NAME));
  },
};

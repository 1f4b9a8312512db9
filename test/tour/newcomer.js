export async function onboarding({ app, press, choose, type, stop, overlay }) {
  await stop('Welcome');
  await app.signIn();
  await stop('Onboarding, sport');
  await press('common.next');
  await type('goal.targetTime', '0:20');
  await type('goal.raceName', 'Challenge Kaiserwinkl-Walchsee');
  await stop('Onboarding, race');
  await type('goal.targetTime', '2:30');
  await press('common.next');
  await choose('levels.beginner');
  await stop('Onboarding, beginner');
  await choose('levels.intermediate');
  await app.chooseBothSensors();
  await press('zones.known.title');
  await press('goal.fineTune');
  await stop('Onboarding, level');
  await press('common.next');
  await press('goal.fineTune');
  await press('regulars.add');
  await overlay('Regular session sheet', 'common.save');
  await stop('Onboarding, week');
  await press('common.close');
  await overlay('Discard dialog', 'common.keepEditing');
  await press('onboarding.showPreview');
  await overlay('Plan preview', 'onboarding.preview.generate');
  await stop('Today, first day');
}

export async function firstDay({ app, press, choose, visit, stop, overlay }) {
  await app.startWithPlan();
  await press('training.actions.move');
  await overlay('Move sheet');
  await press('session.adjust.title');
  await stop('Adjust sheet');
  await press('training.actions.shorten');
  await overlay('Short on time sheet');
  await press('training.actions.done');
  await stop('Today, done');
  await press('session.adjust.title');
  await press('training.actions.editTime');
  await overlay('Actual time sheet');
  await visit('Race, estimated', 'Today', 'Race');
  await visit('Zones, estimated', 'Profile', 'Zones');
  await visit('Plan changes, empty', 'Plan', 'PlanChanges');
  await visit('Progress, first day', 'Progress');
  await choose('progress.views.analyses');
  await stop('Analyses, free');
  await visit('Paywall', 'Profile', 'Paywall', { reason: 'plans' });
}

export async function withoutPlan({ app, press, visit, stop }) {
  await app.signIn();
  for (const tab of ['Today', 'Plan', 'Activities', 'Progress']) await visit(`${tab}, empty`, tab);
  for (const name of ['Plans', 'Race', 'FileImport', 'Connections']) {
    await visit(`${name}, empty`, 'Profile', name);
  }
  await visit('Session, gone', 'Plan', 'Session', { sessionId: 'gone' });
  await visit('Activity, gone', 'Plan', 'Activity', { activityId: 'gone' });
  await app.show('Activities', 'ActivityForm');
  await press('common.save');
  await stop('Add activity, refused');
}

import { createNotifier } from './notifier.js';
import { remembered } from './remembered.js';
import { createTaps } from './taps.js';

async function createWidget(storage) {
  const timeline = await remembered(storage, 'widgetTimeline', null);
  const isPlaced = await remembered(storage, 'widgetPlaced', true);
  return { timeline, isPlaced, publish: timeline.set, ...createTaps() };
}

export const reminderStandIns = async ({ storage, clock }) => ({
  notifier: await createNotifier({ storage, clock }),
  widget: await createWidget(storage),
});

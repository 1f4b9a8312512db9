import { Linking } from 'react-native';
import { iosPublisher } from '../../../test/fakes/modules/widgets.js';
import { TIMELINE } from '../../../test/support/widgetTimeline.js';
import { createWidget } from './widget.ios.js';

test('hands the timeline to the App Group as JSON', async () => {
  await createWidget().publish(TIMELINE);
  expect(JSON.parse(iosPublisher.publish.mock.lastCall[0])).toEqual(TIMELINE);
});

test('tells of a tap on the widget, but of no other link', () => {
  const listener = jest.fn();
  createWidget().subscribe(listener);
  const [, open] = Linking.addEventListener.mock.lastCall;
  open({ url: 'app.tercet://tercet.example/strava?code=1' });
  open({ url: 'tercet://today' });
  expect(listener).toHaveBeenCalledTimes(1);
});

import { storedItems } from '../../../test/fakes/modules/asyncStorage.js';
import { localize } from '../../../test/fakes/modules/device.js';
import { runHeadlessTask } from '../../../test/fakes/modules/install.js';
import { PLACED_WIDGET, androidLauncher } from '../../../test/fakes/modules/widgets.js';
import { TIMELINE } from '../../../test/support/widgetTimeline.js';
import { PALETTES } from '../theme/tokens.js';
import { createWidget } from './widget.android.js';

const widget = createWidget();
const drawn = () => androidLauncher.drawWidgetById.mock.lastCall[0];
const textsIn = ({ props, children }) => [props.text ?? [], children.map(textsIn)].flat(2);

async function systemUpdatesAt(time, size) {
  jest.setSystemTime(new Date(time));
  await runHeadlessTask('RNWidgetBackgroundTask', {
    ...PLACED_WIDGET,
    ...size,
    widgetAction: 'WIDGET_UPDATE',
  });
  return textsIn(drawn().light);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:00') });
  await widget.publish(TIMELINE);
  await jest.runAllTimersAsync();
});

test('publishing draws today in light and dark, with a spoken label and a way into the app', () => {
  for (const theme of ['light', 'dark']) {
    expect(textsIn(drawn()[theme])).toEqual([
      'TODAY',
      'Tempo run',
      'Run · 45 min',
      '2/6',
      'this week',
    ]);
    expect(drawn()[theme].props).toMatchObject({
      backgroundColor: PALETTES[theme].card,
      accessibilityLabel: 'Today, Tempo run, Run · 45 min, 2 of 6',
      clickActionData: { uri: 'tercet://today' },
    });
  }
});

test('turns over at midnight with the app closed, until the published days run out', async () => {
  expect(await systemUpdatesAt('2027-01-12T23:59')).toContain('Tempo run');
  expect(await systemUpdatesAt('2027-01-13T00:00')).toContain('Rest day');
  expect(await systemUpdatesAt('2027-01-14T00:00')).toContain('Open Tercet');
});

test('stretched wide, it sets the week beside the session', async () => {
  await systemUpdatesAt('2027-01-12T09:00', { width: 330 });
  expect(drawn().light.props.orientation).toBe('HORIZONTAL');
});

test('placed before the app was ever opened, it speaks the phone’s language', async () => {
  storedItems.clear();
  localize.getLocales.mockReturnValueOnce([{ languageCode: 'de', languageTag: 'de-AT' }]);
  expect(await systemUpdatesAt('2027-01-12T09:00')).toContain('Melde dich an');
});

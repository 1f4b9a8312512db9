import { delay } from 'es-toolkit';
import { DeviceEventEmitter, Linking } from 'react-native';
import { hapticEngine, localize } from '../../../test/fakes/modules/device.js';
import { haptics, links, locale, network } from './device.js';

test('the network reports its state and each change, and asks no server', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('No request is expected'));
  const listener = jest.fn();
  const change = state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

  const unsubscribe = network.subscribe(listener);
  await delay(0);
  expect(listener).toHaveBeenLastCalledWith(true);
  change({ type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
  change({ type: 'unknown', isConnected: null });
  expect(listener).toHaveBeenLastCalledWith(true);

  unsubscribe();
  change({ type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [['it-CH', 'de-CH', 'en-CH'], 'de-CH'],
  [['ja-JP'], 'ja-JP'],
])('of the languages %j, the locale is %s', (tags, languageTag) => {
  localize.getLocales.mockReturnValue(
    tags.map(tag => ({ languageTag: tag, languageCode: tag.slice(0, 2) })),
  );
  expect(locale()).toEqual({ languageTag, usesMetric: true, uses24HourClock: true });
});

test('haptics use the system’s own patterns', () => {
  haptics.success();
  haptics.select();
  const patterns = hapticEngine.trigger.mock.calls.map(([pattern]) => pattern);
  expect(patterns).toEqual(['notificationSuccess', 'selection']);
});

test('links open in the system', () => {
  links.open('https://tercet.example/terms');
  links.openSettings();
  expect(Linking.openURL).toHaveBeenCalledWith('https://tercet.example/terms');
  expect(Linking.openSettings).toHaveBeenCalled();
});

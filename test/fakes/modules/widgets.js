import { readFileSync } from 'node:fs';
import { jest } from '@jest/globals';
import { Linking, Platform } from 'react-native';
import { install } from './install.js';

export const PLACED_WIDGET = { widgetName: 'TodayWidget', widgetId: 7, width: 160, height: 160 };

export const androidLauncher = install('AndroidWidget', {
  getWidgetInfo: async name => [PLACED_WIDGET].filter(({ widgetName }) => widgetName === name),
  drawWidgetById: jest.fn(),
});

export const iosPublisher = install('WidgetPublisher', { publish: jest.fn(async () => {}) });

const drawnOnAndroid = () => androidLauncher.drawWidgetById.mock.lastCall[0].light;
const textsIn = ({ props, children }) => [props.text ?? [], children.map(textsIn)].flat(2);

/** The words on the home screen. iOS picks the day's face from the timeline by itself. */
export function widgetTexts(today) {
  if (Platform.OS === 'android') return textsIn(drawnOnAndroid());
  const { days, otherwise } = JSON.parse(iosPublisher.publish.mock.lastCall[0]);
  const { title, detail, week } = days[today] ?? otherwise;
  return [title, detail, week?.count];
}

const linkListeners = new Set();
Linking.addEventListener.mockImplementation((_type, listener) => {
  linkListeners.add(listener);
  return { remove: () => linkListeners.delete(listener) };
});

/** Opens the address that the widget itself names. */
export function tapWidget() {
  const swift = () =>
    readFileSync(require.resolve('../../../app/ios/TercetWidget/TodayWidget.swift'), 'utf8');
  const url =
    Platform.OS === 'android'
      ? drawnOnAndroid().props.clickActionData.uri
      : /widgetURL\(URL\(string: "(.+?)"/.exec(swift())[1];
  linkListeners.forEach(listener => listener({ url }));
}

import { NativeModules } from 'react-native';
import { subscribeToWidgetTaps } from './widgetTaps.js';

export const createWidget = () => ({
  publish: timeline => NativeModules.WidgetPublisher.publish(JSON.stringify(timeline)),
  subscribe: subscribeToWidgetTaps,
});

import { jest } from '@jest/globals';
import { install } from './install.js';

export const PLACED_WIDGET = { widgetName: 'TodayWidget', widgetId: 7, width: 160, height: 160 };

export const androidLauncher = install('AndroidWidget', {
  getWidgetInfo: async name => [PLACED_WIDGET].filter(({ widgetName }) => widgetName === name),
  drawWidgetById: jest.fn(),
});

export const iosPublisher = install('WidgetPublisher', { publish: jest.fn(async () => {}) });

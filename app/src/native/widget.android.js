import AsyncStorage from '@react-native-async-storage/async-storage';
import { localDateOf } from '@tercet/core';
import { mapValues } from 'es-toolkit';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { createI18n } from '../i18n/createI18n.js';
import { PALETTES } from '../theme/tokens.js';
import { widgetLayout } from '../widget/layout.js';
import { faceOn, signedOutTimeline } from '../widget/timeline.js';
import { locale } from './device.js';
import { WIDGET_URL, subscribeToWidgetTaps } from './widgetTaps.js';

const TIMELINE_KEY = 'widget.timeline';

const Widget = widgetLayout({ Box: FlexWidget, Label: TextWidget, Drawing: SvgWidget });

/** Android also calls this with the app closed, so it reads only what was published. */
async function renderWidget({ width, height }) {
  const timeline =
    JSON.parse(await AsyncStorage.getItem(TIMELINE_KEY)) ??
    signedOutTimeline(createI18n().getFixedT(locale().languageTag));
  const face = faceOn(timeline, localDateOf(new Date()));
  return mapValues(PALETTES, colors => (
    <Widget
      face={face}
      colors={colors}
      size={{ width, height }}
      clickAction="OPEN_URI"
      clickActionData={{ uri: WIDGET_URL }}
    />
  ));
}

export function createWidget() {
  registerWidgetTaskHandler(async task => task.renderWidget(await renderWidget(task.widgetInfo)));
  return {
    async publish(timeline) {
      await AsyncStorage.setItem(TIMELINE_KEY, JSON.stringify(timeline));
      await requestWidgetUpdate({ widgetName: 'TodayWidget', renderWidget });
    },
    subscribe: subscribeToWidgetTaps,
  };
}

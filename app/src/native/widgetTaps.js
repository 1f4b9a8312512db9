import { Linking } from 'react-native';

/** TodayWidget.swift opens the same address. A tap that starts the app lands on Today unaided. */
export const WIDGET_URL = 'tercet://today';

export function subscribeToWidgetTaps(listener) {
  const links = Linking.addEventListener('url', ({ url }) => url === WIDGET_URL && listener());
  return () => links.remove();
}

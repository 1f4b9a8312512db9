import { configureStore } from '@reduxjs/toolkit';
import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { AppProviders } from '../../app/src/components/AppProviders.js';
import { createI18n } from '../../app/src/i18n/createI18n.js';
import { recordsReducer } from '../../app/src/store/records/recordsSlice.js';

const DEVICE = { locale: { languageTag: 'en-GB', usesMetric: true, uses24HourClock: true } };

/** Renders one component with the theme, English texts and an empty store. */
export function renderInApp(element, services = {}) {
  const store = configureStore({ reducer: { records: recordsReducer, device: () => DEVICE } });
  const rendered = render(
    <AppProviders runtime={{ services, i18n: createI18n() }}>
      <Provider store={store}>{element}</Provider>
    </AppProviders>,
  );
  return { ...rendered, store };
}

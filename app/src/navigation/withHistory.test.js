import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { configureStore } from '@reduxjs/toolkit';
import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { renderInApp } from '../../../test/support/renderInApp.js';
import { allRecordsRead, hasAllRecordsReducer } from '../store/records/recordsSlice.js';
import { withHistory } from './withHistory.js';

const Stack = createNativeStackNavigator();
const Content = () => <View testID="content" />;

function openJustAfterLaunch(name) {
  const store = configureStore({ reducer: { hasAllRecords: hasAllRecordsReducer } });
  renderInApp(
    <Provider store={store}>
      <NavigationContainer>
        <Stack.Navigator screenLayout={withHistory}>
          <Stack.Screen name={name} component={Content} />
        </Stack.Navigator>
      </NavigationContainer>
    </Provider>,
  );
  return store;
}

test('Progress shows its title, and no figure from half a history, until all is read', () => {
  const store = openJustAfterLaunch('Progress');
  expect(screen.getByRole('heading', { name: 'Progress' })).toBeTruthy();
  expect(screen.queryByTestId('content')).toBeNull();
  act(() => store.dispatch(allRecordsRead()));
  expect(screen.getByTestId('content')).toBeTruthy();
});

test.each(['Today', 'Plan', 'Session', 'Profile'])('%s waits for nothing', name => {
  openJustAfterLaunch(name);
  expect(screen.getByTestId('content')).toBeTruthy();
});

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { useSelector } from 'react-redux';
import { renderInApp } from '../../../test/support/renderInApp.js';
import { changeWritten } from '../store/records/recordsSlice.js';
import { selectAll } from '../store/records/selectors.js';
import { Resting, RestingWhenClosed } from './Resting.js';

const Tabs = createBottomTabNavigator();
const selectMarks = selectAll('mark');
const Plan = () => null;

function Marks() {
  const [isUnfolded, setIsUnfolded] = useState(false);
  return (
    <Text testID="marks" aria-expanded={isUnfolded} onPress={() => setIsUnfolded(true)}>
      {useSelector(selectMarks).length}
    </Text>
  );
}

const Today = () => (
  <RestingWhenClosed name="Today">
    <Resting name="Today">
      <Marks />
    </Resting>
  </RestingWhenClosed>
);

test('a screen wakes with what changed while it rested, whatever last drew it', async () => {
  const navigation = createNavigationContainerRef();
  const { store } = renderInApp(
    <NavigationContainer ref={navigation}>
      <Tabs.Navigator>
        <Tabs.Screen name="Today" component={Today} />
        <Tabs.Screen name="Plan" component={Plan} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  fireEvent.press(screen.getByTestId('marks'));
  await act(async () => navigation.navigate('Plan'));
  await act(async () => store.dispatch(changeWritten({ put: { mark: [{ id: 'swim' }] } })));
  await act(async () => navigation.navigate('Today'));
  expect(screen.getByTestId('marks')).toHaveTextContent('1');
});

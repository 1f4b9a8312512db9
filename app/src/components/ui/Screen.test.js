import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { DeviceEventEmitter, KeyboardAvoidingView } from 'react-native';
import { renderInApp } from '../../../../test/support/renderInApp.js';
import { Screen, TextField } from './index.js';

const Stack = createNativeStackNavigator();

const Form = () => (
  <Screen>
    <TextField label="Name" />
  </Screen>
);

test('a screen with a field makes way for the keyboard', async () => {
  renderInApp(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  const page = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  const endCoordinates = { screenY: 500, height: 344 };
  await act(async () => fireEvent(page, 'layout', { persist: noop, nativeEvent: { layout } }));
  await act(async () => DeviceEventEmitter.emit('keyboardWillShow', { endCoordinates }));
  expect(page).toHaveStyle({ paddingBottom: 300 });
});

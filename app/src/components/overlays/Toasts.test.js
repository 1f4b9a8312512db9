import { act, screen } from '@testing-library/react-native';
import { renderInApp } from '../../../../test/support/renderInApp.js';
import { Toasts, useToast } from './Toasts.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast that comes just as the last one runs out stays for its own time', () => {
  let toast;
  function Screen() {
    toast = useToast();
  }
  renderInApp(
    <Toasts>
      <Screen />
    </Toasts>,
  );

  act(() => toast({ message: 'Test saved' }));
  act(() => {
    jest.advanceTimersByTime(5990);
    toast({ message: 'Moved to Thursday' });
    jest.advanceTimersByTime(20);
  });
  expect(screen.getByText('Moved to Thursday')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(6000));
  expect(screen.queryByTestId('toast')).toBeNull();
});

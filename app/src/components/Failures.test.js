import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderInApp } from '../../../test/support/renderInApp.js';
import { ErrorBoundary, StartFailure } from './Failures.js';

test('a screen that fails is reported, and the athlete gets back in', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const record = jest.fn();
  let failure = new TypeError('Broken');
  function Screen() {
    if (failure) throw failure;
    return <Text>Today</Text>;
  }

  renderInApp(
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
    { crashReports: { record } },
  );
  expect(record.mock.calls).toEqual([[failure]]);

  failure = null;
  fireEvent.press(screen.getByText('Back to Tercet'));
  expect(screen.getByText('Today')).toBeTruthy();
});

test.each([
  ['de-CH', 'Erneut versuchen'],
  ['ja-JP', 'Try again'],
])('a phone in %s that cannot start offers “%s”', (languageTag, label) => {
  const onRetry = jest.fn();
  renderInApp(<StartFailure onRetry={onRetry} />, { locale: () => ({ languageTag }) });
  fireEvent.press(screen.getByText(label));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { renderInApp } from '../../../test/support/renderInApp.js';
import { StartFailure } from './StartFailure.js';

test.each([
  ['de-CH', 'Erneut versuchen'],
  ['ja-JP', 'Try again'],
])('a phone in %s that cannot start offers “%s”', (languageTag, label) => {
  const onRetry = jest.fn();
  renderInApp(<StartFailure onRetry={onRetry} />, { locale: () => ({ languageTag }) });
  fireEvent.press(screen.getByText(label));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

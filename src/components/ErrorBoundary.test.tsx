import { render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('remounts its children after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getContent = jest.fn((): string => {
    throw new Error('render failed');
  });
  const Content = () => <Text>{getContent()}</Text>;
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </SafeAreaInsetsContext>,
  );
  getContent.mockReturnValue('Recovered');

  await userEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/base/Text';
import { renderWithProviders } from '@test/render';

import { ErrorBoundary } from './ErrorBoundary';

const ERROR = new Error('Rendering failed');
const getContent = jest.fn();

function Content() {
  return <Text>{getContent()}</Text>;
}

function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation();
  getContent.mockImplementation(() => {
    throw ERROR;
  });
  return renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
}

it('reports a rendering error', async () => {
  const { services } = await renderFailingContent();

  expect(services.crashReporter.reportError).toHaveBeenCalledWith(ERROR);
});

it('offers a way back', async () => {
  await renderFailingContent();
  getContent.mockImplementation(() => 'Recovered');
  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

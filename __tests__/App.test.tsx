import { screen } from '@testing-library/react-native';
import { buildVessel } from '../dev/fixtures';
import { pressControl, renderSignedInApp } from './setup/renderApp';

test('a render error shows a way back, and the user stays signed in', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const MapCanvas = jest.fn(() => {
    throw new Error('The map failed to render');
  });
  await renderSignedInApp({ vessels: [buildVessel()] }, { MapCanvas });
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  logError.mockRestore();
  MapCanvas.mockImplementation(() => null);

  await pressControl('Back to the start');

  expect(screen.getByRole('tab', { name: 'Fleet Map' })).toBeOnTheScreen();
});

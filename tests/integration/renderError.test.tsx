import { screen } from '@testing-library/react-native';
import { renderSell } from '../support/sellSteps';
import { pressControl } from '../support/userActions';

function ThrowingCameraView(): never {
  throw new Error('ThrowingCameraView always throws');
}

// React logs the error that the boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
afterEach(() => jest.mocked(console.error).mockRestore());

test('keeps the cart after a render error', async () => {
  const { adapters } = await renderSell({ cart: ['Canvas Tote Bag'] });
  adapters.camera.CameraView = ThrowingCameraView;
  await pressControl('Scan with camera');
  await screen.findByText('This screen stopped working');

  await pressControl('Back to the register');

  expect(await screen.findByRole('button', { name: 'Pay $11.00' })).toBeOnTheScreen();
});

import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { phoneCamera } from './phoneCamera';

/** Renders the library's `CameraView`, and returns the props that its native view receives. */
function renderNativeView(props) {
  render(<phoneCamera.Viewfinder {...props} />);
  return screen.root.props;
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('converts %j to %s', async (response, expectedPermission) => {
  jest.spyOn(Camera, 'getCameraPermissionsAsync').mockResolvedValue(response);

  expect(await phoneCamera.getPermission()).toBe(expectedPermission);
});

test('configures the back camera for QR codes, with the torch', () => {
  expect(renderNativeView({ isTorchOn: true })).toMatchObject({
    facing: 'back',
    enableTorch: true,
    barcodeScannerEnabled: true,
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('delivers the payload of a decoded code', () => {
  const onPayload = jest.fn();

  renderNativeView({ onPayload }).onBarcodeScanned({ nativeEvent: { type: 'qr', data: 'label' } });

  expect(onPayload).toHaveBeenCalledWith('label');
});

test('reports a camera that does not start', () => {
  const onError = jest.fn();

  renderNativeView({ onError }).onMountError({ nativeEvent: { message: 'Camera in use' } });

  expect(onError).toHaveBeenCalledTimes(1);
});

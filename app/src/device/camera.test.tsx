import {CachesDirectoryPath} from '@dr.pogodin/react-native-fs';
import {fireEvent, render} from '@testing-library/react-native';
import {writeFileSync} from 'node:fs';
import {createRef} from 'react';
import {request} from 'react-native-permissions';
import {requestCamera} from './camera';
import {CAPTURE_DEADLINE_MS, type CameraHandle} from './camera.types';
import {CameraPreview} from './CameraPreview';

const mockCapture = jest.fn();
jest.mock('react-native-camera-kit', () => ({
  CameraType: {Back: 'back'},
  Camera({ref}: any) {
    ref.current = {capture: mockCapture};
    return null;
  },
}));

function capture() {
  const camera = createRef<CameraHandle>();
  render(<CameraPreview ref={camera} accessibilityLabel="Camera" onError={() => {}} />);
  return camera.current!.capture();
}

test.each(['granted', 'denied', 'blocked'] as const)('access can be %s', async status => {
  jest.mocked(request).mockResolvedValueOnce(status);
  expect(await requestCamera()).toBe(status);
});

test('a capture gives the measured file', async () => {
  const uri = `file://${CachesDirectoryPath}/shot.jpg`;
  writeFileSync(`${CachesDirectoryPath}/shot.jpg`, 'jpeg');
  mockCapture.mockResolvedValue({uri, name: 'shot.jpg'});
  expect(await capture()).toEqual({uri, name: 'shot.jpg', mime: 'image/jpeg', sizeBytes: 4});
});

test('codes are looked for only when asked for, and reported as text', () => {
  const onCode = jest.fn();
  const preview = (props?: object) => (
    <CameraPreview accessibilityLabel="Camera" onError={() => {}} {...props} />
  );
  const view = render(preview());
  expect(view.UNSAFE_queryByProps({scanBarcode: true})).toBeNull();
  view.rerender(preview({onCode}));
  fireEvent(view.UNSAFE_getByProps({scanBarcode: true}), 'readCode', {
    nativeEvent: {codeStringValue: 'ABC1234567'},
  });
  expect(onCode).toHaveBeenCalledWith('ABC1234567');
});

test('a failed capture gives nothing', async () => {
  mockCapture.mockRejectedValue({code: 'E_CAPTURE_FAILED'});
  expect(await capture()).toBeNull();
});

test('a camera that never answers gives nothing, rather than a frozen screen', async () => {
  jest.useFakeTimers();
  mockCapture.mockReturnValue(new Promise(() => {}));
  const photo = capture();
  jest.advanceTimersByTime(CAPTURE_DEADLINE_MS);
  expect(await photo).toBeNull();
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { createRef } from 'react';

import type { ViewfinderHandle } from '../camera';
import { camera } from './camera';

async function renderViewfinder() {
  const props = { ref: createRef<ViewfinderHandle>(), onReady: jest.fn(), onError: jest.fn() };
  await render(<camera.Viewfinder {...props} />);
  return props;
}

it('reports a refused camera prompt', async () => {
  jest
    .spyOn(Camera, 'requestCameraPermissionsAsync')
    .mockResolvedValue({ granted: false } as PermissionResponse);

  expect(await camera.requestAccess()).toBe(false);
});

it("resolves takePhoto to the picture's URI", async () => {
  const picture = { uri: 'file:///cache/1.jpg', width: 4032, height: 3024, format: 'jpg' } as const;
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);
  const { ref } = await renderViewfinder();

  expect(await ref.current?.takePhoto()).toBe(picture.uri);
});

it('reports a camera that cannot start', async () => {
  const { onError } = await renderViewfinder();

  await fireEvent(screen.getByTestId('viewfinder'), 'mountError', {
    nativeEvent: { message: 'Camera in use' },
  });

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});

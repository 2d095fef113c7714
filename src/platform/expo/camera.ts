import { Camera as ExpoCamera } from 'expo-camera';

import type { Camera } from '../camera';
import { NativeViewfinder } from './NativeViewfinder';

export const camera: Camera = {
  requestAccess: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder: NativeViewfinder,
};

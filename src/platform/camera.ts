import type { ComponentType, Ref } from 'react';

export interface ViewfinderHandle {
  /** Resolves to a temporary URI for `PhotoStore.savePhoto`. Call it only after `onReady`. */
  takePhoto: () => Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface Camera {
  /** Resolves to whether access is granted. After a refusal, only the system settings can grant it. */
  requestAccess: () => Promise<boolean>;
  /** The live picture, without controls. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

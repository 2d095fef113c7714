import { createStore } from 'zustand/vanilla';

import { PHOTO_MIME_TYPE, type PhotoStore } from '@/platform/photo-store';

/** Takes JPEG data URIs, which the camera and library stand-ins produce. */
export class InMemoryPhotoStore implements PhotoStore {
  /** Maps a file name to its data URI. */
  readonly store = createStore<Partial<Record<string, string>>>(() => ({}));

  constructor(private readonly generateId: () => string) {}

  savePhoto = async (sourceUri: string): Promise<string> => {
    const fileName = `${this.generateId()}.jpg`;
    this.store.setState({ [fileName]: sourceUri });
    return fileName;
  };

  hasPhoto = (fileName: string): boolean => this.store.getState()[fileName] !== undefined;

  getPhotoUri = (fileName: string): string => this.store.getState()[fileName] ?? 'data:,';

  readDataUri = async (fileName: string): Promise<string> => {
    if (!this.hasPhoto(fileName)) throw new Error(`No photo is stored for fileName=${fileName}`);
    return this.getPhotoUri(fileName);
  };

  buildUploadForm = async (fileName: string, fieldName: string): Promise<FormData> => {
    const dataUri = await this.readDataUri(fileName);
    const binary = atob(dataUri.slice(dataUri.indexOf(',') + 1));
    const bytes = Uint8Array.from(binary, (character) => character.charCodeAt(0));
    const form = new FormData();
    form.append(fieldName, new Blob([bytes], { type: PHOTO_MIME_TYPE }), fileName);
    return form;
  };

  deletePhoto = (fileName: string): void => this.store.setState({ [fileName]: undefined });
}

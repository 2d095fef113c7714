export const PHOTO_MIME_TYPE = 'image/jpeg';
export const PHOTO_QUALITY = 0.7;
export const MAX_PHOTO_EDGE_PX = 1600;

/** Photos on the phone, addressed by file name because iOS changes absolute paths when the app is updated. */
export interface PhotoStore {
  /** Stores a downscaled JPEG of the image at `sourceUri`, and resolves to its file name. */
  savePhoto: (sourceUri: string) => Promise<string>;
  hasPhoto: (fileName: string) => boolean;
  /** Returns a URI for an image component. */
  getPhotoUri: (fileName: string) => string;
  /** Resolves to a base64 URI for printed HTML, in which iOS cannot load a local file. */
  readDataUri: (fileName: string) => Promise<string>;
  /** Resolves to a multipart body that holds the photo in the field `fieldName`. */
  buildUploadForm: (fileName: string, fieldName: string) => Promise<FormData>;
  /** Idempotent. */
  deletePhoto: (fileName: string) => void;
}

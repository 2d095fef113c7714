import { MAX_PHOTO_EDGE_PX, PHOTO_MIME_TYPE, PHOTO_QUALITY } from '@/platform/photo-store';

/** Resolves to a data URI of the image at `sourceUri`, downscaled and encoded as on a phone. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const image = Object.assign(new Image(), { src: sourceUri });
  await image.decode();
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL(PHOTO_MIME_TYPE, PHOTO_QUALITY);
}

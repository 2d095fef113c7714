import type { ViewfinderProps } from '@/platform/camera';
import { type ReactNode, useImperativeHandle } from 'react';

import { encodePhoto } from './encode-photo';

const WHEEL_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="-150 -200 300 400">
    <path d="M-150-200h300v320h-300z" fill="#39414f" />
    <path d="M-150 120h300v80h-300z" fill="#7b7f86" />
    <path d="M-150-200h300V0a150 150 0 0 0-300 0z" fill="#dfe4ec" />
    <circle r="128" fill="#17181c" />
    <circle r="125" fill="none" stroke="#2b2d33" stroke-width="8" stroke-dasharray="10 6" />
    <circle r="76" fill="#c3c9d3" stroke="#8d95a3" stroke-width="6" />
    <circle r="46" fill="none" stroke="#4a5160" stroke-width="11" stroke-linecap="round" stroke-dasharray="0 28.9" />
    <circle r="26" fill="#6a7282" />
    <path d="m62-92 10 14-4 9 16 10-1 12 14 9" fill="none" stroke="#9a9ea8" stroke-width="2.5" />
  </svg>`;
const WHEEL_URI = `data:image/svg+xml,${encodeURIComponent(WHEEL_SVG)}`;

/** Shows, and photographs, a drawing of a cracked tyre. */
export function BrowserViewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
  useImperativeHandle(ref, () => ({ takePhoto: () => encodePhoto(WHEEL_URI) }));
  return <img className="preview-fill" src={WHEEL_URI} alt="" onLoad={() => onReady()} />;
}

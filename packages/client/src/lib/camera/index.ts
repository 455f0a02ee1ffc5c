import { lazy } from 'react';

export type { Camera, VideoFile } from './contract';
export { requestCamera } from './permission';

/** Loaded on first use, since importing vision-camera starts looking for cameras. */
export const Viewfinder = lazy(async () => ({
  default: (await import('./Viewfinder')).Viewfinder
}));

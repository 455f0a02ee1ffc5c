export { useCatalogue } from './catalogue';
export {
  cancelDownload,
  type Download,
  downloadPack,
  scanPacks,
  useDownload
} from './downloads';
export type { Edition } from './folders';
export {
  hasUpdate,
  holdEdition,
  type InstalledPack,
  openedEdition,
  releaseEdition,
  removePack,
  useInstalledPacks
} from './installed';
export { type LoadedPreset, loadPreset, PackMissingError } from './loadPreset';
export { notePresetUsed, useUsedPresetIds } from './usedPresets';
export { usePack } from './usePack';
export { formatSize } from './size';

export { OpenPreset } from './OpenPreset';

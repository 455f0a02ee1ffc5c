/** Build-time settings, from `.env` through react-native-config. */
import Config from 'react-native-config';

/** The backend's address. A release build refuses to start building without one. */
export const API_URL = (Config.API_URL ?? 'http://127.0.0.1:8080').replace(
  /\/+$/,
  ''
);

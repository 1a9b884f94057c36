import appJson from '../../app.json';

// The Android and iOS projects read the same file.

export const APP_VERSION = appJson.version;
export const HAS_MAPS_KEY = appJson.googleMapsApiKey !== '';

import { getReactNativePersistence } from 'firebase/auth';
import { biometrics } from '../../src/services/biometrics.js';
import { disk } from '../../src/services/disk.js';
import { fileViewer } from '../../src/services/fileViewer.js';
import { imageCache } from '../../src/services/imageCache.js';
import { printer } from '../../src/services/printer.js';
import { secureStorage } from '../../src/services/secureStorage.js';

export const phoneDevice = () => ({
  persistence: getReactNativePersistence(secureStorage),
  biometrics,
  disk,
  fileViewer,
  imageCache,
  printer,
});

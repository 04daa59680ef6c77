import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { background } from '#services/background';
import { biometrics } from '#services/biometrics';
import { commonServices } from '#services/common';
import { startCrashReports } from '#services/crashReports';
import { disk } from '#services/disk';
import { fileViewer } from '#services/fileViewer';
import { connectFirebase, createBackend } from '#services/firebase/backend';
import { imageCache } from '#services/imageCache';
import { neverFailing } from '#services/neverFailing';
import { printer } from '#services/printer';
import { createPushGateway } from '#services/pushGateway';
import { secureStorage } from '#services/secureStorage';
import { readSettings } from '#services/settings';
import { createSignedMediaStore } from '#services/signedMediaStore';
import { createApp } from './src/createApp.jsx';

const connect = () => {
  const { company, firebase, sentryDsn } = readSettings(Constants.expoConfig?.extra);
  const crashReports = startCrashReports(sentryDsn);
  const persistence = getReactNativePersistence(neverFailing(secureStorage, crashReports.capture));
  const backend = createBackend(connectFirebase({ config: firebase, persistence }));
  return {
    ...commonServices,
    company,
    backend,
    background,
    biometrics,
    crashReports,
    disk,
    fileViewer,
    imageCache,
    printer,
    mediaStore: createSignedMediaStore({ backend, disk }),
    pushGateway: createPushGateway({ ...commonServices, backend }),
  };
};

registerRootComponent(createApp(connect));

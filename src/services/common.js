import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { systemClock } from './clock.js';
import { camera } from './camera.js';
import { documents } from './documents.js';
import { lifecycle } from './lifecycle.js';
import { location } from './location.js';
import { network } from './network.js';
import { otherApps } from './otherApps.js';

/** The services that need no settings and no phone-only module. */
export const commonServices = {
  storage: AsyncStorage,
  clock: systemClock,
  newId: randomUUID,
  version: Constants.expoConfig?.version,
  region: {
    languages: () => getLocales().map(({ languageCode }) => languageCode),
    zone: () => getCalendars()[0].timeZone,
  },
  camera,
  documents,
  lifecycle,
  location,
  network,
  otherApps,
};

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createApp } from '../src/createApp.jsx';
import { commonServices } from '../src/services/common.js';
import { addressesFrom } from './addresses.js';
import { DEMO_COMPANY } from './company.js';
import { DevPanel } from './panel/DevPanel.jsx';
import { noBackground } from './standIns/background.js';
import { browserDevice } from './standIns/browserDevice.js';
import { connectEmulators } from './standIns/emulators.js';
import { createFakeMediaStore } from './standIns/mediaStore.js';
import { withOfflineSwitch } from './standIns/offlineSwitch.js';
import { phoneDevice } from './standIns/phoneDevice.js';
import { createFakePushGateway } from './standIns/pushGateway.js';
import { switches } from './standIns/switches.js';

const connect = () => {
  const isBrowser = Platform.OS === 'web';
  const [host, port] = (isBrowser ? globalThis.location.host : Constants.expoConfig.hostUri).split(
    ':',
  );
  const addresses = addressesFrom(port, host);
  const standInsUrl = addresses.urlOf('standIns');
  const { persistence, ...device } = isBrowser ? browserDevice(standInsUrl) : phoneDevice();
  const { backend, network } = withOfflineSwitch(
    connectEmulators(addresses, { persistence }),
    commonServices.network,
  );
  const services = { ...commonServices, ...device, backend, network };
  const pushGateway = createFakePushGateway({ ...services, standInsUrl });
  globalThis.standIns = { switches, pushGateway };

  return {
    ...services,
    background: noBackground,
    company: DEMO_COMPANY,
    crashReports: { capture: (error) => console.error(error), identify: () => {} },
    mediaStore: createFakeMediaStore({ disk: device.disk, switches, standInsUrl }),
    pushGateway,
  };
};

registerRootComponent(createApp(connect, DevPanel));

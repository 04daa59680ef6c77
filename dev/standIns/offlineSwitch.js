import { disableNetwork } from 'firebase/firestore';
import { mapValues } from '../../domain/shared/values.js';
import { createBackend } from '../../src/services/firebase/backend.js';
import { switches } from './switches.js';

const isCut = () => switches.get().offline;

const unlessCut =
  (request) =>
  async (...inputs) => {
    if (isCut()) throw Object.assign(new Error('Switched offline.'), { code: 'unavailable' });
    return request(...inputs);
  };

/** The backend and the network as they are, until the dev panel's switch cuts them. */
export const withOfflineSwitch = (firebase, network) => {
  const { auth, reader, writer, call } = createBackend(firebase);
  const cutListeners = () => isCut() && disableNetwork(firebase.db);
  switches.subscribe(cutListeners);
  cutListeners();

  const onChange = (listener) => {
    let [connected, last] = [true, undefined];
    const tell = () => last !== (connected && !isCut()) && listener((last = connected && !isCut()));
    const stops = [
      switches.subscribe(tell),
      network.onChange((state) => tell((connected = state))),
    ];
    return () => stops.forEach((stop) => stop());
  };

  return {
    network: { onChange },
    backend: {
      auth,
      reader: { ...reader, reconnect: () => isCut() || reader.reconnect() },
      writer: mapValues(writer, unlessCut),
      call: unlessCut(call),
    },
  };
};

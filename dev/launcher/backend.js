import { startEmulators } from './emulators.js';
import { startMailCatcher } from './mailCatcher.js';
import { requireEmulatorTools, requireFreePorts } from './prerequisites.js';
import { startStandInServer } from './standInServer.js';

/** Starts the emulators and the stand-in servers. `portSetting` is the variable that moves them. */
export const startBackend = async (addresses, { host = '127.0.0.1', portSetting, onMail }) => {
  const { ports } = addresses;
  requireEmulatorTools();
  await requireFreePorts(Object.values(ports), host, portSetting);
  const memory = await startStandInServer(ports.standIns, host);
  await startMailCatcher(ports.smtp, (mail) => {
    memory.mails.push(mail);
    onMail?.(mail);
  });
  await startEmulators(addresses, host);
};

export const functionUrl = ({ urlOf, projectId }, name) =>
  `${urlOf('functions')}/${projectId}/us-central1/${name}`;

import { addressesFrom } from '../../dev/addresses.js';

export const addresses = addressesFrom(process.env.TEST_PORT ?? 8181);

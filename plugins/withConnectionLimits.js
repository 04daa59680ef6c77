import plugins from 'expo/config-plugins.js';
import { insertCode } from './insertCode.js';

const PROVIDER = 'com.facebook.react.modules.network.OkHttpClientProvider';
const SECONDS = 'java.util.concurrent.TimeUnit.SECONDS';

// No read timeout, because a listener's long poll is silent on purpose.
const code = `    ${PROVIDER}.setOkHttpClientFactory {
      ${PROVIDER}.createClientBuilder()
        .connectTimeout(15, ${SECONDS})
        .pingInterval(20, ${SECONDS})
        .build()
    }`;

/**
 * Android's HTTP client waits for ever by default. This ends a connection that never opens, and an
 * HTTP/2 one that died in a basement, which later requests would otherwise be sent down.
 */
export const withConnectionLimits = (config) =>
  plugins.withMainApplication(
    config,
    insertCode({ tag: 'connection-limits', code, above: /loadReactNative\(this\)/ }),
  );

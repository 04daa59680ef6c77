import plugins from 'expo/config-plugins.js';
import { LAUNCH_FLAG } from '../src/services/launchFlag.js';
import { insertCode } from './insertCode.js';

// iOS may warm an app up before the first unlock, when its session would read as signed out. The
// flag reads as false then. The wait lets a user's launch start React Native first, with its link.
const code = `    if UserDefaults.standard.bool(forKey: "${LAUNCH_FLAG}") {
      DispatchQueue.main.asyncAfter(deadline: .now() + 2) {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default())
      }
    }`;

const above = /return super\.application\(application, didFinishLaunchingWithOptions/;

/**
 * Expo starts React Native when a scene connects, and a launch for a background task need not have
 * one. This starts it with no screen, unless it runs already. A scene that connects later joins it.
 */
export const withBackgroundLaunch = (config) =>
  plugins.withAppDelegate(config, insertCode({ tag: 'background-launch', code, above }));

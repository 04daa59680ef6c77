import plugins from 'expo/config-plugins.js';
import { insertCode } from './insertCode.js';

const code = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

/**
 * iOS would copy kept contracts and unsent photos to the iCloud of whoever owns the phone, and
 * expo-file-system has no way to say no.
 */
export const withoutDocumentBackups = (config) =>
  plugins.withAppDelegate(
    config,
    insertCode({ tag: 'no-document-backups', code, above: /let delegate = ReactNativeDelegate/ }),
  );

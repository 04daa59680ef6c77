import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

const GRANT_READ = 1;

const share = (uri, { name, mime }) => shareAsync(uri, { mimeType: mime, dialogTitle: name });

const PdfView = ({ uri, title }) =>
  createElement(WebView, {
    source: { uri },
    originWhitelist: ['file://*'],
    allowingReadAccessToURL: uri,
    javaScriptEnabled: false,
    accessibilityLabel: title,
  });

const openInAnotherApp = (uri, file) =>
  startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type: file.mime,
    flags: GRANT_READ,
  }).catch(() => share(uri, file));

/** Android's web view cannot show a PDF, so there the phone's own viewer opens it. */
export const fileViewer =
  Platform.OS === 'android'
    ? { share, open: openInAnotherApp, PdfView: null }
    : { share, open: share, PdfView };

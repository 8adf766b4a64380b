import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { EngineWebView } from '@/src/engine/webview/EngineWebView';
import { WebViewTransport } from '@/src/engine/webview/WebViewTransport';

import type { FileService, Services } from './services';

const deviceFiles: FileService = {
  async pickFile() {
    // Android reads the content URI in place, so an oversized file is refused without a copy.
    const result = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
    if (result.canceled) {
      return null;
    }
    const file = new File(result.assets[0].uri);
    // `file.text()` guesses the encoding on iOS, and assumes UTF-8 on Android.
    const readText = async () => new TextDecoder().decode(await file.bytes());
    return { sizeBytes: file.size, readText };
  },

  async shareTextFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  },
};

/** Creates the services of an iOS or Android device. */
export function createDeviceServices(videoBaseUrl: string): Services {
  const engineTransport = new WebViewTransport();
  return {
    engineTransport,
    EngineHost: () => <EngineWebView transport={engineTransport} />,
    videoBaseUrl,
    files: deviceFiles,
  };
}

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths, type FileWriteOptions } from 'expo-file-system';
import { GLView } from 'expo-gl';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { EngineWebView } from '@/src/engine/webview/EngineWebView';
import { WebViewTransport } from '@/src/engine/webview/WebViewTransport';

import {
  FILE_TYPES,
  type FileService,
  type FileType,
  type OffscreenFrame,
  type Services,
} from './services';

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

  shareTextFile: (fileName, text, type = 'text') => shareFile(fileName, text, type),

  async sharePicture(fileName, viewRef) {
    // iOS's default method can return a blank image for a view that is larger than the screen.
    const base64 = await captureRef(viewRef, { result: 'base64', useRenderInContext: true });
    await shareFile(fileName, base64, 'png', { encoding: 'base64' });
  },
};

async function shareFile(
  fileName: string,
  content: string,
  type: FileType,
  writeOptions?: FileWriteOptions
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  await file.write(content, writeOptions);
  await shareAsync(file.uri, FILE_TYPES[type]);
}

/** Writes the PNG to the app's cache, which needs no permission. */
async function encodeFrame({ gl, framebuffer, width, height }: OffscreenFrame): Promise<string> {
  const rect = { x: 0, y: 0, width, height };
  const snapshot = await GLView.takeSnapshotAsync(gl, { framebuffer, rect, format: 'png' });
  return snapshot.localUri;
}

/** Creates the services of an iOS or Android device. */
export function createDeviceServices(videoBaseUrl: string): Services {
  const engineTransport = new WebViewTransport();
  return {
    engineTransport,
    EngineHost: () => <EngineWebView transport={engineTransport} />,
    videoBaseUrl,
    files: deviceFiles,
    encodeFrame,
  };
}

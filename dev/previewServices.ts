import { getDocumentAsync } from 'expo-document-picker';
import { html2canvas } from 'html2canvas-pro';

import {
  FILE_TYPES,
  type FileService,
  type FileType,
  type OffscreenFrame,
  type Services,
} from '@/src/context/services';

import { WorkerTransport } from './WorkerTransport';

/** A picture is as sharp as a phone's, whatever the browser's screen. */
const PHONE_PIXEL_RATIO = 3;

const browserFiles: FileService = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },

  shareTextFile: async (fileName, text, type = 'text') => downloadFile(fileName, text, type),

  async sharePicture(fileName, viewRef) {
    // In a browser, a view's ref is its element.
    const element = viewRef.current as unknown as HTMLElement;
    const canvas = await html2canvas(element, {
      scale: PHONE_PIXEL_RATIO,
      logging: false,
      onclone: (_document, clone) => {
        removeAncestorTransforms(clone);
        showImageElements(clone);
      },
    });
    const blob = await new Promise<Blob | null>(resolve => canvas.toBlob(resolve));
    if (blob === null) {
      throw new Error(`cannot encode a canvas of ${canvas.width} × ${canvas.height} pixels`);
    }
    downloadFile(fileName, blob, 'png');
  },
};

/** A phone captures a view at its own size, however its ancestors scale it. */
function removeAncestorTransforms(element: HTMLElement): void {
  for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
    ancestor.style.transform = 'none';
  }
}

/** React Native Web shows an image as a CSS background, which html2canvas would downsample. */
function showImageElements(element: HTMLElement): void {
  for (const image of element.querySelectorAll('img')) {
    image.style.opacity = '1';
  }
}

/** In a browser, expo-gl's snapshot ignores its framebuffer option. */
async function encodeFrame({ gl, framebuffer, width, height }: OffscreenFrame): Promise<string> {
  const pixels = new ImageData(width, height);
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, pixels.data);
  const bitmap = await createImageBitmap(pixels, { imageOrientation: 'flipY' });
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
  return canvas.toDataURL();
}

/** A download stands in for the share sheet. */
function downloadFile(fileName: string, content: BlobPart, type: FileType): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: FILE_TYPES[type].mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Creates the browser's services. The query `?videoBaseUrl=URL` selects another video server. */
export function createPreviewServices(): Services {
  const query = new URLSearchParams(location.search);
  return {
    engineTransport: new WorkerTransport(),
    videoBaseUrl: query.get('videoBaseUrl') ?? `${location.origin}/videos`,
    files: browserFiles,
    encodeFrame,
  };
}

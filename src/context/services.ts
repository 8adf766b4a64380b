import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { createContext, use, type ComponentType, type RefObject } from 'react';
import type { ViewInstance } from 'react-native';

import type { EngineTransport } from '@/src/engine/EngineTransport';

export interface PickedFile {
  sizeBytes: number;
  /** Reads the whole file as UTF-8. */
  readText(): Promise<string>;
}

/** How each kind of file is declared to the share sheets of Android and iOS. */
export const FILE_TYPES = {
  text: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};
export type FileType = keyof typeof FILE_TYPES;

export interface FileService {
  /** Opens the system's file picker. Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Offers `text` as a file in the share sheet. `fileName` must never hold user input. */
  shareTextFile(fileName: string, text: string, type?: 'text' | 'csv'): Promise<void>;
  /** Like `shareTextFile`, for a PNG of a mounted view at the screen's pixel ratio. */
  sharePicture(fileName: string, viewRef: RefObject<ViewInstance | null>): Promise<void>;
}

/** A framebuffer that holds a drawn frame, with its size in pixels. */
export interface OffscreenFrame {
  gl: ExpoWebGLRenderingContext;
  framebuffer: WebGLFramebuffer;
  width: number;
  height: number;
}

/** Resolves to the URI of a PNG of `frame`. */
export type FrameEncoder = (frame: OffscreenFrame) => Promise<string>;

/** The platform-dependent parts of the app. An entry point creates them and hands them in. */
export interface Services {
  engineTransport: EngineTransport;
  /** Mounted once at the root, for a transport that needs a view. */
  EngineHost?: ComponentType;
  /** The directory URL of the streamed videos, without a trailing slash. */
  videoBaseUrl: string;
  files: FileService;
  encodeFrame: FrameEncoder;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called inside ServicesContext');
  }
  return services;
}

import { createContext, use, type ComponentType } from 'react';

import type { EngineTransport } from '@/src/engine/EngineTransport';

export interface PickedFile {
  sizeBytes: number;
  /** Reads the whole file as UTF-8. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Opens the system's file picker. Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Offers `text` as a file in the share sheet. `fileName` must never hold user input. */
  shareTextFile(fileName: string, text: string): Promise<void>;
}

/** The platform-dependent parts of the app. An entry point creates them and hands them in. */
export interface Services {
  engineTransport: EngineTransport;
  /** Mounted once at the root, for a transport that needs a view. */
  EngineHost?: ComponentType;
  /** The directory URL of the streamed videos, without a trailing slash. */
  videoBaseUrl: string;
  files: FileService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices must be called inside ServicesContext');
  }
  return services;
}

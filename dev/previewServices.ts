import { getDocumentAsync } from 'expo-document-picker';

import type { FileService, Services } from '@/src/context/services';

import { WorkerTransport } from './WorkerTransport';

const browserFiles: FileService = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0].file;
    return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
  },

  /** A download stands in for the share sheet. */
  async shareTextFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/plain' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};

/** Creates the browser's services. The query `?videoBaseUrl=URL` selects another video server. */
export function createPreviewServices(): Services {
  const query = new URLSearchParams(location.search);
  return {
    engineTransport: new WorkerTransport(),
    videoBaseUrl: query.get('videoBaseUrl') ?? `${location.origin}/videos`,
    files: browserFiles,
  };
}

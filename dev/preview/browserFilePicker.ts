import * as DocumentPicker from 'expo-document-picker';

import type { FilePicker, PickedFile } from '@/core/services/filePicker';

function openFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

/** Reads the browser's own `File`, of which there is no copy to delete. */
export const browserFilePicker: FilePicker = {
  async pickFiles() {
    const { assets } = await DocumentPicker.getDocumentAsync({ multiple: true, base64: false });
    return assets?.map((asset) => openFile(asset.file!)) ?? [];
  },
  deletePickedFiles() {},
};

import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Where both platforms' pickers put their copies. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export interface PickedFile {
  name: string;
  size: number;
  /** Resolves to fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to an empty array if the member cancels. */
  pickFiles(): Promise<PickedFile[]>;
  /** Deletes the unencrypted copies of all picked files, also those of an earlier run. */
  deletePickedFiles(): void;
}

function openFile({ name, uri }: DocumentPicker.DocumentPickerAsset): PickedFile {
  const file = new File(uri);
  return {
    name,
    size: file.size,
    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFiles() {
      // Any type is allowed, because `.cluedata` has none. A copy is seekable; a provider's stream may not be.
      const { assets } = await DocumentPicker.getDocumentAsync({
        multiple: true,
        copyToCacheDirectory: true,
      });
      return assets?.map(openFile) ?? [];
    },
    deletePickedFiles() {
      const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
      if (directory.exists) directory.delete();
    },
  };
}

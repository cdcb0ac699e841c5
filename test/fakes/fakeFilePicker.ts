import type { PickedFile } from '@/core/services/filePicker';

export function createMemoryFile(content: string | Uint8Array, name = 'export'): PickedFile {
  const bytes = typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
  return {
    name,
    size: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

/** The member picks `selection`. `copies` are the picked files that have not been deleted. */
export function createFakeFilePicker() {
  const picker = {
    selection: [] as PickedFile[],
    copies: [] as PickedFile[],
    async pickFiles() {
      picker.copies.push(...picker.selection);
      return picker.selection;
    },
    deletePickedFiles() {
      picker.copies = [];
    },
  };
  return picker;
}

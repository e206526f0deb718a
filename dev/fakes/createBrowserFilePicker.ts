import type { FilePicker, PickedFile } from '@/services/files/filePicker';

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

export function createBrowserFilePicker(): FilePicker {
  return {
    pickFiles: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
        input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toPickedFile)));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
      }),
  };
}

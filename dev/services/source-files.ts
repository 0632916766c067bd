import type { FilePicker, IncomingFiles, SourceFile } from '@/services/source-files';
import { createBufferedEmitter } from '@/services/subscription';

function createSourceFile(file: File): SourceFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: async () => {},
  };
}

export const filePicker: FilePicker = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(file ? createSourceFile(file) : null);
      };
      document.body.append(input);
      input.click();
    }),
};

/** A file dropped on the page stands in for "Open in". */
export function createIncomingFiles(): IncomingFiles {
  const emitter = createBufferedEmitter<SourceFile>();
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    const file = event.dataTransfer?.files[0];
    if (!file) return;
    event.preventDefault();
    emitter.emit(createSourceFile(file));
  });
  return emitter;
}

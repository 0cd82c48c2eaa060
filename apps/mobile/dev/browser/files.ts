import type { PickedFile } from '../../src/services/file-picker';
import type { SharedFile } from '../../src/services/sharing';

export async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([content.slice()], { type: mimeType }));
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.[0];
  if (file === undefined) return null;
  return {
    fileName: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

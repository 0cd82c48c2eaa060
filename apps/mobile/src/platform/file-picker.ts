import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../services/file-picker';
import { prepareTemporaryFile } from './temporary-files';

export const filePicker: FilePicker = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (asset === undefined) return null;

    const copy = prepareTemporaryFile('picked-file');
    await new File(asset.uri).move(copy);
    let content: Promise<Uint8Array> | undefined;
    return {
      fileName: asset.name,
      // Some Android document providers leave `asset.size` undefined.
      byteCount: copy.size,
      readBytes() {
        // A guest list can hold emails and phone numbers, which the app must not keep.
        content ??= copy.bytes().finally(() => copy.delete());
        return content;
      },
    };
  },
};

import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../services/sharing';
import { deleteTemporaryFiles, prepareTemporaryFile } from './temporary-files';

/** Android takes the type from `mimeType`. iOS takes it from the extension, and ignores `UTI`. */
export async function shareTemporaryFile(file: File, mimeType: string): Promise<void> {
  // The file must outlive this call. An Android app may read it after the chooser has closed, and
  // on iOS the call also resolves when an activity is cancelled while the sheet stays open.
  await shareAsync(file.uri, { mimeType, dialogTitle: file.name });
}

export const sharing: Sharing = {
  async shareText({ message, title }) {
    const { action } = await Share.share(
      { message, title },
      { subject: title, dialogTitle: title },
    );
    return { kind: action === Share.dismissedAction ? 'dismissed' : 'shared' };
  },

  async shareFile({ fileName, mimeType, content }) {
    const file = prepareTemporaryFile(fileName);
    file.create();
    file.write(content);
    await shareTemporaryFile(file, mimeType);
  },

  deleteTemporaryFiles,
};

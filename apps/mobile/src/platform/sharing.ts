import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { Sharing } from '../services/sharing';
import { deleteTemporaryFiles, prepareTemporaryFile } from './temporary-files';

/** Android takes the type from `mimeType`. iOS takes it from the extension, and ignores `UTI`. */
export async function shareTemporaryFile(file: File, mimeType: string): Promise<void> {
  await shareAsync(file.uri, { mimeType, dialogTitle: file.name });
  // An Android app may read the file after the chooser has closed, so there it stays until the
  // next temporary file or the next launch.
  if (Platform.OS === 'ios') deleteTemporaryFiles();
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
};

import { Directory, File, Paths } from 'expo-file-system';

// Shared and picked files hold guest data. They all live here, so that one call deletes them.
const TEMPORARY_DIRECTORY = new Directory(Paths.cache, 'temporary-files');
const UNSAFE_FILE_NAME_CHARACTERS = /[^\p{L}\p{M}\p{N} &._-]/gu;

export function deleteTemporaryFiles(): void {
  if (TEMPORARY_DIRECTORY.exists) TEMPORARY_DIRECTORY.delete();
}

/** Deletes the previous temporary file, and returns the location of a new one. */
export function prepareTemporaryFile(fileName: string): File {
  deleteTemporaryFiles();
  TEMPORARY_DIRECTORY.create();
  return new File(TEMPORARY_DIRECTORY, fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '-'));
}

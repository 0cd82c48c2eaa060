/** A household with two guests and a reply takes about 1 KB. */
export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

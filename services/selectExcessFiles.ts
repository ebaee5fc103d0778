import type {DirectoryEntry} from '../device/FileSystem';

/** The oldest files, whose removal brings the rest within `maxBytes`. */
export function selectExcessFiles(
  files: DirectoryEntry[],
  maxBytes: number,
): DirectoryEntry[] {
  let totalBytes = 0;
  return [...files]
    .sort((first, second) => second.modifiedAt - first.modifiedAt)
    .filter(file => {
      totalBytes += file.sizeBytes;
      return totalBytes > maxBytes;
    });
}

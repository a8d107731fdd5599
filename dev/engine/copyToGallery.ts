import fs from 'node:fs/promises';
import path from 'node:path';

/**
 * Resolves with the copy's path. If `fileName` is taken, appends " (1)",
 * " (2)" and so on, as Android's MediaStore does.
 */
export async function copyToGallery(
  sourcePath: string,
  galleryDirectory: string,
  fileName: string,
): Promise<string> {
  await fs.mkdir(galleryDirectory, { recursive: true });
  const { name, ext } = path.parse(fileName);
  for (let copyIndex = 0; ; copyIndex++) {
    const suffix = copyIndex === 0 ? '' : ` (${copyIndex})`;
    const itemPath = path.join(galleryDirectory, name + suffix + ext);
    try {
      await fs.copyFile(sourcePath, itemPath, fs.constants.COPYFILE_EXCL);
      return itemPath;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EEXIST') {
        throw error;
      }
    }
  }
}

import sanitizeFileName from 'sanitize-filename';

/** Requires a letter, so that the end of `2026.01.15` is not an extension. */
const EXTENSION_PATTERN = /\.\d?[a-z][a-z\d]{0,3}$/i;
/** At 4 UTF-8 bytes each, this leaves room within the 255-byte name limit. */
const MAX_NAME_CODE_POINTS = 50;

/** Includes the dot. Empty if `fileName` has no extension. */
export function getExtension(fileName: string): string {
  return EXTENSION_PATTERN.exec(fileName)?.[0] ?? '';
}

export function createProjectName(fileName: string): string {
  return fileName.replace(EXTENSION_PATTERN, '') || fileName;
}

/** The prefix also prevents a leading dot, which would hide the file. */
export function createGalleryFileName(projectName: string): string {
  const shortName = [...projectName].slice(0, MAX_NAME_CODE_POINTS).join('');
  return sanitizeFileName(`Lullcut ${shortName}.mp4`, { replacement: '_' });
}

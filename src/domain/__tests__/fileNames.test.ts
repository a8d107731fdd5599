import {
  createGalleryFileName,
  createProjectName,
  getExtension,
} from '../fileNames';

describe('createProjectName', () => {
  it.each([
    ['Boss fight.mp4', 'Boss fight'],
    ['IMG_0001.MOV', 'IMG_0001'],
    ['old.3gp', 'old'],
    ['patch 1.2.webm', 'patch 1.2'],
    ['Raid 2026.01.15', 'Raid 2026.01.15'],
    ['.mp4', '.mp4'],
    [`-rf "100%" #1 it's.mkv`, `-rf "100%" #1 it's`],
    ['実況 🎮.mp4', '実況 🎮'],
  ])('names %s as %s', (fileName, expected) => {
    expect(createProjectName(fileName)).toBe(expected);
  });
});

describe('getExtension', () => {
  it.each([
    ['/tmp/clip.MOV', '.MOV'],
    ['/tmp.d/clip', ''],
  ])('of %s is "%s"', (path, expected) => {
    expect(getExtension(path)).toBe(expected);
  });
});

describe('createGalleryFileName', () => {
  it('preserves the characters that file systems accept', () => {
    expect(createGalleryFileName('100% #1 実況 🎮')).toBe(
      'Lullcut 100% #1 実況 🎮.mp4',
    );
  });

  it('replaces path separators and reserved characters', () => {
    expect(createGalleryFileName('../a\\b:"c"?')).toBe(
      'Lullcut .._a_b__c__.mp4',
    );
  });

  it('truncates a long name between code points, and keeps the extension', () => {
    expect(createGalleryFileName('🎮'.repeat(200))).toBe(
      `Lullcut ${'🎮'.repeat(50)}.mp4`,
    );
  });
});

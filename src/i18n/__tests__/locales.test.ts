import { ERROR_CODES } from '../../domain/errors';
import en from '../locales/en.json';
import ja from '../locales/ja.json';
import zh from '../locales/zh.json';

/** Returns `[key, text]` pairs, with nested keys joined by dots. */
function listMessages(messages: object, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listMessages(value, `${prefix}${key}.`),
  );
}

/** Omits singular forms, which Chinese and Japanese do not have. */
function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    listMessages(messages)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort() ?? []]),
  );
}

test.each(Object.entries({ zh, ja }))(
  '%s has the keys and placeholders of en',
  (_, messages) => {
    expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(en));
  },
);

describe.each(Object.entries({ en, zh, ja }))('%s', (_, messages) => {
  test('has a message for each error code', () => {
    expect(Object.keys(messages.errors).sort()).toEqual(
      [...ERROR_CODES].sort(),
    );
  });

  test('has no blank message', () => {
    expect(listMessages(messages).filter(([, text]) => !text.trim())).toEqual(
      [],
    );
  });
});

test.each([
  ['projects.emptyTitle', 'No projects yet'],
  ['import.action', 'Import video'],
  ['common.openSettings', 'Open settings'],
  ['status.sourceMissing', 'Source missing'],
  ['editor.calibrate', 'Calibrate'],
  ['editor.removeSilence', 'Remove silence'],
  ['editor.previewKept', 'Preview kept'],
  [
    'editor.littleContrast',
    'Little contrast in audio; adjust the slider by hand',
  ],
  [
    'editor.noAudio.title',
    "This video has no audio, so silence can't be detected",
  ],
  ['errors.NOTHING_KEPT', 'Nothing would be kept; lower the sensitivity'],
  ['advanced.title', 'Advanced'],
  ['aspect.landscape_16_9', 'Original 16:9'],
  ['aspect.vertical_9_16', 'Vertical 9:16 centre crop'],
  ['export.start', 'Start export'],
  ['export.keepOpen', 'Keep the app open during export'],
  ['export.saved', 'Saved to {{location}}'],
  ['settings.clearCache', 'Clear cache'],
])('has the required English wording for %s', (key, expectedText) => {
  expect(en).toHaveProperty(key, expectedText);
});

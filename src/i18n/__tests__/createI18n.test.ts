import { createI18n, resolveLanguage } from '../createI18n';

test.each([
  ['the preference over the system', 'zh', ['ja-JP'], 'zh'],
  ['the language of a regional tag', 'system', ['ja-JP'], 'ja'],
  ['the language of a tag with a script', 'system', ['zh-Hans-CN'], 'zh'],
  ['the first supported language', 'system', ['fr', 'ja', 'en'], 'ja'],
  ['English for unsupported languages', 'system', ['fr-FR'], 'en'],
  ['English without a system language', 'system', [], 'en'],
])('chooses %s', (_, preference, languageTags, expectedLanguage) => {
  expect(resolveLanguage(preference, languageTags)).toBe(expectedLanguage);
});

test('uses the singular and the plural in English', () => {
  const { t } = createI18n(['en']);

  expect([0, 1, 2].map(count => t('editor.cutCount', { count }))).toEqual([
    '0 cuts',
    '1 cut',
    '2 cuts',
  ]);
});

test.each(['<b> "R&D" \'s', '{{name}} $t(common.back) $&'])(
  'inserts the name %s as typed',
  name => {
    const { t } = createI18n(['en']);

    expect(t('export.runningTitle', { name })).toBe(`Exporting “${name}”`);
  },
);

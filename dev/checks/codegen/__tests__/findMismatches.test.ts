import { findMismatches } from '../findMismatches';
import { generateSpec } from '../generateSpec';
import { readPlatformSources } from '../readPlatformSources';

const spec = generateSpec();
const sources = readPlatformSources();

/** Checks the real sources after one edit to `sources[sourceName]`. */
function checkWithEdit(sourceName, pattern, replacement) {
  return findMismatches(spec, {
    ...sources,
    [sourceName]: sources[sourceName].replace(pattern, replacement),
  });
}

test('finds no mismatch in the real sources', () => {
  expect(findMismatches(spec, sources)).toEqual([]);
});

test('throws if it can parse no error code', () => {
  expect(() => checkWithEdit('objcErrorCodes', /@"/g, '"')).toThrow(
    'no error codes',
  );
});

describe('Android', () => {
  test('reports a missing method', () => {
    expect(checkWithEdit('kotlinModule', 'fun cancelJob', 'fun stop')).toEqual([
      'Android: no method has the signature cancelJob(jobId: String, promise: Promise)',
    ]);
  });

  test('reports a parameter of another type', () => {
    expect(
      checkWithEdit('kotlinModule', 'galleryUri: String', 'galleryUri: Uri'),
    ).toEqual([expect.stringMatching(/^Android: .*prepareShareUri/)]);
  });

  test('reports parameters in another order', () => {
    expect(
      checkWithEdit(
        'kotlinModule',
        /(path: String),\s+(fileName: String)/,
        '$2, $1',
      ),
    ).toEqual([expect.stringMatching(/^Android: .*saveToGallery/)]);
  });

  test('reports an unknown error code', () => {
    expect(checkWithEdit('kotlinErrorCodes', 'NO_SPACE', 'DISK_FULL')).toEqual([
      'Android: src/domain/errors.ts lacks the error code DISK_FULL',
    ]);
  });

  test('reports a result that lacks a field', () => {
    expect(checkWithEdit('kotlinModule', '"hasAudio"', '"audio"')).toEqual([
      'Android: no result has all the fields of VideoProbe',
    ]);
  });

  test('reports a read of an undeclared request field', () => {
    expect(checkWithEdit('kotlinMapReaders', '("fps")', '("rate")')).toEqual([
      'Android: no request has a field that matches getDouble("rate")',
    ]);
  });

  test('reports a read of a request field as another type', () => {
    expect(
      checkWithEdit('kotlinMapReaders', 'Boolean("keep")', 'Int("keep")'),
    ).toEqual(['Android: no request has a field that matches getInt("keep")']);
  });
});

describe('iOS', () => {
  test('reports a missing method', () => {
    expect(checkWithEdit('objcModule', ')cancelJob:', ')stop:')).toEqual([
      expect.stringMatching(/^iOS: no method .*cancelJob:/),
    ]);
  });

  test('reports a parameter of another type', () => {
    expect(
      checkWithEdit('objcModule', 'probeVideo:(NSString', 'probeVideo:(NSURL'),
    ).toEqual([expect.stringMatching(/^iOS: .*probeVideo:/)]);
  });

  test('reports another selector keyword', () => {
    expect(checkWithEdit('objcModule', 'fileName:(', 'name:(')).toEqual([
      expect.stringMatching(/^iOS: .*saveToGallery:/),
    ]);
  });

  test('reports an unknown error code', () => {
    expect(checkWithEdit('objcErrorCodes', 'NO_SPACE', 'DISK_FULL')).toEqual([
      'iOS: src/domain/errors.ts lacks the error code DISK_FULL',
    ]);
  });

  test('reports an event that lacks a field', () => {
    expect(checkWithEdit('objcImplementations', '@"jobId"', '@"id"')).toEqual([
      'iOS: no result has all the fields of JobProgress',
    ]);
  });
});

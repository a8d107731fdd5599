import fs from 'node:fs';
import path from 'node:path';

export const MODULE_DIRECTORY = path.join(
  __dirname,
  '../../../native/silence-engine',
);

const COMMENT_PATTERN = /^\s*(\/\/.*|\/\*[^]*?\*\/)/gm;

/** Source text without the comments that start a line. */
export interface PlatformSources {
  kotlinModule: string;
  kotlinErrorCodes: string;
  /** Every file that handles a `ReadableMap`. */
  kotlinMapReaders: string;
  objcModule: string;
  objcErrorCodes: string;
  objcImplementations: string;
}

/** Reads the files under `directory` whose names end in `suffix`. */
export function readSourceFiles(directory: string, suffix: string): string[] {
  const relativePaths = fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(relativePath => relativePath.endsWith(suffix));
  if (relativePaths.length === 0) {
    throw new Error(`No file name under ${directory} ends in ${suffix}`);
  }
  return relativePaths.map(relativePath =>
    fs
      .readFileSync(path.join(directory, relativePath), 'utf8')
      .replace(COMMENT_PATTERN, ''),
  );
}

export function readPlatformSources(): PlatformSources {
  const androidDirectory = path.join(MODULE_DIRECTORY, 'android/src/main');
  const iosDirectory = path.join(MODULE_DIRECTORY, 'ios');
  const [kotlinModule] = readSourceFiles(
    androidDirectory,
    'SilenceEngineModule.kt',
  );
  const [kotlinErrorCodes] = readSourceFiles(androidDirectory, 'ErrorCode.kt');
  const [objcModule] = readSourceFiles(iosDirectory, 'LCSilenceEngine.mm');
  const [objcErrorCodes] = readSourceFiles(iosDirectory, 'LCErrorCode.mm');
  return {
    kotlinModule,
    kotlinErrorCodes,
    kotlinMapReaders: readSourceFiles(androidDirectory, '.kt')
      .filter(source => source.includes('ReadableMap'))
      .join('\n'),
    objcModule,
    objcErrorCodes,
    objcImplementations: readSourceFiles(iosDirectory, '.mm').join('\n'),
  };
}

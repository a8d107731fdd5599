import { findMismatches } from './codegen/findMismatches';
import { generateSpec } from './codegen/generateSpec';
import { readPlatformSources } from './codegen/readPlatformSources';

const mismatches = findMismatches(generateSpec(), readPlatformSources());
if (mismatches.length > 0) {
  console.error(mismatches.join('\n'));
  process.exitCode = 1;
} else {
  console.log('Android and iOS match the SilenceEngine spec.');
}

import { errorCodeSchema } from '../../../src/domain/errors';
import type { GeneratedSpec, ObjectType } from './generateSpec';
import {
  parseJavaMethods,
  parseKotlinErrorCodes,
  parseKotlinFieldReads,
  parseKotlinMapKeys,
  parseKotlinMethods,
  parseObjcDictionaryKeys,
  parseObjcErrorCodes,
  parseObjcMethods,
  parseObjcProtocolMethods,
} from './parseSources';
import type { PlatformSources } from './readPlatformSources';

/** Prevents a pass that is only due to a pattern that no longer matches. */
function requireItems<Item>(items: Item[], description: string): Item[] {
  if (items.length === 0) {
    throw new Error(`The parser found no ${description}`);
  }
  return items;
}

function findMissingMethods(expected: string[], actual: string[]): string[] {
  return requireItems(expected, 'generated methods')
    .filter(signature => !actual.includes(signature))
    .map(signature => `no method has the signature ${signature}`);
}

function findUnknownCodes(codes: string[]): string[] {
  return requireItems(codes, 'error codes')
    .filter(code => !errorCodeSchema.safeParse(code).success)
    .map(code => `src/domain/errors.ts lacks the error code ${code}`);
}

function findIncompleteResults(
  resultTypes: ObjectType[],
  keyLists: string[][],
): string[] {
  return requireItems(resultTypes, 'result types')
    .filter(
      ({ fields }) =>
        !keyLists.some(keys => fields.every(({ name }) => keys.includes(name))),
    )
    .map(({ name }) => `no result has all the fields of ${name}`);
}

/** iOS needs no such check: it reads requests through generated structs. */
function findUndeclaredReads(
  requestTypes: ObjectType[],
  kotlinSource: string,
): string[] {
  const fields = requestTypes.flatMap(type => type.fields);
  return requireItems(parseKotlinFieldReads(kotlinSource), 'request reads')
    .filter(
      ({ name, type }) =>
        !fields.some(field => field.name === name && field.type === type),
    )
    .map(({ call }) => `no request has a field that matches ${call}`);
}

/** Returns one message for each way in which a platform departs from `spec`. */
export function findMismatches(
  spec: GeneratedSpec,
  sources: PlatformSources,
): string[] {
  const androidMismatches = [
    ...findMissingMethods(
      parseJavaMethods(spec.javaClass),
      parseKotlinMethods(sources.kotlinModule),
    ),
    ...findUnknownCodes(parseKotlinErrorCodes(sources.kotlinErrorCodes)),
    ...findIncompleteResults(
      spec.resultTypes,
      parseKotlinMapKeys(sources.kotlinModule),
    ),
    ...findUndeclaredReads(spec.requestTypes, sources.kotlinMapReaders),
  ];
  const iosMismatches = [
    ...findMissingMethods(
      parseObjcProtocolMethods(spec.objcHeader),
      parseObjcMethods(sources.objcModule),
    ),
    ...findUnknownCodes(parseObjcErrorCodes(sources.objcErrorCodes)),
    ...findIncompleteResults(
      spec.resultTypes,
      parseObjcDictionaryKeys(sources.objcImplementations),
    ),
  ];
  return [
    ...androidMismatches.map(message => `Android: ${message}`),
    ...iosMismatches.map(message => `iOS: ${message}`),
  ];
}

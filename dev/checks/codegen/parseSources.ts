// The platform code cannot be compiled without its SDK, so these match its text.

/** Returns the first capture group of each match. */
function captureAll(source: string, pattern: RegExp): string[] {
  return Array.from(source.matchAll(pattern), match => match[1]);
}

function formatKotlinSignature(name: string, parameters: string[]): string {
  return `${name}(${parameters.join(', ')})`;
}

/** Returns the signatures in Kotlin's syntax, as `parseKotlinMethods` does. */
export function parseJavaMethods(javaClass: string): string[] {
  const methods = javaClass.matchAll(/abstract \w+ (\w+)\((.*)\);/g);
  return Array.from(methods, ([, name, parameterList]) =>
    formatKotlinSignature(
      name,
      Array.from(
        parameterList.matchAll(/(\w)(\w*) (\w+)/g),
        // Java's `double` and `boolean` are capitalised in Kotlin.
        ([, initial, rest, parameterName]) =>
          `${parameterName}: ${initial.toUpperCase()}${rest}`,
      ),
    ),
  );
}

/** The Java spec's parameters are platform types, which Kotlin may mark `?`. */
export function parseKotlinMethods(source: string): string[] {
  const methods = source.matchAll(/override fun (\w+)\(([^)]*)\)/g);
  return Array.from(methods, ([, name, parameterList]) =>
    formatKotlinSignature(name, captureAll(parameterList, /(\w+: \w+)/g)),
  );
}

/** Returns instance method signatures with their white space normalised. */
export function parseObjcMethods(source: string): string[] {
  return captureAll(source, /^- (\([^;{]+)/gm).map(signature =>
    signature
      .trim()
      .replace(/\s+/g, ' ')
      .replace(/ ([*&])/g, '$1'),
  );
}

export function parseObjcProtocolMethods(header: string): string[] {
  return captureAll(header, /@protocol([^]*?)@end/g).flatMap(parseObjcMethods);
}

export function parseKotlinErrorCodes(source: string): string[] {
  return captureAll(source, /enum class \w+ \{([^;}]*)/g).flatMap(entries =>
    captureAll(entries, /(\w+)/g),
  );
}

export function parseObjcErrorCodes(source: string): string[] {
  return captureAll(source, /@"(\w+)"/g);
}

/** Returns the keys of each `createMap("key" to value, …)` call. */
export function parseKotlinMapKeys(source: string): string[][] {
  return source
    .split('createMap(')
    .map(call => captureAll(call, /"(\w+)" to /g));
}

/** Returns the keys of each `@{@"key" : value, …}` literal. */
export function parseObjcDictionaryKeys(source: string): string[][] {
  return captureAll(source, /@\{([^}]*)\}/g).map(literal =>
    captureAll(literal, /@"(\w+)"\s*:/g),
  );
}

/** The codegen type that each `ReadableMap` getter reads. */
const FIELD_TYPES_BY_GETTER: Record<string, string> = {
  String: 'StringTypeAnnotation',
  Int: 'NumberTypeAnnotation',
  Double: 'NumberTypeAnnotation',
  Boolean: 'BooleanTypeAnnotation',
  Array: 'ArrayTypeAnnotation',
  Map: 'TypeAliasTypeAnnotation',
};

/** Finds calls such as `getDouble("fps")` and `requireString("uri")`. */
export function parseKotlinFieldReads(
  source: string,
): { call: string; name: string; type: string | undefined }[] {
  const calls = source.matchAll(/\b(?:get|require)(\w+)\("(\w+)"\)/g);
  return Array.from(calls, ([call, getter, name]) => ({
    call,
    name,
    type: FIELD_TYPES_BY_GETTER[getter],
  }));
}

import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import { codegenConfig } from '../../../native/silence-engine/package.json';
import { MODULE_DIRECTORY, readSourceFiles } from './readPlatformSources';

const COMBINE_SCRIPT =
  '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js';
const GENERATE_SCRIPT = 'react-native/scripts/generate-specs-cli.js';

export interface ObjectType {
  name: string;
  /** `type` is codegen's name for it, such as `NumberTypeAnnotation`. */
  fields: { name: string; type: string }[];
}

export interface GeneratedSpec {
  javaClass: string;
  objcHeader: string;
  /** The objects that a platform reads. */
  requestTypes: ObjectType[];
  /** The objects that a platform resolves with or emits. */
  resultTypes: ObjectType[];
}

const aliasReferenceSchema = z.object({ name: z.string().optional() });
const fieldSchema = z
  .object({ name: z.string(), typeAnnotation: z.object({ type: z.string() }) })
  .transform(({ name, typeAnnotation }) => ({ name, ...typeAnnotation }));
const emitterSchema = z.object({
  typeAnnotation: z.object({ typeAnnotation: aliasReferenceSchema }),
});
const methodSchema = z.object({
  typeAnnotation: z.object({
    returnTypeAnnotation: z.object({ elementType: aliasReferenceSchema }),
  }),
});
const moduleSchema = z.object({
  aliasMap: z.record(
    z.string(),
    z.object({ properties: z.array(fieldSchema) }),
  ),
  spec: z.object({
    eventEmitters: z.array(emitterSchema),
    methods: z.array(methodSchema),
  }),
});

function readObjectTypes(
  schemaPath: string,
): Pick<GeneratedSpec, 'requestTypes' | 'resultTypes'> {
  const { modules } = JSON.parse(fs.readFileSync(schemaPath, 'utf8'));
  const { aliasMap, spec } = moduleSchema.parse(modules.NativeSilenceEngine);
  const resultNames = [
    ...spec.eventEmitters.map(emitter => emitter.typeAnnotation.typeAnnotation),
    ...spec.methods.map(
      method => method.typeAnnotation.returnTypeAnnotation.elementType,
    ),
  ].map(reference => reference.name);
  const types = Object.entries(aliasMap).map(([name, { properties }]) => ({
    name,
    fields: properties,
  }));
  return {
    requestTypes: types.filter(type => !resultNames.includes(type.name)),
    resultTypes: types.filter(type => resultNames.includes(type.name)),
  };
}

function runScript(script: string, args: string[]): void {
  execFileSync(process.execPath, [require.resolve(script), ...args]);
}

/** Runs React Native's codegen for both platforms, as their builds do. */
export function generateSpec(): GeneratedSpec {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lullcut-codegen-'));
  const schemaPath = path.join(directory, 'schema.json');

  function generateFile(platform: string, suffix: string): string {
    const outputDirectory = path.join(directory, platform);
    runScript(GENERATE_SCRIPT, [
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
    return readSourceFiles(outputDirectory, suffix).join('\n');
  }

  try {
    const specDirectory = path.join(MODULE_DIRECTORY, codegenConfig.jsSrcsDir);
    runScript(COMBINE_SCRIPT, [schemaPath, specDirectory]);
    return {
      javaClass: generateFile('android', '.java'),
      objcHeader: generateFile('ios', `${codegenConfig.name}.h`),
      ...readObjectTypes(schemaPath),
    };
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

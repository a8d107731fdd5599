// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getLocales } from 'react-native-localize';
import NativeSilenceEngine from 'silence-engine';
import { v4 as generateUuid } from 'uuid';
import type { AppDependencies } from '../AppDependencies';
import { createFileSystem } from './createFileSystem';
import { createMediaPermissions } from './createMediaPermissions';
import { shareSheet } from './shareSheet';
import { videoPicker } from './videoPicker';

/** Renaming the database would hide every stored project. */
const DATABASE_NAME = 'lullcut';

export function createPhoneDependencies(): AppDependencies {
  return {
    engine: NativeSilenceEngine,
    fileSystem: createFileSystem(),
    keyValueStore: createAsyncStorage(DATABASE_NAME),
    picker: videoPicker,
    permissions: createMediaPermissions(),
    shareSheet,
    generateId: () => generateUuid(),
    getSystemLanguageTags: () => getLocales().map(locale => locale.languageTag),
  };
}

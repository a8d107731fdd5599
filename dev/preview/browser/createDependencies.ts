import type { AppDependencies } from '../../../src/modules/AppDependencies';
import type { PickedVideo } from '../../../src/modules/VideoPicker';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';
import { FakeMediaPermissions } from '../../fakes/FakeMediaPermissions';
import { FakeShareSheet } from '../../fakes/FakeShareSheet';
import {
  type AppDirectories,
  CONFIG_URL,
  type PreviewConfig,
} from '../protocol';
import { callServer } from './callServer';
import { createPreviewFakes } from './createPreviewFakes';
import { createRemoteStandIns, resolveSelection } from './createRemoteStandIns';
import {
  fakeOptionsSchema,
  parseQuery,
  type RealOptions,
  realOptionsSchema,
} from './queryOptions';
import { showNotice } from './showNotice';
import { type PickerSelection, showPickerSheet } from './showPickerSheet';

declare global {
  interface Window {
    /** For browser tests. With the real engine, only the required two exist. */
    lullcutFakes: Partial<FakeDependencies> &
      Pick<FakeDependencies, 'permissions' | 'shareSheet'>;
  }
}

/** The parts that differ between the real and the fake engine. */
interface PreviewMode {
  options: RealOptions;
  standIns: Pick<AppDependencies, 'engine' | 'fileSystem' | 'keyValueStore'>;
  fakes: Window['lullcutFakes'];
  resolveSelection(selection: PickerSelection): Promise<PickedVideo | null>;
}

function createRealMode(
  query: URLSearchParams,
  directories: AppDirectories,
): PreviewMode {
  return {
    options: parseQuery(realOptionsSchema, query),
    standIns: createRemoteStandIns(directories),
    fakes: {
      permissions: new FakeMediaPermissions(),
      shareSheet: new FakeShareSheet(),
    },
    resolveSelection,
  };
}

async function createFakeMode(query: URLSearchParams): Promise<PreviewMode> {
  const options = parseQuery(fakeOptionsSchema, query);
  const fakes = await createPreviewFakes(options);
  return {
    options,
    standIns: fakes,
    fakes,
    resolveSelection({ fileName }) {
      fakes.picker.fileName = fileName;
      return fakes.picker.pickVideo();
    },
  };
}

export async function createDependencies(): Promise<AppDependencies> {
  const { sampleNames, directories } =
    await callServer<PreviewConfig>(CONFIG_URL);
  const query = new URLSearchParams(location.search);
  const mode =
    directories && query.get('engine') !== 'fake'
      ? createRealMode(query, directories)
      : await createFakeMode(query);
  const { language, permission } = mode.options;
  const { permissions, shareSheet } = mode.fakes;
  permissions.isGranted = permission !== 'denied';
  window.lullcutFakes = mode.fakes;

  return {
    ...mode.standIns,
    picker: {
      async pickVideo() {
        const selection = await showPickerSheet(sampleNames);
        return selection && mode.resolveSelection(selection);
      },
    },
    permissions: {
      hasAccess: () => permissions.hasAccess(),
      requestAccess: () => permissions.requestAccess(),
      openSettings() {
        showNotice('A phone would open the system settings for Lullcut.');
        return permissions.openSettings();
      },
    },
    shareSheet: {
      shareVideo(uri) {
        const fileName = decodeURIComponent(uri).split('/').pop();
        showNotice(`A phone would open the share sheet for ${fileName}.`);
        return shareSheet.shareVideo(uri);
      },
    },
    generateId: () => crypto.randomUUID(),
    getSystemLanguageTags: () =>
      language ? [language] : [...navigator.languages],
  };
}

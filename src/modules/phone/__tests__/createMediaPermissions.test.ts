import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { createMediaPermissions } from '../createMediaPermissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

function createPermissionsOn(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createMediaPermissions();
}

beforeEach(() => jest.clearAllMocks());

test('requests read-write Photos access on iOS', async () => {
  await createPermissionsOn('ios', '18.0').requestAccess();

  expect(requestMultiple).toHaveBeenCalledWith([PERMISSIONS.IOS.PHOTO_LIBRARY]);
});

test('requests read and write access to storage on Android 9', async () => {
  await createPermissionsOn('android', 28).requestAccess();

  expect(requestMultiple).toHaveBeenCalledWith([
    PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
    PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE,
  ]);
});

test('has no access on Android 9 with only one of the two', async () => {
  checkMultiple.mockResolvedValue({
    [PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE]: 'granted',
    [PERMISSIONS.ANDROID.READ_EXTERNAL_STORAGE]: 'denied',
  });

  expect(await createPermissionsOn('android', 28).hasAccess()).toBe(false);
});

test('has access on Android 10 without asking the OS', async () => {
  const permissions = createPermissionsOn('android', 29);

  expect(await permissions.hasAccess()).toBe(true);
  expect(await permissions.requestAccess()).toBe(true);
  expect(checkMultiple).not.toHaveBeenCalled();
  expect(requestMultiple).not.toHaveBeenCalled();
});

test('checks access without prompting', async () => {
  await createPermissionsOn('ios', '18.0').hasAccess();

  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('maps the status %s to %s', async (status, expectedAccess) => {
  const statuses = { [PERMISSIONS.IOS.PHOTO_LIBRARY]: status };
  checkMultiple.mockResolvedValue(statuses);
  requestMultiple.mockResolvedValue(statuses);
  const permissions = createPermissionsOn('ios', '18.0');

  expect(await permissions.hasAccess()).toBe(expectedAccess);
  expect(await permissions.requestAccess()).toBe(expectedAccess);
});

test("opens the app's own page in the settings", async () => {
  await createPermissionsOn('ios', '18.0').openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});

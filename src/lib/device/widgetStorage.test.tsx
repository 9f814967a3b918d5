import { readFileSync } from 'node:fs';

import { installNativeModule } from '@dev/testing/nativeModules';
import { Directory, Paths } from 'expo-file-system';

const SCHEDULE = { firstDayNumber: 20_000, entries: [] };
const APP_GROUP_SOURCE = readFileSync('targets/widget/AppGroup.swift', 'utf8');

// The shapes are those of @bacons/apple-targets's ExtensionStorageModule.swift.
const nativeModule = installNativeModule('ExtensionStorage', {
  get: jest.fn(),
  setString: jest.fn(),
  reloadWidget: jest.fn(),
});
const { createWidgetStorage } = jest.requireActual('./widgetStorage');

afterEach(() => jest.clearAllMocks());

test('stores the schedule as one JSON string in the app group', () => {
  createWidgetStorage().saveSchedule(SCHEDULE);

  expect(nativeModule.setString).toHaveBeenCalledWith(
    'widgetSchedule',
    '{"firstDayNumber":20000,"entries":[]}',
    'group.app.cornersun',
  );
});

test.each([
  ['{"firstDayNumber":20000,"entries":[]}', SCHEDULE],
  [null, null],
])('reads the stored value %s', (json, expectedSchedule) => {
  nativeModule.get.mockReturnValue(json);

  expect(createWidgetStorage().readSchedule()).toEqual(expectedSchedule);
});

test('reloads the widget after a save', () => {
  createWidgetStorage().saveSchedule(SCHEDULE);

  expect(nativeModule.reloadWidget).toHaveBeenCalledTimes(1);
});

test('the image directory is inside the app group’s container', () => {
  jest
    .spyOn(Paths, 'appleSharedContainers', 'get')
    .mockReturnValue({ 'group.app.cornersun': new Directory('file:///AppGroup/1A2B/') });

  expect(createWidgetStorage().getImageDirectoryUri()).toBe('file:///AppGroup/1A2B/widget-images');
});

test.each(['group.app.cornersun', 'widgetSchedule', 'widget-images'])(
  'the extension also uses the name %s',
  (name) => {
    expect(APP_GROUP_SOURCE).toContain(`"${name}"`);
  },
);

import { loadModule, loadPlatformModule, nativeModules } from './support/nativeModules';

function shareCsv(content) {
  return loadPlatformModule('fileSharing').shareFile({
    name: 'a.csv',
    mimeType: 'text/csv',
    content,
  });
}

function readSharedFile() {
  const { File } = loadModule('expo-file-system');
  const [uri] = nativeModules.ExpoSharing.shareAsync.mock.lastCall;
  return new File(uri).text();
}

test('opens the share sheet with the file and its MIME type', async () => {
  await shareCsv('time,value');
  expect(nativeModules.ExpoSharing.shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:.*\/a\.csv$/),
    { mimeType: 'text/csv' },
  );
});

test('replaces the content of an earlier export', async () => {
  await shareCsv('first export');
  await shareCsv('second');
  expect(await readSharedFile()).toBe('second');
});

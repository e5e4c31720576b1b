import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const exportFile = { name: 'tasks.csv', mimeType: 'text/csv', content: 'first export' };

test('shares a file under its name with its MIME type', async () => {
  await deviceSharing.shareFile(exportFile);

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/tasks\.csv$/), {
    mimeType: 'text/csv',
  });
});

test('replaces an earlier file of the same name', async () => {
  await deviceSharing.shareFile(exportFile);

  await deviceSharing.shareFile({ ...exportFile, content: 'second' });

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toBe('second');
});

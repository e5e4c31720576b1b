import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import pluginOptions from './pluginOptions.json';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const IMAGE_PROVIDER_PATH =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidgetImageProvider.java';

// Only `expo prebuild` reads these paths, so no other check would notice a wrong one.
test.each([...pluginOptions.fonts, pluginOptions.widgets[0].previewImage])(
  'finds %s',
  (assetPath) => {
    expect(existsSync(path.join(ROOT_DIRECTORY, assetPath))).toBe(true);
  },
);

test('has the token patch in the installed image provider', () => {
  const source = readFileSync(path.join(ROOT_DIRECTORY, IMAGE_PROVIDER_PATH), 'utf8');

  expect(source).toContain('uri.getQueryParameter("token")');
});

import { execSync } from 'node:child_process';

const INTROSPECT_COMMAND =
  'npm run --silent with-placeholders -- expo config --type introspect --json';

const { manifest } = JSON.parse(execSync(INTROSPECT_COMMAND, { encoding: 'utf8' }))._internal
  .modResults.android.manifest;

test.each([
  ['receiver', { 'android:name': '.widget.Tasks', 'android:exported': 'false' }],
  ['activity', { 'android:name': '.WidgetConfigurationActivity' }],
  ['service', { 'android:permission': 'android.permission.BIND_REMOTEVIEWS' }],
])('the Android manifest declares the widget’s %s', (tagName, expectedAttributes) => {
  const attributes = manifest.application[0][tagName].map((element) => element.$);

  expect(attributes).toContainEqual(expect.objectContaining(expectedAttributes));
});

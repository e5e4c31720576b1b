import Constants from 'expo-constants';
import { z } from 'zod';

const buildConfigSchema = z.object({
  version: z.string(),
  firebaseOptions: z.object({ apiKey: z.string(), projectId: z.string(), appId: z.string() }),
  sentryDsn: z.string(),
  linkOrigin: z.string(),
  googleWebClientId: z.string(),
  appleServicesId: z.string(),
});

export type BuildConfig = z.infer<typeof buildConfigSchema>;

/** Returns the values that app.config.ts embedded in this build. */
export function readBuildConfig(): BuildConfig {
  const { expoConfig } = Constants;
  return buildConfigSchema.parse({ ...expoConfig?.extra, version: expoConfig?.version });
}

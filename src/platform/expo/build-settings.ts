import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  apiUrl: z
    .string({ error: 'API_URL was not set when the app was built or Metro was started' })
    .transform((url) => url.replace(/\/+$/, '')),
  sentryDsn: z.string().optional(),
});

/** Reads the `extra` field of app.config.ts. */
export function readBuildSettings(): z.infer<typeof buildSettingsSchema> {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}

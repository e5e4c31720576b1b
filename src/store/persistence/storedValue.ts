import { z } from 'zod';

import type { SyncServices } from '../../services/services';

/** Changing a stored shape needs a new version and a migration: see docs/data.md. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export type StorageServices = Pick<SyncServices, 'storage' | 'crashReporter'>;

export function serializeValue(data: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns the data in `text`, or null if it is not a current-format value that fits `schema`. */
export function deserializeValue<Data>(text: string | null, schema: z.ZodType<Data>): Data | null {
  if (text === null) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    // A SyntaxError quotes its input, which is task text. Callers report the key instead.
    return null;
  }
}

export async function readText({ storage }: StorageServices, key: string): Promise<string | null> {
  const [entry] = await storage.multiGet([key]);
  return entry?.[1] ?? null;
}

export function reportUnreadableValue({ crashReporter }: StorageServices, path: string): void {
  crashReporter.reportError(new Error(`Stored value ${path} failed to parse`));
}

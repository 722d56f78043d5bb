import { existsSync } from 'node:fs';
import { z } from 'zod';

const PORT_MESSAGE = 'must be a port number from 1 to 65535';

const portSchema = z.coerce
  .number(PORT_MESSAGE)
  .int(PORT_MESSAGE)
  .min(1, PORT_MESSAGE)
  .max(65_535, PORT_MESSAGE);

const environmentSchema = z.object({
  // The app is told to print to this host, so a wildcard would not do.
  DEV_HOST: z
    .ipv4("must be one of this computer's IPv4 addresses")
    .refine(host => host !== '0.0.0.0', 'must be a specific address that a phone can connect to')
    .default('127.0.0.1'),
  DEV_SERVER_PORT: portSchema.default(8080),
  DEV_PRINTER_PORT: portSchema.default(9100),
  DEV_PREVIEW_PORT: portSchema.default(5173),
  DEV_STATE_FILE: z.string().default('.dev-state.json'),
  DEV_CATALOG_FILE: z.string().refine(existsSync, 'must be an existing file').optional(),
  DEV_PROFILE_FILE: z.string().refine(existsSync, 'must be an existing file').optional(),
});

type DevEnvironment = z.infer<typeof environmentSchema>;

/** Reads the DEV_* variables. An empty variable counts as unset. */
export function parseEnvironment(variables: Record<string, string | undefined>): DevEnvironment {
  const trimmedEntries = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = environmentSchema.safeParse(Object.fromEntries(trimmedEntries));
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${message}, received "${variables[name]}"`;
  });
  throw new Error(messages.join('; '));
}

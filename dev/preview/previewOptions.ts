import { z } from 'zod';
import { DEFAULT_CONFIG, type AppConfig } from '../../src/config';

const query = new URLSearchParams(window.location.search);

/** The simulated device, from the page's query string. */
export const deviceOptions = z
  .object({
    camera: z.enum(['granted', 'denied', 'none', 'error', 'busy', 'crash']).default('granted'),
    network: z.enum(['wifi', 'ethernet', 'cellular', 'none', 'other']).default('wifi'),
  })
  .parse(Object.fromEntries(query));

const configOverrides = [...query]
  .filter(([name]) => name in DEFAULT_CONFIG)
  .map(([name, value]) => [name, z.coerce.number().nonnegative().parse(value)]);

/** A query parameter named after a field of `AppConfig` overrides that field. */
export const appConfig: AppConfig = { ...DEFAULT_CONFIG, ...Object.fromEntries(configOverrides) };

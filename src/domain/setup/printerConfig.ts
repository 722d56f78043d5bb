import { z } from 'zod';
import { portSchema } from '../primitives';

export const DEFAULT_PRINTER_PORT = 9100;

export const printerConfigSchema = z.object({
  ip: z.string(),
  port: portSchema,
  paperWidthMm: z.literal([58, 80]),
  autoOpenDrawer: z.boolean(),
});

export type PrinterConfig = z.infer<typeof printerConfigSchema>;

import { z } from 'zod';
import { productSchema } from '../../src/api/schemas/catalog';
import type { Product } from '../../src/domain/catalog/product';
import type { PrinterFault } from '../printer/fakePrinter';
import type { PrintedReceipt } from '../printer/printedReceipt';

export const CONSOLE_API_PREFIX = '/console-api';

export const PRINTER_FAULT_LABELS: Record<PrinterFault, string> = {
  paper_out: 'Paper out',
  cover_open: 'Cover open',
  runs_out_mid_job: 'Runs out mid-job',
  frozen: 'Frozen',
  ignores_status: 'Ignores status',
  ignores_completion: 'Never confirms',
  single_connection: 'One connection',
  queues_connections: 'Queues jobs',
  resets_mid_job: 'Resets mid-job',
};

export const serverFaultNameSchema = z.enum([
  'Slow responses',
  'Sale request lost',
  'Sale response lost',
  'Sale gets a 500',
  'Sale refused',
  'Sale gets HTML',
]);

export type ServerFaultName = z.infer<typeof serverFaultNameSchema>;

export const commandSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('set_power'),
    device: z.enum(['server', 'printer']),
    isOn: z.boolean(),
  }),
  z.object({
    type: z.literal('set_printer_fault'),
    fault: z.string(),
    isActive: z.boolean(),
  }),
  z.object({ type: z.literal('set_server_fault'), fault: serverFaultNameSchema.nullable() }),
  z.object({ type: z.enum(['expire_sessions', 'revoke_devices', 'seed_open_shifts']) }),
  z.object({
    type: z.literal('update_product'),
    productId: z.string(),
    changes: productSchema.pick({ price: true, stockQty: true }).partial(),
  }),
]);

export type Command = z.infer<typeof commandSchema>;

/** Sends a command, and shows `successMessage` once it has been applied. */
export type SendCommand = (command: Command, successMessage?: string) => void;

export interface ConsoleState {
  server: { address: string; isOn: boolean; fault: ServerFaultName | null };
  printer: { address: string; isOn: boolean; faults: string[] };
  drawerPulseCount: number;
  receiptCount: number;
  /** The latest receipts, newest first. */
  receipts: PrintedReceipt[];
  /** The first products whose name contains the request's `productQuery`. */
  products: Product[];
}

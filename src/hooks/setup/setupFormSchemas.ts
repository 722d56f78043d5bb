import { z } from 'zod';
import { MAX_PAIRING_CODE_LENGTH } from '../../api/schemas/pairing';
import {
  DEFAULT_SERVER_PORT,
  parseNetworkAddress,
  type ServerAddress,
} from '../../domain/setup/networkAddress';
import { DEFAULT_PRINTER_PORT } from '../../domain/setup/printerConfig';
import {
  createPrinterSettings,
  PRINTER_MAKES,
  type PrinterSettings,
} from '../../domain/setup/printerSettings';
import { normalizeTypedCode } from '../../utils/normalizeTypedCode';

/** The hyphens and dashes that keyboards type or substitute. */
const DASH_PATTERN = /[-\u2010-\u2015\u2212]/g;

/** The host and port fields of a server or printer. */
const addressFieldsSchema = z
  .object({ host: z.string(), port: z.string() })
  .transform(({ host, port }, context) => {
    const address = parseNetworkAddress(host, port);
    if (address.ok) {
      return address.value;
    }
    const { code, message } = address.error;
    context.addIssue({
      code: 'custom',
      message,
      path: [code === 'invalid_port' ? 'port' : 'host'],
    });
    return z.NEVER;
  });

export type AddressFieldValues = z.input<typeof addressFieldsSchema>;

export const pairingFormSchema = z.object({
  address: addressFieldsSchema,
  pairingCode: z
    .string()
    .overwrite(text => normalizeTypedCode(text).replace(DASH_PATTERN, ''))
    .min(1, 'Enter the pairing code.')
    .max(MAX_PAIRING_CODE_LENGTH, 'That is too long for a pairing code.'),
});

export type PairingFormValues = z.input<typeof pairingFormSchema>;

export function getPairingFormValues(address: ServerAddress | null): PairingFormValues {
  const scheme = address?.protocol === 'https' ? 'https://' : '';
  return {
    address: {
      host: `${scheme}${address?.host ?? ''}`,
      port: String(address?.port ?? DEFAULT_SERVER_PORT),
    },
    pairingCode: '',
  };
}

export const printerFormSchema = z
  .object({
    address: addressFieldsSchema,
    paperWidthMm: z.literal([58, 80]),
    autoOpenDrawer: z.boolean(),
    make: z.enum(PRINTER_MAKES),
    columnCount: z.literal([30, 32, 42, 48]),
    receiptPrinting: z.enum(['always', 'on_request']),
  })
  .transform(({ address, ...options }): PrinterSettings => ({
    ip: address.host,
    port: address.port,
    ...options,
  }));

export type PrinterFormValues = z.input<typeof printerFormSchema>;

const BLANK_SETTINGS = createPrinterSettings({
  ip: '',
  port: DEFAULT_PRINTER_PORT,
  paperWidthMm: 80,
  autoOpenDrawer: true,
});

export function getPrinterFormValues(settings: PrinterSettings | null): PrinterFormValues {
  const { ip, port, ...options } = settings ?? BLANK_SETTINGS;
  return { address: { host: ip, port: String(port) }, ...options };
}

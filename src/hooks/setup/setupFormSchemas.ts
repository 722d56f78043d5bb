import { z } from 'zod';
import { MAX_PAIRING_CODE_LENGTH } from '../../api/schemas/pairing';
import {
  DEFAULT_SERVER_PORT,
  parseNetworkAddress,
  type ServerAddress,
} from '../../domain/setup/networkAddress';
import { DEFAULT_PRINTER_PORT, type PrinterConfig } from '../../domain/setup/printerConfig';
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
  })
  .transform(({ address, ...options }): PrinterConfig => ({
    ip: address.host,
    port: address.port,
    ...options,
  }));

export type PrinterFormValues = z.input<typeof printerFormSchema>;

export function getPrinterFormValues(config: PrinterConfig | null): PrinterFormValues {
  return {
    address: { host: config?.ip ?? '', port: String(config?.port ?? DEFAULT_PRINTER_PORT) },
    paperWidthMm: config?.paperWidthMm ?? 80,
    autoOpenDrawer: config?.autoOpenDrawer ?? true,
  };
}

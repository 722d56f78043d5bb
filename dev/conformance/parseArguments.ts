import { parseArgs } from 'node:util';
import { DEFAULT_SERVER_PORT, parseNetworkAddress } from '../../src/domain/setup/networkAddress';
import type { Target } from './target';

export const USAGE = `Usage:
  npm run conformance -- --address <host:port> --pairing-code <code>
    --cashier-pin <pin> --manager-pin <pin>
    [--second-pairing-code <code>] [--username <name> --password <password>]
  npm run conformance [-- --profile <file>]    checks the fake server`;

const OPTIONS = {
  address: { type: 'string' },
  'pairing-code': { type: 'string' },
  'second-pairing-code': { type: 'string' },
  'cashier-pin': { type: 'string' },
  'manager-pin': { type: 'string' },
  username: { type: 'string' },
  password: { type: 'string' },
  profile: { type: 'string' },
} as const;

export type Arguments = { target: Target } | { profileFile: string | undefined };

/** Returns the origin of `address`. It accepts the same local addresses as the app's pairing. */
export function parseLocalAddress(address: string): string {
  const result = parseNetworkAddress(address, String(DEFAULT_SERVER_PORT));
  if (!result.ok) {
    throw new Error(
      `--address must be a loopback or private IPv4 address or a local host name, with an optional port, received "${address}"`,
    );
  }
  const { protocol, host, port } = result.value;
  return `${protocol}://${host}:${port}`;
}

export function parseArguments(args: string[]): Arguments {
  const { values } = parseArgs({ args, options: OPTIONS });
  if (Object.keys(values).every(name => name === 'profile')) {
    return { profileFile: values.profile };
  }
  if (values.profile !== undefined) {
    throw new Error('--profile configures the fake server, and takes no other option');
  }

  function requireOption(name: keyof typeof OPTIONS): string {
    const value = values[name];
    if (!value) {
      throw new Error(`--${name} is required`);
    }
    return value;
  }

  const hasCredentials = values.username !== undefined || values.password !== undefined;
  return {
    target: {
      url: parseLocalAddress(requireOption('address')),
      pairingCode: requireOption('pairing-code'),
      secondPairingCode: values['second-pairing-code'] ?? requireOption('pairing-code'),
      cashierPin: requireOption('cashier-pin'),
      managerPin: requireOption('manager-pin'),
      credentials: hasCredentials
        ? { username: requireOption('username'), password: requireOption('password') }
        : undefined,
    },
  };
}

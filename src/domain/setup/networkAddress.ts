import { normalizeTypedCode } from '../../utils/normalizeTypedCode';
import { createFailure, createSuccess, type Result } from '../../utils/result';

export const DEFAULT_SERVER_PORT = 8080;
export const MAX_PORT = 65_535;

export interface ServerAddress {
  protocol: 'http' | 'https';
  host: string;
  port: number;
}

const ADDRESS_PATTERN = /^(?:(https?):\/\/)?([a-z0-9.-]{1,253})(?::(\d+))?\/*$/;
const IPV4_PATTERN = /^\d{1,3}(\.\d{1,3}){3}$/;
/** Resolvers read a bare decimal or hexadecimal number as an IPv4 address. */
const NUMERIC_HOST_PATTERN = /^([\d.]+|0x[0-9a-f]*)$/;
const LOCAL_NAME_PATTERN = /^[a-z0-9][a-z0-9-]*((\.[a-z0-9-]+)*\.local)?$/;

const INVALID_ADDRESS = createFailure('invalid_address', 'Enter an address like 192.168.1.20.');
const INVALID_PORT = createFailure('invalid_port', 'Enter a port from 1 to 65535.');
const OUTSIDE_NETWORK = createFailure(
  'invalid_address',
  "That address is outside the store's network.",
);

function isPrivateIpv4([first, second = 0]: readonly number[]): boolean {
  return (
    first === 10 ||
    first === 127 ||
    (first === 172 && second >= 16 && second <= 31) ||
    (first === 192 && second === 168)
  );
}

function parseHost(host: string): Result<string> {
  if (!IPV4_PATTERN.test(host)) {
    if (NUMERIC_HOST_PATTERN.test(host)) {
      return INVALID_ADDRESS;
    }
    return LOCAL_NAME_PATTERN.test(host) ? createSuccess(host) : OUTSIDE_NETWORK;
  }
  // Printer test pages pad octets with zeros, which a resolver would read as octal.
  const octets = host.split('.').map(Number);
  if (octets.some(octet => octet > 255)) {
    return INVALID_ADDRESS;
  }
  return isPrivateIpv4(octets) ? createSuccess(octets.join('.')) : OUTSIDE_NETWORK;
}

/** Also folds case, and the comma that some decimal keypads type. */
function normalizeInput(text: string): string {
  return normalizeTypedCode(text).toLowerCase().replace(/,/g, '.');
}

/**
 * Parses a typed server or printer address, accepting only hosts on the store's network. A port in
 * `addressText` overrides `portText`. The failure code is `invalid_address` or `invalid_port`.
 */
export function parseNetworkAddress(addressText: string, portText: string): Result<ServerAddress> {
  const [, scheme, hostText, embeddedPort] =
    ADDRESS_PATTERN.exec(normalizeInput(addressText)) ?? [];
  if (hostText === undefined) {
    return INVALID_ADDRESS;
  }
  const host = parseHost(hostText);
  if (!host.ok) {
    return host;
  }
  const portDigits = embeddedPort ?? normalizeInput(portText);
  const port = Number(portDigits);
  if (!/^\d+$/.test(portDigits) || port < 1 || port > MAX_PORT) {
    return INVALID_PORT;
  }
  return createSuccess({ protocol: scheme === 'https' ? 'https' : 'http', host: host.value, port });
}

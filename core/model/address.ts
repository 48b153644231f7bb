import ipaddr from 'ipaddr.js';
import { z } from 'zod';

export interface LanAddress {
  host: string;
  /** Absent when the transport's default port applies. */
  port?: number;
}

const LAN_HOST_PATTERN = /^([a-z0-9](?:[a-z0-9.-]{0,251}[a-z0-9])?)(?::(\d{1,5}))?$/;
const LOCAL_RANGES = ['private', 'loopback'];

/** Parses `host` or `host:port`. Returns null for anything else. */
export function parseLanHost(lanHost: string): LanAddress | null {
  const [, host, portText] = LAN_HOST_PATTERN.exec(lanHost) ?? [];
  if (!host) return null;
  if (/^[\d.]+$/.test(host) && !ipaddr.IPv4.isValidFourPartDecimal(host)) return null;
  if (portText === undefined) return { host };
  const port = Number(portText);
  return port >= 1 && port <= 65535 ? { host, port } : null;
}

/** True for private and loopback IPv4 addresses and mDNS names. Other names can resolve anywhere. */
export function isLocalHost(host: string): boolean {
  return ipaddr.IPv4.isValidFourPartDecimal(host)
    ? LOCAL_RANGES.includes(ipaddr.IPv4.parse(host).range())
    : host.endsWith('.local');
}

export const lanHostSchema = z
  .string()
  .refine((lanHost) => parseLanHost(lanHost) !== null, 'Expected host or host:port.');

function normalizeTypedAddress(text: string): string {
  const address = text
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/^[a-z]+:\/\//, '')
    .replace(/\/.*$/, '')
    .replaceAll(',', '.');
  // Some routers list addresses with zero-padded parts, as in 192.168.001.020.
  return /^[\d.:]+$/.test(address) ? address.replace(/\b0+(?=\d)/g, '') : address;
}

/** An address as a person types or pastes it. */
export const typedAddressSchema = z
  .string()
  .overwrite(normalizeTypedAddress)
  .superRefine((lanHost, context) => {
    const address = parseLanHost(lanHost);
    if (!address) {
      context.addIssue('Enter an address like 192.168.1.40.');
    } else if (!isLocalHost(address.host)) {
      context.addIssue('That address isn’t on a home network. Most start with 192.168 or 10.');
    }
  });

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { BROWSED_SERVICE_TYPES } from '@sconce/core/hub';
import { difference, pickBy } from 'es-toolkit';
import plist from 'plist';
import type { CheckResult } from './checkResult';

const FORBIDDEN_KEY_PATTERN = /^NS(Location|Microphone|FaceID|PhotoLibrary)/;

interface InfoPlist {
  NSLocalNetworkUsageDescription?: string;
  NSAppTransportSecurity?: { NSAllowsLocalNetworking?: boolean };
  NSBonjourServices?: string[];
}

export async function checkIosProject(projectDirectory: string): Promise<CheckResult[]> {
  const plistText = await readFile(path.join(projectDirectory, 'ios/Sconce/Info.plist'), 'utf8');
  const infoPlist = plist.parse(plistText) as InfoPlist;
  const localNetworkSettings = {
    NSLocalNetworkUsageDescription: infoPlist.NSLocalNetworkUsageDescription,
    NSAllowsLocalNetworking: infoPlist.NSAppTransportSecurity?.NSAllowsLocalNetworking,
  };
  const browsedTypes = BROWSED_SERVICE_TYPES.map(({ type, protocol }) => `_${type}._${protocol}`);

  return [
    {
      title: 'ios requests no location, microphone, Face ID or photo library permission',
      violations: Object.keys(infoPlist).filter((key) => FORBIDDEN_KEY_PATTERN.test(key)),
    },
    {
      title: 'ios has the local network keys',
      violations: Object.keys(pickBy(localNetworkSettings, (value) => !value)),
    },
    {
      title: 'ios declares every browsed service type',
      violations: difference(browsedTypes, infoPlist.NSBonjourServices ?? []),
    },
  ];
}

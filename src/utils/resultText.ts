import type { CommandResult, Outcome, ResultReason } from '@sconce/core/model';
import { countBy } from 'es-toolkit';

export const UNREACHABLE_TITLE = "Can't reach device";

export const REASON_TEXT: Record<ResultReason, string> = {
  kept_on: 'A Keep on socket was left on.',
  outlet_unreachable: 'The outlet isn’t answering.',
  signed_out: 'Away from home? Sign in to control it from anywhere.',
  other_account: 'Away from home? This home belongs to another account, so sign in with that one.',
  no_internet: 'This phone has no internet connection.',
  server_unreachable: 'The server isn’t answering.',
  no_bridge: 'No bridge is connected at home.',
  timeout: 'It took too long to answer.',
  refused: 'The outlet refused.',
  unsupported: 'This device no longer supports that.',
  faceplate_offline: 'Its faceplate isn’t answering.',
  updating: 'It’s installing an update.',
  up_to_date: 'It’s already up to date.',
  removed: 'It was removed from this home.',
  empty_group: 'This group has no devices.',
};

export function describeCommandFailure(
  deviceName: string,
  { result, reason }: CommandResult,
): string {
  const summary =
    result === 'offline'
      ? `${UNREACHABLE_TITLE}: ${deviceName}.`
      : `That didn’t work for ${deviceName}.`;
  return reason ? `${summary} ${REASON_TEXT[reason]}` : summary;
}

/** Returns text such as "2 ok, 1 offline". */
export function summarizeOutcomes(outcomes: Outcome[]): string {
  const counts = countBy(outcomes, (outcome) => outcome.result);
  return (['ok', 'offline', 'failed', 'pending'] as const)
    .filter((result) => counts[result])
    .map((result) => `${counts[result]} ${result === 'pending' ? 'waiting' : result}`)
    .join(', ');
}

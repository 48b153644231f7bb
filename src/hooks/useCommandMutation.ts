import type { Command, CommandResult } from '@sconce/core/model';
import { useMutation } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../contexts/ServicesContext';

/** For commands whose control shows progress instead of an optimistic value. */
export function useCommandMutation(
  deviceId: string,
): UseMutationResult<CommandResult, Error, Command> {
  const { control } = useServices();
  return useMutation({
    mutationFn: (command: Command) => control.sendCommandWithToast(deviceId, command),
  });
}

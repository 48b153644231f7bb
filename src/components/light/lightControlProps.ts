import type { Command, DeviceState } from '@sconce/core/model';

/** The device screen sends the commands. The routine editor stores them as steps. */
export interface LightControlProps {
  state: DeviceState;
  isDisabled?: boolean;
  onCommand(command: Command): void;
}

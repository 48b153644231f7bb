import { routineKindSchema } from '@sconce/core/model';
import type { Device } from '@sconce/core/model';
import { differenceWith, isEqual, xor } from 'es-toolkit';
import type { HomeContents } from '../../stores/recordsStore';
import { isSameName } from '../../utils/text';
import type { HomeEditor } from './homeEditor';
import type { RecordWriter } from './recordWriter';

export interface HomeOverlap {
  source: HomeContents;
  target: HomeContents;
}

/** The lowest rank is the target: a shared home, or else the one that was uploaded first. */
function getTargetRank({ isShared, home }: HomeContents): string {
  return `${isShared ? 0 : 1}/${home.uploadedAt ?? 'never'}/${home.id}`;
}

/** Lists the homes that hold some of `openHome`'s outlets. Every phone picks the same target. */
export function listHomeOverlaps(openHome: HomeContents, allHomes: HomeContents[]): HomeOverlap[] {
  return allHomes
    .filter((other) => other.home.id !== openHome.home.id && other.accountId === openHome.accountId)
    .filter((other) => !(other.isShared && openHome.isShared))
    .filter((other) => other.devices.some((device) => openHome.deviceById.has(device.id)))
    .map((other) => {
      const isOtherTarget = getTargetRank(other) < getTargetRank(openHome);
      return isOtherTarget
        ? { source: openHome, target: other }
        : { source: other, target: openHome };
    });
}

/** The target's settings win, except where it still has the default. */
function combineSettings(target: Device, source: Device): Partial<Device> {
  return {
    roomId: target.roomId ?? source.roomId,
    socket1Name: target.socket1Name || source.socket1Name,
    socket2Name: target.socket2Name || source.socket2Name,
    socket1KeepOn: target.socket1KeepOn || source.socket1KeepOn,
    socket2KeepOn: target.socket2KeepOn || source.socket2KeepOn,
    tempOffset: target.tempOffset || source.tempOffset,
    humidityOffset: target.humidityOffset || source.humidityOffset,
  };
}

/** Copies the rooms, devices, groups and routine steps of `source` into `target`, or changes nothing. */
export function copyHomeContents(
  { source, target }: HomeOverlap,
  editor: HomeEditor,
  writer: RecordWriter,
): void {
  const homeId = target.home.id;
  const targetIdBySourceId = new Map<string, string>();
  writer.runAtomically(() => {
    for (const room of source.rooms) {
      const sameRoom = target.rooms.find((other) => isSameName(other.name, room.name));
      targetIdBySourceId.set(
        room.id,
        sameRoom?.id ?? editor.createRoom(homeId, room.name, room.id),
      );
    }
    for (const sourceDevice of source.devices) {
      const device = {
        ...sourceDevice,
        roomId: targetIdBySourceId.get(sourceDevice.roomId ?? '') ?? null,
      };
      const sameDevice = target.deviceById.get(device.id);
      if (sameDevice)
        writer.writeRecord(homeId, 'devices', device.id, combineSettings(sameDevice, device));
      else editor.addDevice(homeId, device);
    }
    for (const { id, name, type, memberIds } of source.groups.filter(
      (group) => group.memberIds.length > 0,
    )) {
      const sameGroup = target.groups.find(
        (other) =>
          isSameName(other.name, name) &&
          other.type === type &&
          xor(other.memberIds, memberIds).length === 0,
      );
      targetIdBySourceId.set(
        id,
        sameGroup?.id ?? editor.saveGroup(homeId, { name, type, memberIds }, id),
      );
    }
    for (const kind of routineKindSchema.options) {
      const sourceActions = source.routineActions[kind].map((action) => ({
        ...action,
        targetId: targetIdBySourceId.get(action.targetId) ?? action.targetId,
      }));
      const newActions = differenceWith(sourceActions, target.routineActions[kind], isEqual);
      if (newActions.length > 0)
        editor.saveRoutine(homeId, kind, [...target.routineActions[kind], ...newActions]);
    }
  });
}

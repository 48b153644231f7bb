import { routineKindSchema } from '@sconce/core/model';
import { BUCKETS_PER_DAY, getRecentRange, roundReading } from '@sconce/core/readings';
import type { HistorySeries } from '@sconce/core/readings';
import { range } from 'es-toolkit';
import type { Services } from '../../src/services';
import { getDefaultIcon } from '../../src/utils/deviceText';
import type { SensorValues } from '../outlets/outletSpec';
import type { OutletView } from '../outlets/outletView';
import type { HomeLayout } from '../panel/homeLayout';

/** Generates a day of readings that ends at the sensors' current values. */
function generateDay({ temp, humidity, aq, lux, presence }: SensorValues): HistorySeries {
  const phases = range(1 - BUCKETS_PER_DAY, 0).map(
    (index) => (index / BUCKETS_PER_DAY) * 2 * Math.PI,
  );
  const values: HistorySeries['values'] = {};
  const curves = [
    ['temp', temp, 1.6],
    ['humidity', humidity, -6],
    ['aq', aq, 18],
    ['ambient', lux, 120],
  ] as const;
  for (const [kind, currentValue, amplitude] of curves) {
    if (currentValue === undefined) continue;
    values[kind] = phases.map((phase) =>
      roundReading(
        kind,
        Math.max(0, currentValue + amplitude * (Math.sin(phase) + Math.sin(5 * phase) / 5)),
      ),
    );
  }
  if (presence !== undefined)
    values.presence = phases.map((phase) =>
      Number(Math.sin(2 * phase) + Math.sin(7 * phase) > 0.7),
    );
  return { firstBucket: getRecentRange(1, Date.now()).firstBucket, values };
}

/** Creates the home through the same services that the screens use. */
export async function furnishHome(
  { editor, stores, history }: Services,
  layout: HomeLayout,
  outlets: OutletView[],
): Promise<string> {
  const homeId = editor.createHome(layout.name);
  const expandedRooms: string[] = [];
  for (const room of layout.rooms) {
    const roomId = editor.createRoom(homeId, room.name);
    if (room.isExpanded) expandedRooms.push(roomId);
    for (const device of room.devices) {
      const outlet = outlets.find(({ serial }) => serial === device.id);
      if (!outlet) throw new Error(`The layout names ${device.id}, which is not in the fleet`);
      const { model, port, conditions, state } = outlet;
      editor.addDevice(homeId, {
        roomId,
        model,
        lanHost: `127.0.0.1:${port}`,
        icon: getDefaultIcon(model),
        ...device,
      });
      if (layout.hasHistory && conditions.power === 'on')
        await history.store.addSeries(device.id, generateDay(state.sensors));
    }
  }
  stores.preferences.setState({ expandedRooms });

  const groupIdByName = new Map(
    layout.groups?.map((group) => [group.name, editor.saveGroup(homeId, group)]),
  );
  for (const kind of routineKindSchema.options) {
    const actions = layout.routines?.[kind]?.map((action) => ({
      ...action,
      targetId: groupIdByName.get(action.targetId) ?? action.targetId,
    }));
    if (actions) editor.saveRoutine(homeId, kind, actions);
  }
  return homeId;
}

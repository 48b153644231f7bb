import type { HomeLayout } from './homeLayout';

export const SAMPLE_OFFLINE_SERIAL = 'SIM-P4';

export const SAMPLE_HOME: HomeLayout = {
  name: 'Sample home',
  hasHistory: true,
  rooms: [
    {
      name: 'Bedroom',
      isExpanded: true,
      devices: [
        { id: 'SIM-P1', name: 'Bedside' },
        { id: 'SIM-A1', name: 'Reading corner' },
      ],
    },
    {
      name: 'Kitchen',
      devices: [
        {
          id: 'SIM-P2',
          name: 'Counter',
          icon: 'kettle',
          socket1Name: 'Kettle',
          socket2Name: 'Freezer',
          socket2KeepOn: true,
        },
      ],
    },
    {
      name: 'Living room',
      devices: [
        { id: 'SIM-P3', name: 'Desk lamp', icon: 'lamp' },
        { id: 'SIM-A2', name: 'TV wall', icon: 'tv' },
      ],
    },
    { name: 'Garage', devices: [{ id: SAMPLE_OFFLINE_SERIAL, name: 'Workbench', icon: 'outlet' }] },
  ],
  groups: [
    {
      name: 'All lights',
      type: 'light',
      memberIds: ['SIM-P1', 'SIM-A1', 'SIM-P2', 'SIM-P3', 'SIM-A2'],
    },
    {
      name: 'Appliances',
      type: 'outlet',
      memberIds: ['SIM-P2#1', 'SIM-A2', SAMPLE_OFFLINE_SERIAL],
    },
  ],
  routines: {
    leaving: [
      { targetType: 'group', targetId: 'All lights', property: 'nightOn', value: false },
      { targetType: 'group', targetId: 'Appliances', property: 'outletOn', value: false },
      { targetType: 'device', targetId: 'SIM-P3', property: 'outletOn', value: false },
    ],
    returning: [
      { targetType: 'device', targetId: 'SIM-P3', property: 'outletOn', value: true },
      { targetType: 'device', targetId: 'SIM-A2', property: 'palette', value: 'sunset' },
      { targetType: 'device', targetId: 'SIM-A1', property: 'palette', value: 'aurora' },
      { targetType: 'device', targetId: 'SIM-P1', property: 'brightness', value: 25 },
    ],
  },
};

import { useNavigation } from '@react-navigation/native';
import { xor } from 'es-toolkit';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ReadingStrip } from '../../components/readings/ReadingStrip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SOFT_SHADOW } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useDeviceCountText } from '../../hooks/useDeviceCountText';
import { isReachable, selectDeviceStatus } from '../../stores/liveStore';
import type { RoomSection } from '../../stores/recordsStore';

interface RoomCardHeaderProps {
  section: RoomSection;
  isExpanded: boolean;
}

export const RoomCardHeader = memo(function RoomCardHeader({
  section,
  isExpanded,
}: RoomCardHeaderProps): ReactNode {
  const { preferences } = useServices().stores;
  const countText = useDeviceCountText(section.devices);
  const isAnyLightOn = useAppStore('live', (live) =>
    section.devices.some(
      ({ id }) => live.devices[id]?.state?.nightOn && isReachable(selectDeviceStatus(live, id)),
    ),
  );
  const toggleRoom = (): void =>
    preferences.setState(({ expandedRooms }) => ({
      expandedRooms: xor(expandedRooms, [section.id]),
    }));

  return (
    <View
      style={isExpanded ? undefined : SOFT_SHADOW}
      className={`mt-3 border-2 border-outline bg-card ${isExpanded ? 'rounded-t-xl border-b-0' : 'rounded-xl'}`}
    >
      <Touchable
        testID="room-card"
        aria-expanded={isExpanded}
        onPress={toggleRoom}
        className="gap-2 p-3"
      >
        <View className="flex-row items-center gap-3">
          <View
            className={`h-10 w-10 items-center justify-center rounded-full border-2 ${isAnyLightOn ? 'border-outline bg-glow' : 'border-divider bg-page'}`}
          >
            <Icon
              name={isAnyLightOn ? 'bulb' : 'moon-outline'}
              color={isAnyLightOn ? 'onBright' : 'muted'}
            />
          </View>
          <View className="flex-1">
            <Text variant="label" numberOfLines={2}>
              {section.name}
            </Text>
            <Text variant="caption" color="muted">
              {countText}
            </Text>
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </View>
        <ReadingStrip devices={section.devices} />
      </Touchable>
    </View>
  );
});

interface RoomCardFooterProps {
  section: RoomSection;
}

export function RoomCardFooter({ section }: RoomCardFooterProps): ReactNode {
  const navigation = useNavigation();
  const isEmpty = section.devices.length === 0;
  return (
    <View className="rounded-b-xl border-2 border-t-0 border-outline bg-card px-3">
      <Touchable
        aria-label={isEmpty ? `Add a device to ${section.name}` : `Open room ${section.name}`}
        onPress={() => navigation.navigate(isEmpty ? 'Setup' : 'Room', { roomId: section.id })}
        className="flex-row items-center justify-center gap-1 border-t-2 border-divider py-3"
      >
        <Text variant="control" color="brandText">
          {isEmpty ? 'Add a device' : 'Open room'}
        </Text>
        <Icon name={isEmpty ? 'add' : 'arrow-forward'} size={16} color="brandText" />
      </Touchable>
    </View>
  );
}

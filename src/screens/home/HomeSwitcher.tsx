import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WaitingLine } from '../../components/WaitingLine';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useDeviceCountText } from '../../hooks/useDeviceCountText';
import { selectAllHomes } from '../../stores/recordsStore';
import { selectIsRoutineRunning } from '../../stores/runsStore';
import { describeHome } from '../../utils/deviceText';

export function HomeSwitcher(): ReactNode {
  const navigation = useNavigation();
  const { stores, platform } = useServices();
  const { home, devices, sections } = useOpenHome();
  const allHomes = useAppStore('records', selectAllHomes);
  const isRoutineRunning = useAppStore('runs', selectIsRoutineRunning);
  const countText = useDeviceCountText(devices);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openHome(openHomeId: string): void {
    setIsSheetOpen(false);
    stores.preferences.setState({ openHomeId });
  }

  function openScreen(screenName: 'CreateHome' | 'JoinHome'): void {
    setIsSheetOpen(false);
    navigation.navigate(screenName);
  }

  const sheetFooter = (
    <>
      <Button
        label="Add a home"
        icon="add"
        variant="outlined"
        isCompact
        className="grow"
        onPress={() => openScreen('CreateHome')}
      />
      {platform.backend && (
        <Button
          label="Join a home"
          icon="people-outline"
          variant="outlined"
          isCompact
          className="grow"
          onPress={() => openScreen('JoinHome')}
        />
      )}
    </>
  );

  return (
    <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
      <Touchable
        aria-label={`${home.name} ${countText}, switch home`}
        onPress={() => setIsSheetOpen(true)}
        className="flex-1"
      >
        <Pill>
          <View className="h-11 w-11 items-center justify-center rounded-full bg-brand-fill">
            <Icon name="home" color="onBrand" />
          </View>
          <View className="flex-1">
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {home.name}
            </Text>
            {devices.length > 0 && (
              <Text
                variant="caption"
                color="muted"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {countText}
              </Text>
            )}
          </View>
          <Icon name="chevron-down" color="muted" />
        </Pill>
      </Touchable>
      {sections.length > 0 && (
        <IconButton
          icon="grid-outline"
          label="Browse rooms"
          isOutlined
          onPress={() => navigation.navigate('Room', {})}
        />
      )}
      {isSheetOpen && (
        <Sheet
          title="Your homes"
          footer={!isRoutineRunning && sheetFooter}
          onClose={() => setIsSheetOpen(false)}
        >
          {isRoutineRunning && <WaitingLine text="You can switch when the routine has finished." />}
          {allHomes.map((contents) => (
            <ChoiceRow
              key={contents.home.id}
              role="radio"
              isDisabled={isRoutineRunning}
              title={contents.home.name}
              detail={describeHome(contents)}
              isChecked={contents.home.id === home.id}
              onPress={() => openHome(contents.home.id)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

import type { DeviceIconName } from '@sconce/core/model';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import fan from '../../../assets/devices/fan.svg';
import fridge from '../../../assets/devices/fridge.svg';
import kettle from '../../../assets/devices/kettle.svg';
import lamp from '../../../assets/devices/lamp.svg';
import nightlight from '../../../assets/devices/nightlight.svg';
import outlet from '../../../assets/devices/outlet.svg';
import strip from '../../../assets/devices/strip.svg';
import tv from '../../../assets/devices/tv.svg';

const ICON_ASSETS: Record<DeviceIconName, number> = {
  outlet,
  nightlight,
  lamp,
  strip,
  fan,
  tv,
  kettle,
  fridge,
};

interface DeviceIconProps {
  name: DeviceIconName;
  size?: number;
}

export function DeviceIcon({ name, size = 40 }: DeviceIconProps): ReactNode {
  return (
    <Image source={ICON_ASSETS[name]} accessibilityLabel="" style={{ width: size, height: size }} />
  );
}

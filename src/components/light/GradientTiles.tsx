import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tile } from '../../data/lightTiles';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface GradientTilesProps<Value> {
  label: string;
  tiles: Tile<Value>[];
  value: Value | null;
  isDisabled?: boolean;
  onChange(value: Value): void;
}

export function GradientTiles<Value>({
  label,
  tiles,
  value,
  isDisabled,
  onChange,
}: GradientTilesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
      {tiles.map((tile) => {
        const isSelected = tile.value === value;
        return (
          <Touchable
            key={tile.label}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(tile.value)}
            className="w-1/4 gap-1 p-1"
          >
            <View
              className={`aspect-square items-center justify-center overflow-hidden rounded-xl ${isSelected ? 'border-[3px] border-brand' : 'border-2 border-outline'}`}
            >
              <LinearGradient
                colors={tile.gradient}
                start={[0, 0]}
                end={[1, 1]}
                style={StyleSheet.absoluteFill}
              />
              {tile.icon && <Icon name={tile.icon} size={26} color="white" />}
              {isSelected && (
                <View className="absolute right-0 top-0 rounded-bl-lg bg-brand p-0.5">
                  <Icon name="checkmark" size={15} color="onBrand" />
                </View>
              )}
            </View>
            <Text
              variant="badge"
              color={isSelected ? 'brandText' : 'ink'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
              className="text-center"
            >
              {tile.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

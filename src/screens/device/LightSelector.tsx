import type { DeviceState } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { convertToHex, listDisplayedLights } from '../../utils/lightColors';

interface LightSelectorProps {
  state: DeviceState;
  /** Null selects all the lights. */
  selectedIndex: number | null;
  onSelect(index: number | null): void;
}

/** A strip of dots in the lights' real colours. */
export function LightSelector({ state, selectedIndex, onSelect }: LightSelectorProps): ReactNode {
  function renderOption(index: number | null, litColor?: string): ReactNode {
    const isSelected = index === selectedIndex;
    return (
      <Touchable
        key={index}
        role="radio"
        aria-label={index ? `Light ${index}` : 'All lights'}
        aria-checked={isSelected}
        onPress={() => onSelect(index)}
        className={`w-1/5 flex-row items-center justify-center gap-1.5 rounded-lg border-[3px] ${isSelected ? 'border-brand' : 'border-transparent'}`}
      >
        {index !== null && (
          <View
            className="h-4 w-4 rounded-full border-2 border-wall-muted"
            style={
              litColor
                ? {
                    backgroundColor: litColor,
                    borderColor: litColor,
                    boxShadow: `0 0 8px ${litColor}`,
                  }
                : undefined
            }
          />
        )}
        <Text variant="control" color="white" maxFontSizeMultiplier={1.2}>
          {index ?? 'All'}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label="Lights"
      className="flex-row flex-wrap rounded-xl bg-wall p-1"
    >
      {renderOption(null)}
      {listDisplayedLights(state).map(({ color, level }, index) =>
        renderOption(index + 1, level > 0 ? convertToHex(color) : undefined),
      )}
    </View>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { adaptiveRangeSchema, createDefaultState } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { createNumberInputSchema } from '../../utils/numberInput';
import { Button } from '../Button';
import { FormField } from '../FormField';
import { SwitchRow } from '../SwitchRow';
import type { LightControlProps } from './lightControlProps';

const percentInputSchema = createNumberInputSchema({
  min: 0,
  max: 100,
  unit: '%',
  isInteger: true,
});
const rangeFormSchema = z
  .object({ enabled: z.boolean(), min: percentInputSchema, max: percentInputSchema })
  .pipe(adaptiveRangeSchema);

export function AdaptiveControls({
  state: { adaptive },
  isDisabled,
  onCommand,
}: LightControlProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(rangeFormSchema),
    values: { enabled: adaptive.enabled, min: String(adaptive.min), max: String(adaptive.max) },
  });
  const saveRange = handleSubmit((value) => onCommand({ property: 'adaptive', value }));

  function setEnabled(enabled: boolean): void {
    // A valid typed range is saved with the switch. Otherwise the outlet's own range stays.
    const storedRange =
      adaptiveRangeSchema.safeParse(adaptive).data ?? createDefaultState().adaptive;
    void handleSubmit(
      (typedRange) => onCommand({ property: 'adaptive', value: { ...typedRange, enabled } }),
      () => onCommand({ property: 'adaptive', value: { ...storedRange, enabled } }),
    )();
  }

  return (
    <>
      <SwitchRow
        title="Adaptive brightness"
        detail={`Follows the room: ${adaptive.min}% in the dark, rising to ${adaptive.max}% in bright light.`}
        isOn={adaptive.enabled}
        isDisabled={isDisabled}
        onChange={setEnabled}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormField
            control={control}
            name="min"
            label="Minimum %"
            kind="digits"
            isDisabled={isDisabled}
            onSubmit={saveRange}
          />
        </View>
        <View className="flex-1">
          <FormField
            control={control}
            name="max"
            label="Maximum %"
            kind="digits"
            isDisabled={isDisabled}
            onSubmit={saveRange}
          />
        </View>
      </View>
      <Button
        label="Save range"
        variant="outlined"
        isCompact
        isDisabled={isDisabled || !formState.isDirty}
        onPress={saveRange}
      />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { adaptiveRangeSchema, createDefaultState } from '@sconce/core/model';
import type { DeviceState } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { createNumberInputSchema } from '../../utils/numberInput';
import { Button } from '../Button';
import { DiscardGuard } from '../DiscardGuard';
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
  .object({ min: percentInputSchema, max: percentInputSchema })
  .transform((range) => ({ ...range, enabled: true }))
  .pipe(adaptiveRangeSchema);

interface AdaptiveControlsProps extends LightControlProps {
  /** The fields follow this, not a pending value, so that a failed save keeps the typed text. */
  savedRange?: DeviceState['adaptive'];
  /** With this, a valid range is passed on as it is typed, and there is no Save button. */
  onValidityChange?(isValid: boolean): void;
}

export function AdaptiveControls({
  state: { adaptive },
  savedRange = adaptive,
  isDisabled,
  onCommand,
  onValidityChange,
}: AdaptiveControlsProps): ReactNode {
  const { control, handleSubmit, getValues, reset, trigger, formState } = useForm({
    resolver: zodResolver(rangeFormSchema),
    values: { min: String(savedRange.min), max: String(savedRange.max) },
    // Where every key submits, this would move the cursor to the other field.
    shouldFocusError: !onValidityChange,
  });
  const saveRange = handleSubmit(
    (range) => {
      onCommand({ property: 'adaptive', value: { ...range, enabled: adaptive.enabled } });
      onValidityChange?.(true);
    },
    () => onValidityChange?.(false),
  );
  // An edit to the minimum can also resolve the maximum's error.
  const revalidateRange = formState.isSubmitted ? (): void => void trigger() : undefined;
  const fieldProps = {
    control,
    kind: 'digits',
    isDisabled,
    onSubmit: saveRange,
    onEdit: onValidityChange ? saveRange : revalidateRange,
  } as const;

  /** A valid typed range is saved with the switch. Otherwise the outlet's own range stays. */
  function setEnabled(enabled: boolean): void {
    const typedRange = rangeFormSchema.safeParse(getValues()).data;
    const storedRange =
      adaptiveRangeSchema.safeParse(adaptive).data ?? createDefaultState().adaptive;
    if (!typedRange) reset();
    onCommand({ property: 'adaptive', value: { ...(typedRange ?? storedRange), enabled } });
    onValidityChange?.(true);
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
          <FormField {...fieldProps} name="min" label="Minimum %" />
        </View>
        <View className="flex-1">
          <FormField {...fieldProps} name="max" label="Maximum %" />
        </View>
      </View>
      {!onValidityChange && (
        <>
          <Button
            label="Save range"
            variant="outlined"
            isCompact
            isDisabled={isDisabled || !formState.isDirty}
            onPress={saveRange}
          />
          <DiscardGuard hasChanges={formState.isDirty} />
        </>
      )}
    </>
  );
}

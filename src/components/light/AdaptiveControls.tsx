import { zodResolver } from '@hookform/resolvers/zod';
import { adaptiveRangeSchema, createDefaultState } from '@sconce/core/model';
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
  .object({ enabled: z.boolean(), min: percentInputSchema, max: percentInputSchema })
  .pipe(adaptiveRangeSchema);

interface AdaptiveControlsProps extends LightControlProps {
  /** With this, a valid range is passed on as it is typed, and there is no Save button. */
  onValidityChange?(isValid: boolean): void;
}

export function AdaptiveControls({
  state: { adaptive },
  isDisabled,
  onCommand,
  onValidityChange,
}: AdaptiveControlsProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(rangeFormSchema),
    values: { enabled: adaptive.enabled, min: String(adaptive.min), max: String(adaptive.max) },
  });
  const saveRange = handleSubmit(
    (value) => {
      onCommand({ property: 'adaptive', value });
      onValidityChange?.(true);
    },
    () => onValidityChange?.(false),
  );
  const fieldProps = {
    control,
    kind: 'digits',
    isDisabled,
    onSubmit: saveRange,
    onEdit: onValidityChange && saveRange,
  } as const;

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

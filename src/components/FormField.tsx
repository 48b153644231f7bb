import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Platform, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { useColors } from '../contexts/ThemeContext';
import { ErrorText } from './ErrorText';
import { IconButton } from './IconButton';
import { Text } from './Text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const INPUT_PRESETS = {
  name: { autoCapitalize: 'sentences' },
  email: { ...VERBATIM, keyboardType: 'email-address', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'one-time-code' },
  digits: { keyboardType: 'number-pad' },
  // The iOS number pads have no minus sign or colon.
  signedNumber: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
  address: {
    ...VERBATIM,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
  },
} satisfies Record<string, TextInputProps>;
export type InputKind = keyof typeof INPUT_PRESETS;

interface FormFieldProps<Fields extends FieldValues, Output> {
  control: Control<Fields, unknown, Output>;
  name: FieldPath<Fields>;
  label: string;
  kind?: InputKind;
  placeholder?: string;
  autoFocus?: boolean;
  isDisabled?: boolean;
  onEdit?(): void;
  onSubmit?(): void;
}

export function FormField<Fields extends FieldValues, Output>({
  control,
  name,
  label,
  kind = 'name',
  placeholder,
  autoFocus,
  isDisabled,
  onEdit,
  onSubmit,
}: FormFieldProps<Fields, Output>): ReactNode {
  const colors = useColors();
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';
  return (
    <View className="gap-1.5">
      <Text variant="control" aria-hidden>
        {label}
      </Text>
      <View className="justify-center">
        <TextInput
          {...INPUT_PRESETS[kind]}
          ref={registerInput}
          aria-label={label}
          value={value}
          onChangeText={(text) => {
            onChange(text);
            onEdit?.();
          }}
          onBlur={onBlur}
          onSubmitEditing={() => onSubmit?.()}
          editable={!isDisabled}
          autoFocus={autoFocus}
          secureTextEntry={isSecret && !isRevealed}
          placeholder={placeholder}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          className={`min-h-12 rounded-xl border-2 bg-card py-2 pl-3 font-body text-[16px] text-ink ${isSecret ? 'pr-12' : 'pr-3'} ${error ? 'border-danger' : 'border-outline'}`}
        />
        {isSecret && (
          <View className="absolute right-1">
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              color="muted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      <ErrorText error={error?.message} />
    </View>
  );
}

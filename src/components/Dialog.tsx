import { useMutation } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW } from '../constants/layout';
import { ThemeScope } from '../contexts/ThemeContext';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

export interface DialogText {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface DialogProps extends DialogText, PropsWithChildren {
  isBusy: boolean;
  error: Error | null;
  onConfirm(): void;
  onClose(): void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  error,
  onConfirm,
  onClose,
  children,
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope className="flex-1">
        <KeyboardAvoidingView
          behavior="padding"
          className="flex-1 items-center justify-center bg-scrim px-5"
        >
          <View
            style={[
              FLOATING_SHADOW,
              { marginTop: insets.top + 12, marginBottom: insets.bottom + 12 },
            ]}
            className="w-full max-w-[400px] shrink rounded-2xl border-2 border-outline bg-card"
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-5">
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="muted">{message}</Text>}
              {children}
              <ErrorText error={error} />
            </ScrollView>
            <View className="flex-row flex-wrap gap-2 px-5 pb-5">
              <Button label={cancelLabel} variant="outlined" className="grow" onPress={onClose} />
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'filled'}
                className="grow"
                isBusy={isBusy}
                onPress={onConfirm}
              />
            </View>
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

interface QuestionDialogProps extends DialogText, PropsWithChildren {
  /** The dialog closes when this succeeds, and shows the error if it fails. */
  onConfirm(): unknown;
  onClose(): void;
}

export function QuestionDialog({ onConfirm, ...props }: QuestionDialogProps): ReactNode {
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => props.onClose(),
  });
  return (
    <Dialog
      {...props}
      isBusy={confirmation.isPending}
      error={confirmation.error}
      onConfirm={confirmation.mutate}
    />
  );
}

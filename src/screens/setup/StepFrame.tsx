import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';

const SETUP_STEPS = ['model', 'install', 'pairing', 'find', 'name', 'done'] as const;
type SetupStep = (typeof SETUP_STEPS)[number];

/** Back goes one page at a time, which is a long way out from these. */
const CLOSABLE_STEPS: SetupStep[] = ['install', 'pairing', 'find'];

interface StepFrameProps extends PropsWithChildren {
  step: SetupStep;
  title: string;
  footer?: ReactNode;
}

export function StepFrame({ step, title, footer, children }: StepFrameProps): ReactNode {
  const navigation = useNavigation();
  const closeButton = (
    <IconButton
      icon="close"
      label="Close setup"
      onPress={() => navigation.dispatch(StackActions.popToTop())}
    />
  );
  const stepNumber = SETUP_STEPS.indexOf(step) + 1;
  return (
    <ScreenFrame
      key={title}
      ignoresDoubleTap
      title={title}
      footer={footer}
      headerAccessory={CLOSABLE_STEPS.includes(step) && closeButton}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <ProgressBar
            label="Setup progress"
            percent={(stepNumber / SETUP_STEPS.length) * 100}
            tone={step === 'done' ? 'success' : 'brand'}
          />
        </View>
        <Text variant="caption" color="muted">
          Step {stepNumber} of {SETUP_STEPS.length}
        </Text>
      </View>
      {children}
    </ScreenFrame>
  );
}

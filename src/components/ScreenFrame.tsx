import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapShield } from './DoubleTapShield';
import { IconButton } from './IconButton';
import { Text } from './Text';

const CONTENT_STYLE = {
  flexGrow: 1,
  gap: 12,
  paddingHorizontal: 16,
  paddingTop: 4,
  paddingBottom: 24,
};

interface ScreenFrameProps extends PropsWithChildren {
  /** Without a title, the screen has no header. */
  title?: string;
  headerAccessory?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** For a screen whose children scroll by themselves. */
  hasOwnList?: boolean;
  /** For a screen on which a stray tap would switch an outlet or skip a safety step. */
  ignoresDoubleTap?: boolean;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
}

/** Keeps a screen clear of the status bar, the home indicator and the keyboard. */
export function ScreenFrame({
  title,
  headerAccessory,
  footer,
  hasOwnList,
  ignoresDoubleTap,
  scrollRef,
  children,
}: ScreenFrameProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const safePadding = { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom };
  return (
    <View className="flex-1 bg-page" style={safePadding}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {title !== undefined && (
          <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-2.5">
            {!isTab && (
              <IconButton icon="arrow-back" label="Back" isOutlined onPress={navigation.goBack} />
            )}
            <Text
              role="heading"
              variant={isTab ? 'title' : 'heading'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              className="flex-1"
            >
              {title}
            </Text>
            {headerAccessory}
          </View>
        )}
        {hasOwnList ? (
          <View className="flex-1">{children}</View>
        ) : (
          <Animated.ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={CONTENT_STYLE}
          >
            {children}
          </Animated.ScrollView>
        )}
        {footer ? (
          <View className="gap-2 border-t-2 border-divider px-4 py-3">{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
      {ignoresDoubleTap && <DoubleTapShield />}
    </View>
  );
}

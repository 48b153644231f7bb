import { useEffect, useRef } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import type { ActionSheetRef } from 'react-native-actions-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DOUBLE_TAP_MS, SHORT_SPRING } from '../constants/layout';
import { ThemeScope } from '../contexts/ThemeContext';
import { useHasElapsed } from '../hooks/useHasElapsed';
import { IconButton } from './IconButton';
import { Text } from './Text';

const MAX_CONTENT_SHARE = 0.55;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Stays in view, above the scrolling content. */
  summary?: ReactNode;
  footer?: ReactNode;
  onClose(): void;
}

/** Rises when mounted. Pulling it down, the backdrop and Android's Back all close it. */
export function Sheet({ title, summary, footer, onClose, children }: SheetProps): ReactNode {
  const sheetRef = useRef<ActionSheetRef>(null);
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The second tap of a double tap would land on the backdrop and close the sheet again.
  const hasRisen = useHasElapsed(DOUBLE_TAP_MS);
  useEffect(() => {
    sheetRef.current?.show();
  }, []);

  return (
    <ActionSheet
      ref={sheetRef}
      gestureEnabled
      closeOnTouchBackdrop={hasRisen}
      disableElevation
      overdrawEnabled={false}
      useBottomSafeAreaPadding={false}
      defaultOverlayOpacity={0.6}
      openAnimationConfig={SHORT_SPRING}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      containerStyle={{ backgroundColor: 'transparent' }}
      CustomHeaderComponent={<View />}
      onClose={() => onClose()}
    >
      <ThemeScope className="w-full max-w-column self-center px-2">
        <View
          className="rounded-t-[20px] border-2 border-b-0 border-outline bg-card"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="mt-2 h-1 w-9 self-center rounded-full bg-muted" />
          <View className="flex-row items-center border-b-2 border-outline pb-1 pl-[52px] pr-2">
            <Text role="heading" variant="heading" className="flex-1 text-center">
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={() => sheetRef.current?.hide()} />
          </View>
          {summary ? <View className="gap-2 px-4 pt-4">{summary}</View> : null}
          <ScrollView style={{ maxHeight: windowHeight * MAX_CONTENT_SHARE }}>
            <View className="gap-2 p-4">{children}</View>
          </ScrollView>
          {footer ? (
            <View className="flex-row flex-wrap gap-2 border-t-2 border-outline p-3">{footer}</View>
          ) : null}
        </View>
      </ThemeScope>
    </ActionSheet>
  );
}

import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW } from '../constants/layout';
import { TONE_STYLES } from '../constants/tones';
import { useServices } from '../contexts/ServicesContext';
import { useAppStore } from '../hooks/useAppStore';
import { Announcement } from './Announcement';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 5000;
const TAB_BAR_CLEARANCE = 84;

const TOAST_STYLES = {
  success: { icon: 'checkmark-circle', ...TONE_STYLES.success },
  error: { icon: 'alert-circle', ...TONE_STYLES.danger },
  info: { icon: 'information-circle', ...TONE_STYLES.brand },
} as const;

export function ToastHost(): ReactNode {
  const { notices } = useServices().stores;
  const toast = useAppStore('notices', (state) => state.toast);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => notices.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, notices]);

  if (!toast) return null;
  const { icon, color, surfaceClass } = TOAST_STYLES[toast.tone];
  return (
    <View
      style={[
        FLOATING_SHADOW,
        { bottom: insets.bottom + TAB_BAR_CLEARANCE, pointerEvents: 'none' },
      ]}
      className={`absolute inset-x-4 flex-row items-center gap-2.5 rounded-xl border-2 p-3 ${surfaceClass}`}
    >
      <Icon name={icon} size={22} color={color} />
      <Announcement testID="toast" role="alert" variant="caption" className="flex-1">
        {toast.message}
      </Announcement>
    </View>
  );
}

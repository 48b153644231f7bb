import { useEffect } from 'react';
import type { ComponentProps, ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text } from './Text';

interface AnnouncementProps extends ComponentProps<typeof Text> {
  children: string;
}

/** Text that a screen reader speaks when it appears or changes. */
export function Announcement(props: AnnouncementProps): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);
  return <Text role="status" accessibilityLiveRegion="polite" {...props} />;
}

import { useState } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { SOFT_SHADOW } from '../constants/layout';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  title?: string;
  icon?: IconName;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  /** Tapping the title hides or shows the content. */
  isFoldable?: boolean;
  className?: string;
}

export function Card({
  title,
  icon,
  accessory,
  isFoldable,
  className = '',
  children,
}: CardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(true);
  const titleRow = title !== undefined && (
    <View className="flex-row items-center gap-2">
      {icon && <Icon name={icon} />}
      <Text role="heading" aria-level={2} variant="label" className="flex-1">
        {title}
      </Text>
      {accessory}
      {isFoldable && (
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      )}
    </View>
  );
  return (
    <View
      style={SOFT_SHADOW}
      className={`gap-3 rounded-xl border-2 border-outline bg-card p-3 ${className}`}
    >
      {isFoldable ? (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-m-3 p-3"
        >
          {titleRow}
        </Touchable>
      ) : (
        titleRow
      )}
      {isExpanded && children}
    </View>
  );
}

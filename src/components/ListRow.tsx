import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Defaults to a chevron in a row that can be pressed. */
  trailing?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
  accessibleName?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  detail,
  leading,
  trailing,
  role,
  isChecked,
  isDisabled,
  accessibleName,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text>{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted" selectable={!onPress}>
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </>
  );
  if (!onPress) return <View className="min-h-11 flex-row items-center gap-3">{content}</View>;
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="flex-row items-center gap-3"
    >
      {content}
    </Touchable>
  );
}

import type { ComponentProps, ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

const MARK_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

export function ChoiceRow(props: ChoiceRowProps): ReactNode {
  const { role, isChecked } = props;
  const icon = MARK_ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      {...props}
      trailing={<Icon name={icon} size={26} color={isChecked ? 'brand' : 'muted'} />}
    />
  );
}

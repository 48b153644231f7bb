import type { ReactNode } from 'react';
import { FLOATING_SHADOW } from '../constants/layout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** Pads a list so that its last row clears the button. */
export const LIST_PADDING = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 88 };

interface AddButtonProps {
  label: string;
  onPress(): void;
}

export function AddButton({ label, onPress }: AddButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={FLOATING_SHADOW}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full border-2 border-outline bg-brand-fill"
    >
      <Icon name="add" size={30} color="onBrand" />
    </Touchable>
  );
}

import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { QuestionDialog } from './Dialog';
import type { DialogText } from './Dialog';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  question: DialogText;
  onConfirm(): unknown;
}

/** A button that asks before it acts. */
export function ConfirmButton({
  question,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button {...buttonProps} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <QuestionDialog {...question} onConfirm={onConfirm} onClose={() => setIsAsking(false)} />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { CodeScanner } from './CodeScanner';
import { enteredCodeSchema } from './enteredCode';
import type { EnteredCode } from './enteredCode';

const formSchema = z.object({ code: enteredCodeSchema });

interface MatterCodeEntryProps {
  initialText?: string;
  onEnter(code: EnteredCode): void;
}

export function MatterCodeEntry({ initialText = '', onEnter }: MatterCodeEntryProps): ReactNode {
  const { control, submitForm } = useSubmitForm(formSchema, { code: initialText }, ({ code }) =>
    onEnter(code),
  );
  return (
    <>
      <Text color="muted">
        Find the Matter code that came with your outlet. It’s a QR code with 11 digits beside it.
      </Text>
      <CodeScanner onScan={onEnter} />
      <Card title="Or type it" icon="keypad-outline">
        <FormField
          control={control}
          name="code"
          label="Matter code"
          kind="digits"
          placeholder="0000-000-0000"
          onSubmit={submitForm}
        />
        <Button label="Use this code" variant="outlined" onPress={submitForm} />
      </Card>
    </>
  );
}

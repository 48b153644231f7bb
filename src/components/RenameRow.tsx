import { useState } from 'react';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { Icon } from './Icon';
import { InputDialog } from './InputDialog';
import { ListRow } from './ListRow';

interface RenameRowProps {
  label: string;
  name: string;
  /** Shown while `name` is empty. */
  placeholder?: string;
  schema: z.ZodType<string, string>;
  onRename(name: string): void;
}

export function RenameRow({
  label,
  name,
  placeholder,
  schema,
  onRename,
}: RenameRowProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        detail={name || placeholder}
        trailing={<Icon name="pencil" size={18} color="muted" />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <InputDialog
          title="Rename"
          confirmLabel="Save"
          fieldLabel={label}
          initialText={name}
          schema={schema}
          onSubmit={onRename}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

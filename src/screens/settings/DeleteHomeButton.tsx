import { useNavigation } from '@react-navigation/native';
import { homeNameSchema } from '@sconce/core/model';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { InputDialog } from '../../components/InputDialog';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import type { HomeContents } from '../../stores/recordsStore';
import { isSameName } from '../../utils/text';

interface DeleteHomeButtonProps {
  contents: HomeContents;
}

export function DeleteHomeButton({
  contents: { home, accountId },
}: DeleteHomeButtonProps): ReactNode {
  const navigation = useNavigation();
  const { editor } = useServices();
  const [isAsking, setIsAsking] = useState(false);
  const isOtherAccount = useAppStore(
    'account',
    ({ session }) => accountId !== null && accountId !== session?.userId,
  );
  const dialogText = isOtherAccount
    ? {
        title: `Remove ${home.name} from this phone?`,
        message:
          'It stays in the account that it belongs to. Changes made here since signing out are lost.',
        confirmLabel: 'Remove',
      }
    : {
        title: `Delete ${home.name}?`,
        message: `Its rooms, devices, groups and routines are removed${accountId ? ' from every phone' : ''}. This can’t be undone.`,
        confirmLabel: 'Delete',
      };

  function deleteHome(): void {
    navigation.goBack();
    editor.deleteHome(home.id);
  }

  return (
    <>
      <Button
        label={isOtherAccount ? 'Remove from this phone' : 'Delete home'}
        icon="trash-outline"
        variant="dangerOutlined"
        className="mt-6"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <InputDialog
          {...dialogText}
          fieldLabel="Type the home’s name to confirm"
          isDestructive
          schema={homeNameSchema.refine(
            (name) => isSameName(name, home.name),
            'That isn’t the home’s name.',
          )}
          onSubmit={deleteHome}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

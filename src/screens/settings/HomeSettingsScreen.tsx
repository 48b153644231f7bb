import { homeNameSchema, roomNameSchema } from '@sconce/core/model';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QuestionDialog } from '../../components/Dialog';
import { InputDialog } from '../../components/InputDialog';
import { MissingRecord } from '../../components/MissingRecord';
import { RenameRow } from '../../components/RenameRow';
import { ReorderableList } from '../../components/ReorderableList';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectHomeContents } from '../../stores/recordsStore';
import { isSameName } from '../../utils/text';
import { DeleteHomeButton } from './DeleteHomeButton';

type OpenDialog =
  { type: 'addRoom' } | { type: 'renameRoom' | 'deleteRoom'; roomId: string; name: string };

export function HomeSettingsScreen({ route }: ScreenProps<'HomeSettings'>): ReactNode {
  const { homeId } = route.params;
  const { editor, writer } = useServices();
  const contents = useAppStore('records', (records) => selectHomeContents(records, homeId));
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [dialog, setDialog] = useState<OpenDialog>();
  if (!contents) return <MissingRecord noun="home" />;

  const { home, rooms, isShared } = contents;
  const closeDialog = (): void => setDialog(undefined);
  const otherRooms = rooms.filter(
    ({ id }) => dialog?.type !== 'renameRoom' || id !== dialog.roomId,
  );
  const unusedNameSchema = roomNameSchema.refine(
    (name) => !otherRooms.some((room) => isSameName(room.name, name)),
    'Another room already has that name.',
  );

  return (
    <ScreenFrame title="Name and rooms" scrollRef={scrollRef}>
      <Card>
        <RenameRow
          label="Home name"
          name={home.name}
          schema={homeNameSchema}
          onRename={(name) => writer.writeRecord(homeId, 'homes', homeId, { name })}
        />
      </Card>
      <Text role="heading" aria-level={2} variant="label" className="mt-2">
        Rooms
      </Text>
      {rooms.length === 0 ? (
        <Text color="muted">No rooms yet. They appear on Home in the order you set here.</Text>
      ) : (
        <ReorderableList
          items={rooms.map(({ id, name }) => ({ key: id, label: name }))}
          scrollRef={scrollRef}
          onReorder={(items) =>
            editor.reorderRooms(
              homeId,
              items.map(({ key }) => key),
            )
          }
          onEdit={({ key, label }) => setDialog({ type: 'renameRoom', roomId: key, name: label })}
          onDelete={({ key, label }) => setDialog({ type: 'deleteRoom', roomId: key, name: label })}
        />
      )}
      <Button label="Add room" icon="add" onPress={() => setDialog({ type: 'addRoom' })} />
      {!isShared && <DeleteHomeButton contents={contents} />}

      {dialog?.type === 'addRoom' && (
        <InputDialog
          title="Add a room"
          fieldLabel="Room name"
          confirmLabel="Add"
          schema={unusedNameSchema}
          onSubmit={(name) => editor.createRoom(homeId, name)}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'renameRoom' && (
        <InputDialog
          title="Rename room"
          fieldLabel="Room name"
          confirmLabel="Save"
          initialText={dialog.name}
          schema={unusedNameSchema}
          onSubmit={(name) => writer.writeRecord(homeId, 'rooms', dialog.roomId, { name })}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'deleteRoom' && (
        <QuestionDialog
          title={`Delete ${dialog.name}?`}
          message="Its devices move to Unassigned."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => writer.deleteRecord(homeId, 'rooms', dialog.roomId)}
          onClose={closeDialog}
        />
      )}
    </ScreenFrame>
  );
}

import { deviceNameSchema, roomNameSchema } from '@sconce/core/model';
import type { DeviceModel } from '@sconce/core/model';
import type { OutletAnnouncement } from '@sconce/core/outlet';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { DeviceIcon } from '../../components/device/DeviceIcon';
import { IdentifyButton } from '../../components/device/IdentifyButton';
import { FormField } from '../../components/FormField';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { getDefaultIcon, getModelLabel } from '../../utils/deviceText';
import { isSameName } from '../../utils/text';
import { StepFrame } from './StepFrame';

export const NEW_ROOM = 'new';

const formSchema = z
  .object({
    name: deviceNameSchema,
    roomId: z.string().nullable(),
    newRoomName: z.string().trim(),
  })
  .superRefine(({ roomId, newRoomName }, context) => {
    // The field is hidden for any other room, where its error could not be seen.
    if (roomId !== NEW_ROOM) return;
    for (const { message } of roomNameSchema.safeParse(newRoomName).error?.issues ?? [])
      context.addIssue({ code: 'custom', path: ['newRoomName'], message });
  });
export type NameDraft = z.infer<typeof formSchema>;

interface NameStepProps {
  outlet: OutletAnnouncement;
  chosenModel: DeviceModel;
  draft: NameDraft;
  /** Called on leaving, so that Back keeps what was entered. */
  onDraftChange(draft: NameDraft): void;
  onAdded(): void;
}

export function NameStep({
  outlet: { serial, lanHost },
  chosenModel,
  draft,
  onDraftChange,
  onAdded,
}: NameStepProps): ReactNode {
  const { editor, writer } = useServices();
  const { home, rooms } = useOpenHome();
  const { profile } = useLiveDevice(serial);
  const model = profile?.model ?? chosenModel;
  const icon = getDefaultIcon(profile ? profile.model : model);

  const findOrCreateRoom = (name: string): string =>
    rooms.find((room) => isSameName(room.name, name))?.id ?? editor.createRoom(home.id, name);
  const form = useSubmitForm(formSchema, draft, ({ name, roomId: chosenRoomId, newRoomName }) => {
    writer.runAtomically(() => {
      const roomId = chosenRoomId === NEW_ROOM ? findOrCreateRoom(newRoomName) : chosenRoomId;
      editor.addDevice(home.id, { id: serial, name, roomId, model, lanHost, icon });
    });
    onAdded();
  });
  const { getValues } = form;
  useEffect(() => () => onDraftChange(getValues()), [onDraftChange, getValues]);
  const selectedRoomId = useWatch({ control: form.control, name: 'roomId' });
  const roomOptions = [
    ...rooms.map(({ id, name }) => ({ value: id, label: name })),
    { value: NEW_ROOM, label: 'New room' },
    { value: null, label: 'Unassigned' },
  ];

  return (
    <StepFrame
      step="name"
      title="Name your outlet"
      footer={<SubmitButton label="Add outlet" form={form} />}
    >
      <Card>
        <ListRow
          title={getModelLabel(profile ? profile.model : model)}
          detail={serial}
          leading={<DeviceIcon name={icon} />}
          trailing={<IdentifyButton deviceId={serial} />}
        />
      </Card>
      {model !== chosenModel && (
        <Notice
          tone="warning"
          icon="swap-horizontal"
          title={`This is a Model ${model}, not a Model ${chosenModel}`}
          message={`It will be added with Model ${model} controls. Go back if you meant another outlet.`}
        />
      )}
      <FormField
        control={form.control}
        name="name"
        label="Device name"
        placeholder="Bedside"
        onSubmit={form.submitForm}
      />
      <Text variant="control">Room</Text>
      <ChoiceChips
        label="Room"
        options={roomOptions}
        value={selectedRoomId}
        onChange={(roomId) => form.setValue('roomId', roomId)}
      />
      {selectedRoomId === NEW_ROOM && (
        <FormField
          control={form.control}
          name="newRoomName"
          label="New room name"
          placeholder="Bedroom"
          onSubmit={form.submitForm}
        />
      )}
    </StepFrame>
  );
}

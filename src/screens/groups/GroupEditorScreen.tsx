import { GROUP_CAPABILITY, groupSchema, parseMemberId } from '@sconce/core/model';
import type { Group } from '@sconce/core/model';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { LIST_PADDING } from '../../components/AddButton';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { FormField } from '../../components/FormField';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Segments } from '../../components/Segments';
import type { Option } from '../../components/Segments';
import { SubmitButton } from '../../components/SubmitButton';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/routes';
import { selectCapabilities } from '../../stores/liveStore';
import { describeGroupRemoval } from '../../utils/removalText';
import { MemberPicker } from './MemberPicker';

const formSchema = groupSchema.pick({ name: true, type: true, memberIds: true });

const TYPE_OPTIONS: Option<Group['type']>[] = [
  { value: 'light', label: 'Lights' },
  { value: 'outlet', label: 'Outlets' },
];

export function GroupEditorScreen({ navigation, route }: ScreenProps<'GroupEditor'>): ReactNode {
  const { editor, writer, stores } = useServices();
  const openHome = useOpenHome();
  const { home, groups, sections, devices } = openHome;
  const [group] = useState(() => groups.find(({ id }) => id === route.params.groupId));
  const form = useSubmitForm(
    formSchema,
    { name: group?.name ?? '', type: group?.type ?? 'light', memberIds: group?.memberIds ?? [] },
    (fields) => (group ? editor.editGroup(group, fields) : editor.saveGroup(home.id, fields)),
  );
  const { isDirty, isSubmitted, errors } = form.formState;
  const [type, memberIds] = useWatch({ control: form.control, name: ['type', 'memberIds'] });

  const compatibleDevices = useAppStore('live', (live) =>
    // A member that has lost the capability stays listed, so that it can be taken out.
    devices.filter(
      ({ id }) =>
        memberIds.includes(id) || selectCapabilities(live, id).includes(GROUP_CAPABILITY[type]),
    ),
  );
  const rooms = sections
    .map((section) => ({
      ...section,
      devices: section.devices.filter((device) => compatibleDevices.includes(device)),
    }))
    .filter((section) => section.devices.length > 0);

  function setMemberIds(newIds: string[]): void {
    form.setValue('memberIds', newIds, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function changeType(newType: Group['type']): void {
    if (newType === type) return;
    const deviceIds = memberIds.map((memberId) => parseMemberId(memberId).deviceId);
    form.setValue('type', newType, { shouldDirty: true });
    setMemberIds(
      deviceIds.filter((id) =>
        selectCapabilities(stores.live.getState(), id).includes(GROUP_CAPABILITY[newType]),
      ),
    );
  }

  const header = (
    <View className="gap-3">
      <FormField control={form.control} name="name" label="Group name" placeholder="Downstairs" />
      {/* Routine steps depend on a saved group's type. */}
      {!group && (
        <Segments label="Group type" options={TYPE_OPTIONS} value={type} onChange={changeType} />
      )}
    </View>
  );
  const deleteButton = group && (
    <ConfirmButton
      label="Delete group"
      variant="dangerOutlined"
      icon="trash-outline"
      className="mt-3"
      question={{
        title: `Delete ${group.name}?`,
        message: describeGroupRemoval(group.id, openHome),
        confirmLabel: 'Delete',
        isDestructive: true,
      }}
      onConfirm={() => {
        navigation.popToTop();
        writer.deleteRecord(home.id, 'groups', group.id);
      }}
    />
  );
  const footer = (
    <>
      <ErrorText error={errors.memberIds?.message} />
      <SubmitButton label="Save group" form={form} />
    </>
  );

  return (
    <ScreenFrame title={group ? 'Edit group' : 'New group'} hasOwnList footer={footer}>
      <FlashList
        data={rooms}
        keyExtractor={(room) => room.id}
        renderItem={({ item }) => (
          <MemberPicker room={item} type={type} memberIds={memberIds} onChange={setMemberIds} />
        )}
        contentContainerStyle={LIST_PADDING}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListFooterComponent={deleteButton}
        ListEmptyComponent={
          <EmptyState
            icon="bulb-outline"
            title="No compatible devices"
            message="Add a device to this home first."
          />
        }
      />
      <DiscardGuard hasChanges={isDirty} isSaved={form.isSuccess} />
    </ScreenFrame>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListItem {
  key: string;
  label: string;
}

interface ReorderableListProps<Item extends ListItem> {
  items: Item[];
  /** Numbers the rows, as in "Step 2", and gives each label a line of its own. */
  positionNoun?: string;
  /** The list scrolls this view when a row is dragged to its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onReorder(items: Item[]): void;
  onEdit(item: Item): void;
  onDelete(item: Item): void;
}

/** Rows move by dragging their handle, or with buttons for people who cannot drag. */
export function ReorderableList<Item extends ListItem>({
  items,
  positionNoun,
  scrollRef,
  onReorder,
  onEdit,
  onDelete,
}: ReorderableListProps<Item>): ReactNode {
  function moveItem(item: Item, targetIndex: number): void {
    const reorderedItems = items.filter(({ key }) => key !== item.key);
    reorderedItems.splice(targetIndex, 0, item);
    onReorder(reorderedItems);
  }

  function renderRow({ item, index }: { item: Item; index: number }): ReactNode {
    return (
      <View
        testID="reorderable-row"
        className="flex-row items-center rounded-xl border-2 border-outline bg-card"
      >
        <Sortable.Handle>
          <View testID="drag-handle" className="h-14 w-11 items-center justify-center">
            <Icon name="reorder-three" size={24} color="muted" />
          </View>
        </Sortable.Handle>
        <View className="flex-1 flex-row flex-wrap items-center justify-end">
          <Touchable
            aria-label={`Edit ${item.label}`}
            onPress={() => onEdit(item)}
            className={`grow justify-center pr-2 ${positionNoun ? '-mb-2 w-full pt-1' : 'basis-32 py-1.5'}`}
          >
            <Text>{item.label}</Text>
          </Touchable>
          {positionNoun !== undefined && (
            <Text variant="caption" color="muted" className="grow">
              {positionNoun} {index + 1}
            </Text>
          )}
          <View className="flex-row">
            <IconButton
              icon="arrow-up"
              label={`Move up ${item.label}`}
              color="muted"
              isDisabled={index === 0}
              onPress={() => moveItem(item, index - 1)}
            />
            <IconButton
              icon="arrow-down"
              label={`Move down ${item.label}`}
              color="muted"
              isDisabled={index === items.length - 1}
              onPress={() => moveItem(item, index + 1)}
            />
            <IconButton
              icon="trash-outline"
              label={`Delete ${item.label}`}
              color="dangerText"
              onPress={() => onDelete(item)}
            />
          </View>
        </View>
      </View>
    );
  }

  return (
    <Sortable.Grid
      columns={1}
      rowGap={8}
      customHandle
      dragActivationDelay={0}
      activeItemScale={1.02}
      overDrag="vertical"
      scrollableRef={scrollRef}
      data={items}
      renderItem={renderRow}
      onDragEnd={({ data }) => onReorder(data)}
    />
  );
}

import { useRuntime } from '@Contexts/RuntimeProvider';
import {
  type ReactNode,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatListProps, type PressableProps, StyleSheet } from 'react-native';
import DraggableFlatList, {
  type RenderItemParams,
  ScaleDecorator,
} from 'react-native-draggable-flatlist';

/** How long a dropped order outlives a save that leaves `items` in the same order. */
const RELOAD_TIMEOUT_MS = 1000;
const LONG_PRESS_DELAY_MS = 300;
/** Scrolling starts first while no row is lifted, and the drag starts first once one is. */
const ACTIVATION_DISTANCE = { idle: 10, dragging: 1 };

/** Spread on the row's `Touchable`. The object keeps its identity between renders. */
export type DragProps = Pick<
  PressableProps,
  'delayLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
> & { onLongPress: () => void };

export interface ReorderableItem<Item> {
  item: Item;
  isDragging: boolean;
  dragProps: DragProps;
}

interface ReorderableListProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'contentContainerStyle'
  | 'initialNumToRender'
> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Space rows with their own padding: the drag does not account for a `gap`. */
  renderItem: (row: ReorderableItem<Item>) => ReactNode;
  /** The lowest index that a row can take; 1 keeps a leading section header first. */
  minIndex?: number;
  /** True for rows that move together. The move actions step over the rest of a row's group. */
  isSameGroup?: (item: Item, other: Item) => boolean;
  /** Saves the move. Resolving to false restores the previous order. */
  onMove: (item: Item, reorderedItems: Item[]) => Promise<boolean>;
}

interface RowProps<Item> extends RenderItemParams<Item> {
  renderItem: ReorderableListProps<Item>['renderItem'];
  moveItem: (index: number, offset: number) => void;
}

interface DroppedOrder {
  /** The keys of `items`, joined, at the time of the drop. */
  sourceSignature: string;
  keys: string[];
  isSaved: boolean;
}

function ReorderableRow<Item>(props: RowProps<Item>) {
  const { item, isActive, drag, getIndex, renderItem, moveItem } = props;
  const { t } = useTranslation();
  const dragProps = useMemo<DragProps>(
    () => ({
      onLongPress: drag,
      delayLongPress: LONG_PRESS_DELAY_MS,
      accessibilityActions: [
        { name: 'moveUp', label: t('common.moveUp') },
        { name: 'moveDown', label: t('common.moveDown') },
      ],
      onAccessibilityAction({ nativeEvent: { actionName } }) {
        const index = getIndex();
        if (index === undefined) return;
        if (actionName === 'moveUp') moveItem(index, -1);
        if (actionName === 'moveDown') moveItem(index, 1);
      },
    }),
    [drag, getIndex, moveItem, t],
  );
  return (
    <ScaleDecorator activeScale={1.03}>
      {renderItem({ item, isDragging: isActive, dragProps })}
    </ScaleDecorator>
  );
}

/** A list that reorders by long-press drag, or by the move-up and move-down actions. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>) {
  const { items, getKey, renderItem, minIndex = 0, isSameGroup, onMove, ...listProps } = props;
  const { haptics } = useRuntime().services;
  const [isDragging, setIsDragging] = useState(false);
  const [droppedOrder, setDroppedOrder] = useState<DroppedOrder | null>(null);

  // Without the dropped order, the row would jump back until the saved order has been reloaded.
  const sourceSignature = items.map(getKey).join();
  if (droppedOrder && droppedOrder.sourceSignature !== sourceSignature) setDroppedOrder(null);
  const visibleItems = droppedOrder
    ? droppedOrder.keys.flatMap((key) => items.filter((item) => getKey(item) === key))
    : items;

  useEffect(() => {
    if (!droppedOrder?.isSaved) return;
    const timer = setTimeout(() => setDroppedOrder(null), RELOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [droppedOrder]);

  async function saveMove(fromIndex: number, toIndex: number) {
    const item = visibleItems[fromIndex];
    if (item === undefined || toIndex === fromIndex) return;
    const insertAt = (index: number) => {
      const reorderedItems = visibleItems.filter((other) => other !== item);
      reorderedItems.splice(Math.max(0, index), 0, item);
      return reorderedItems;
    };
    // The library resets its row offsets only when the order changes, so show the unclamped drop.
    setDroppedOrder({ sourceSignature, keys: insertAt(toIndex).map(getKey), isSaved: false });
    const isSaved = await onMove(item, insertAt(Math.max(minIndex, toIndex)));
    setDroppedOrder((order) => (order && isSaved ? { ...order, isSaved } : null));
  }

  function moveByOffset(index: number, offset: number) {
    const item = visibleItems[index];
    const isInGroup = (other: Item | undefined) =>
      item !== undefined && other !== undefined && isSameGroup?.(item, other) === true;
    let toIndex = index + offset;
    while (isInGroup(visibleItems[toIndex])) toIndex += offset;
    if (toIndex >= minIndex && toIndex < items.length) void saveMove(index, toIndex);
  }

  // Rows receive a callback with a stable identity, so that they do not render with the list.
  const moveByOffsetRef = useRef(moveByOffset);
  useLayoutEffect(() => {
    moveByOffsetRef.current = moveByOffset;
  });
  const moveItem = useCallback(
    (index: number, offset: number) => moveByOffsetRef.current(index, offset),
    [],
  );
  const renderRow = useCallback(
    (row: RenderItemParams<Item>) => (
      <ReorderableRow {...row} renderItem={renderItem} moveItem={moveItem} />
    ),
    [renderItem, moveItem],
  );

  return (
    <DraggableFlatList
      data={visibleItems}
      keyExtractor={getKey}
      renderItem={renderRow}
      activationDistance={isDragging ? ACTIVATION_DISTANCE.dragging : ACTIVATION_DISTANCE.idle}
      containerStyle={styles.list}
      style={styles.list}
      onDragBegin={() => {
        setIsDragging(true);
        haptics.play('dragStart');
      }}
      onRelease={() => setIsDragging(false)}
      onDragEnd={({ from, to }) => void saveMove(from, to)}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});

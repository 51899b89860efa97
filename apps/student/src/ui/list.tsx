import { SPACE } from '@icc/theme';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useTransition, type Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  /** Pulling down shows a spinner until this resolves. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** A screen's scrolling list. It spans the window, so its rows each sit in a `Column`. */
export function List<Item>({ onRefresh, ...props }: ListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  const [isRefreshing, startRefreshing] = useTransition();
  const refresh = () =>
    startRefreshing(async () => {
      await onRefresh?.();
    });

  return (
    <FlashList
      contentContainerStyle={{ paddingBottom: bottom + SPACE.lg }}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      refreshing={isRefreshing}
      onRefresh={onRefresh && refresh}
    />
  );
}

import { SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Column } from './column';
import { List, type ListProps } from './list';
import { Screen } from './screen';
import { PendingState } from './states';
import { Text } from './text';

interface TabListProps<Item> extends ListProps<Item> {
  read: { data: unknown; error: unknown; refetch: () => Promise<unknown> };
  title: ReactNode;
  /** A quiet line under the title, once there are rows. */
  note?: string;
  /** Between the title and the rows. */
  opening?: ReactNode;
  /** A second pane beside the rows, for a window with room for two. */
  aside?: ReactNode;
  /** In place of the rows, when the read has none. */
  empty: ReactNode;
}

/** A tab's page: its title, and then its rows or why there are none. */
export function TabList<Item>(props: TabListProps<Item>) {
  const { read, title, note, opening, aside, empty, ...list } = props;
  if (!list.data?.length) {
    return (
      <Screen>
        {title}
        {read.data ? empty : <PendingState read={read} />}
      </Screen>
    );
  }

  const header = (
    <>
      <Column style={styles.title}>
        {title}
        {note !== undefined && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </Column>
      {opening}
    </>
  );

  return (
    <Screen scroll={false}>
      <View style={[styles.fill, aside !== undefined && styles.panes]}>
        <View style={styles.fill}>
          <List {...list} onRefresh={read.refetch} ListHeaderComponent={header} />
        </View>
        {aside && (
          <ScrollView style={styles.fill} contentContainerStyle={styles.aside}>
            {aside}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: 1040 },
  aside: { paddingVertical: SPACE.lg },
  title: { gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: 12 },
});

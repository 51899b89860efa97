import type { Block, Localised, PublishedExercise } from '@icc/domain';
import { SPACE } from '@icc/theme';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Header, List, ProgressBar, Screen, Text, useLocalise } from '../../../ui';
import { BlockPartView } from './block-part';
import { lessonRows, recyclingTypeOf, type Row } from './rows';

const ON_SCREEN = { viewAreaCoveragePercentThreshold: 10, minimumViewTime: 0 };

interface LessonViewProps {
  lesson: { title: Localised; blocks: Block[]; exercises: PublishedExercise[] };
  percentRead: number;
  renderExercise: (exercise: PublishedExercise, number: number) => ReactNode;
  /** After the practice: the test, and the way on. */
  ending: ReactNode;
  onBack?: () => void;
  onView?: (blockIds: string[]) => void;
  /** At the end of the header. */
  tag?: ReactNode;
  /** Floats over the foot of the page, which leaves room for it. */
  floating?: ReactNode;
  /** The block to scroll to. */
  focusId?: string | null;
}

/** A lesson as its student reads it. It fetches nothing, so the console's preview shows it too. */
export function LessonView(props: LessonViewProps) {
  const { lesson, focusId, onView } = props;
  const { t } = useTranslation('lesson');
  const localise = useLocalise();
  const list = useRef<FlashListRef<Row>>(null);
  const [isDrawn, setDrawn] = useState(false);
  const rows = useMemo(
    () => lessonRows(lesson.blocks, lesson.exercises),
    [lesson.blocks, lesson.exercises],
  );

  const index = rows.findIndex((row) => row.type === 'block' && row.blockId === focusId);
  useEffect(() => {
    if (!isDrawn || index === -1) return;
    if (index === 0) list.current?.scrollToTop();
    else void list.current?.scrollToIndex({ index });
  }, [isDrawn, index]);

  function renderRow(row: Row) {
    if (row.type === 'block') return <BlockPartView part={row.part} />;
    if (row.type === 'exercise') return props.renderExercise(row.exercise, row.number);
    return (
      <Text role="heading" variant="title" style={styles.practice}>
        {t('practice')}
      </Text>
    );
  }

  const header = (
    <Header onBack={props.onBack} end={props.tag}>
      <ProgressBar percent={props.percentRead} label={t('read')} />
    </Header>
  );

  return (
    <Screen ground="surface" scroll={false} header={header}>
      <List
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={recyclingTypeOf}
        renderItem={({ item }) => <Column>{renderRow(item)}</Column>}
        onLoad={() => setDrawn(true)}
        viewabilityConfig={ON_SCREEN}
        onViewableItemsChanged={({ viewableItems }) =>
          onView?.(viewableItems.flatMap(({ item }) => (item.type === 'block' ? item.blockId : [])))
        }
        ListHeaderComponent={
          <Column style={styles.title}>
            <Text role="heading" variant="display" direction="auto">
              {localise(lesson.title)}
            </Text>
          </Column>
        }
        ListFooterComponent={<Column style={styles.ending}>{props.ending}</Column>}
      />
      {props.floating}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACE.sm, marginBottom: -SPACE.md },
  practice: { paddingTop: SPACE.xl + SPACE.sm, paddingBottom: 12 },
  ending: { gap: SPACE.lg, paddingTop: SPACE.xl, paddingBottom: SPACE.xxl + SPACE.md },
});

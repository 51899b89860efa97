import type { InstituteLook } from '@icc/api';
import { SPACE } from '@icc/theme';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { countCompleted, type ShownLesson } from '../../offline';
import { Button, Column, Cover, EmptyState, Header, List, Screen, Text } from '../../ui';
import { ArchivedNotice } from '../classes/archived';
import { InstituteName } from '../institute/institute-name';
import { Completion } from '../progress/completion';
import { LessonRow } from './lesson-row';

interface CourseViewProps {
  institute: InstituteLook;
  title: string;
  className: string;
  description?: string;
  isArchived?: boolean;
  lessons: ShownLesson[];
  onOpen?: (lessonId: string) => void;
  onBack?: () => void;
  onRefresh?: () => Promise<unknown>;
  /** At the end of the header. */
  tag?: ReactNode;
  /** Above the lessons. */
  notice?: ReactNode;
  /** In place of the lessons, while they are unknown. */
  placeholder?: ReactElement;
}

/** A course as its student sees it. It fetches nothing, so the console's preview shows it too. */
export function CourseView(props: CourseViewProps) {
  const { institute, title, className, description, lessons, onOpen, placeholder } = props;
  const { t } = useTranslation('classes', { keyPrefix: 'course' });
  const completed = countCompleted(lessons);
  const next = lessons.find(({ status }) => status !== 'completed');

  const header = (
    <Header onCover onBack={props.onBack} end={props.tag}>
      <InstituteName institute={institute} />
    </Header>
  );

  const opening = (
    <>
      <Cover>
        <Column style={styles.titles}>
          <Text role="heading" variant="display" tone="onCover">
            {title}
          </Text>
          <Text tone="onCover">{className}</Text>
        </Column>
      </Cover>
      <Column style={styles.about}>
        {Boolean(description) && (
          <Text direction="auto" tone="muted">
            {description}
          </Text>
        )}
        {props.isArchived && <ArchivedNotice />}
        {lessons.length > 0 && <Completion completed={completed} total={lessons.length} />}
      </Column>
      {props.notice}
    </>
  );

  const footer = next && !props.isArchived && (
    <Button
      label={t(next.status === 'notStarted' ? 'start' : 'continue', {
        number: lessons.indexOf(next) + 1,
      })}
      endIcon={ArrowRight}
      onPress={() => onOpen?.(next.id)}
    />
  );

  return (
    <Screen ground="surface" scroll={false} header={header} footer={footer}>
      <List
        data={lessons}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <LessonRow
            lesson={item}
            number={index + 1}
            isLast={index === lessons.length - 1}
            onPress={() => onOpen?.(item.id)}
          />
        )}
        onRefresh={props.onRefresh}
        ListHeaderComponent={opening}
        ListEmptyComponent={
          <Column>
            {placeholder ?? (
              <EmptyState icon={BookOpen} title={t('empty.title')} message={t('empty.message')} />
            )}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: SPACE.xs, paddingTop: SPACE.lg, paddingBottom: SPACE.lg },
  about: { gap: SPACE.md, paddingTop: 20, paddingBottom: 12 },
});

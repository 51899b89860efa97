import type { Localised } from '@icc/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { useCachedQuery, useStudent, type PendingWrite } from '../../offline';
import { Badge, Badges, Column, Khatam, Row, Text, useLocalise, type Glyph } from '../../ui';
import { DeliveryAction, hasFailed } from '../work/delivery';
import type { Pile } from './piles';

const ICONS: Record<PendingWrite['type'], Glyph> = {
  submitAttempt: Pencil,
  submitTest: ClipboardCheck,
  submitHomework: NotebookPen,
  viewBlocks: BookOpen,
  submitPortion: Mic,
  uploadTake: Mic,
  askQuestion: MessageCircle,
  redoAttempt: Pencil,
  seeFeedback: BookOpen,
};

/** Undefined once the device no longer holds the class. */
function useTitleOf({ payload }: PendingWrite): Localised | undefined {
  const { reads } = useStudent();
  const classes = useCachedQuery(reads.progress(), { passive: true }).data?.classes ?? [];
  const homework = useCachedQuery(reads.homeworkList(), { passive: true }).data?.homework ?? [];
  const ownerId = 'homeworkId' in payload ? payload.homeworkId : payload.lessonId;
  const owners = [...homework, ...classes.flatMap(({ lessons }) => lessons)];
  const course = classes.find(({ id }) => id === payload.classId)?.course;
  return (owners.find(({ id }) => id === ownerId) ?? course)?.title;
}

function Status({ writes }: Pick<Pile, 'writes'>) {
  const { t } = useTranslation(['offline', 'common']);
  if (writes.some(hasFailed)) return <DeliveryAction unsent={writes} />;
  return writes.some(({ status }) => status === 'sending') ? (
    <Badge tone="primary" icon={CloudUpload} label={t('unsent.sending')} />
  ) : (
    <Badge icon={CloudUpload} label={t('common:waitingToSend')} />
  );
}

export function PileRow({ pile: { first, writes } }: { pile: Pile }) {
  const { t } = useTranslation('offline');
  const localise = useLocalise();
  const title = useTitleOf(first);

  return (
    <Column>
      <Row ornament={<Khatam size={44} icon={ICONS[first.type]} />}>
        <Text variant="label">{t(`kinds.${first.type}`, { number: writes.length })}</Text>
        {title && (
          <Text variant="caption" tone="muted">
            {localise(title)}
          </Text>
        )}
        <Badges>
          <Status writes={writes} />
        </Badges>
      </Row>
    </Column>
  );
}

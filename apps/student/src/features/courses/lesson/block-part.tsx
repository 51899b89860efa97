import {
  bindSigns,
  blockProblems,
  localiseRichText,
  type Block,
  type Localised,
} from '@icc/domain';
import { SPACE } from '@icc/theme';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UpdateNotice, withArabicEnlarged } from '../../../players';
import { Badge, Text, useLocalise, useReader } from '../../../ui';
import { AudioPlayer, Picture, VideoPlayer } from '../../../ui/media';
import { AyaText, PassageFoot, PassageHead } from '../../../ui/quran/passage-view';
import { GridLine } from './grid-line';
import { RichTextView } from './rich-text-view';
import type { BlockPart } from './rows';

/** A phrase stands in the middle, over its caption. Anything longer is read as a paragraph. */
const LONGEST_PHRASE = 120;

const alignmentOf = (text: string) => (text.length > LONGEST_PHRASE ? 'start' : 'center');

function Opening({ block }: { block: Block }) {
  const { t } = useTranslation('lesson');
  const reader = useReader();
  const localise = useLocalise();

  // Only a teacher's draft can be empty.
  if (blockProblems(block).some((code) => code !== 'emptyCell')) {
    return <Badge icon={PencilLine} label={t('emptyBlock')} />;
  }

  switch (block.kind) {
    case 'text':
      return <RichTextView text={localiseRichText(block.text, reader)} />;
    case 'arabicText':
      return (
        <Text variant="arabic" size={26} align={alignmentOf(block.text)}>
          {bindSigns(block.text)}
        </Text>
      );
    case 'quran':
      return (
        block.passage && (
          <PassageHead passage={block.passage}>
            {block.audio && <AudioPlayer practice audio={block.audio} label={t('recitation')} />}
          </PassageHead>
        )
      );
    case 'soundGrid':
      return (
        block.cells.some(({ audio }) => audio) && (
          <Text variant="caption" tone="muted" align="center" style={styles.hint}>
            {t('tapToHear')}
          </Text>
        )
      );
    case 'image':
      return block.image && <Picture image={block.image} label={localise(block.caption)} />;
    case 'audio':
      return (
        block.audio && <AudioPlayer practice audio={block.audio} label={localise(block.caption)} />
      );
    case 'video':
      return block.video && <VideoPlayer video={block.video} label={localise(block.caption)} />;
  }
}

function Caption({ caption }: { caption: Localised }) {
  const text = useLocalise()(caption);
  if (!text) return null;
  return (
    <Text tone="muted" direction="auto" align={alignmentOf(text)} style={styles.caption}>
      {withArabicEnlarged(text)}
    </Text>
  );
}

export function BlockPartView({ part }: { part: BlockPart }) {
  switch (part.type) {
    case 'ayat':
      // Keyed by place, so that a recycled row keeps its views.
      return part.ayat.map((aya, place) => <AyaText key={place} aya={aya} />);
    case 'passageFoot':
      return <PassageFoot />;
    case 'gridLine':
      return <GridLine {...part} />;
    case 'caption':
      return <Caption caption={part.caption} />;
    case 'opening':
    case 'unknown':
      return (
        <View style={styles.opening}>
          {part.type === 'opening' ? <Opening block={part.block} /> : <UpdateNotice />}
        </View>
      );
  }
}

const styles = StyleSheet.create({
  opening: { paddingTop: SPACE.xl },
  hint: { paddingBottom: SPACE.sm },
  caption: { paddingTop: SPACE.sm },
});

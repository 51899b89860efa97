import { localise, localiseRichText, passageText, toPlainText, type Block } from '@icc/domain';
import { useCitation, useWriting } from '../../../../editors';
import { MediaImage } from '../../../../ui/media';
import { clockText } from '../../../../ui/media/clock';
import { Excerpt } from '../cards/excerpt';

export function BlockSummary({ block }: { block: Block }) {
  const writing = useWriting();
  const cite = useCitation();
  if (block.kind === 'text') {
    const paragraphs = toPlainText(localiseRichText(block.text, writing));
    return <Excerpt text={paragraphs.trim().replace(/\n+/g, ' · ')} />;
  }

  return (
    <>
      {block.kind === 'arabicText' && <Excerpt text={block.text} font="arabic" />}
      {block.kind === 'soundGrid' && (
        <Excerpt text={block.cells.map(({ text }) => text).join(' · ')} font="arabic" />
      )}
      {block.kind === 'quran' && block.passage && (
        <>
          <Excerpt text={cite(block.passage)} />
          <Excerpt text={passageText(block.passage)} font="quran" />
        </>
      )}
      {block.kind === 'image' && block.image && (
        <MediaImage image={block.image} alt="" h={56} w={84} my={4} radius="sm" />
      )}
      {block.kind === 'audio' && block.audio && (
        <Excerpt text={clockText(block.audio.durationMs)} />
      )}
      {block.kind === 'video' && block.video && (
        <Excerpt text={clockText(block.video.durationMs)} />
      )}
      <Excerpt text={localise(block.caption, writing)} />
    </>
  );
}

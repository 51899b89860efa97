import type { Item } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useLocalise } from '../../ui';
import { ContentText } from './content-text';
import { CuePicture } from './cue-picture';
import type { Face } from './tile';

const PICTURE_HEIGHT = 96;

export const wordFace = (id: string, text: string): Face => ({
  id,
  name: text,
  view: <ContentText text={text} align="center" />,
});

export const letterFace = ({ id, text }: { id: string; text: string }, size: number): Face => ({
  id,
  name: text,
  view: (
    <Text variant="letter" size={size} align="center">
      {text}
    </Text>
  ),
});

/** An item without words is named by its place, which says nothing of the key. */
export function useItemFaces(items: readonly Item[]): Face[] {
  const { t } = useTranslation('players');
  const localise = useLocalise();

  return items.map(({ id, image, audio, ...item }, index) => {
    const text = localise(item.text);
    const unworded = audio ? 'item.sound' : 'item.blank';
    const name = text || t(image ? 'item.picture' : unworded, { number: index + 1 });
    const view = (
      <>
        {image && (
          <View style={styles.picture}>
            <CuePicture image={image} height={PICTURE_HEIGHT} />
          </View>
        )}
        {(text !== '' || !image) && (
          <ContentText text={name} tone={text ? 'text' : 'muted'} align="center" />
        )}
      </>
    );
    return { id, name, view, audio };
  });
}

const styles = StyleSheet.create({
  picture: { marginVertical: SPACE.sm },
});

import type { Direction } from '@icc/domain';
import { createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';

const DirectionContext = createContext<Direction>('ltr');

/** The direction of the layout here: the interface's, unless content has set its own. */
export const useDirection = (): Direction => use(DirectionContext);

/** A view that lays out everything inside it in one direction, with no reload. */
export function Directed({ direction, style, ...props }: ViewProps & { direction: Direction }) {
  return (
    <DirectionContext value={direction}>
      <View {...props} dir={direction} style={[style, { direction }]} />
    </DirectionContext>
  );
}

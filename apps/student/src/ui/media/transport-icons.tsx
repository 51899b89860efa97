import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { forwardRef } from 'react';
import type { Glyph } from '../icon';

// Children know these three as solid shapes. An outlined square reads as a tick box.
const solid = (Shape: Glyph): Glyph =>
  forwardRef(function Solid(props, _ref) {
    return <Shape {...props} fill={props.color} />;
  });

export const PlayIcon = solid(Play);
export const PauseIcon = solid(Pause);
export const StopIcon = solid(Square);

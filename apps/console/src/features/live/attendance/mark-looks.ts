import { Check, Clock, Minus, X } from 'lucide-react';

export const MARK_LOOKS = {
  present: { Icon: Check, colour: 'right' },
  late: { Icon: Clock, colour: 'awaiting' },
  absent: { Icon: X, colour: 'wrong' },
  excused: { Icon: Minus, colour: 'gray' },
};

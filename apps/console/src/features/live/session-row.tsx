import type { LiveSession } from '@icc/api';
import { Radio } from 'lucide-react';
import { useFormats } from '../../platform';
import { Khatam, Row, type RowProps } from '../../ui';

interface SessionRowProps extends Omit<RowProps, 'title'> {
  session: LiveSession & { className: string };
}

export function SessionRow({ session, facts = [], ...row }: SessionRowProps) {
  const formats = useFormats();
  const { title, className, startsAt, status } = session;
  return (
    <Row
      title={title || className}
      facts={[...(title ? [className] : []), formats.weekdayTime(startsAt), ...facts]}
      leading={
        <Khatam variant={status === 'open' ? 'filled' : 'tinted'}>
          {status === 'open' ? <Radio size={18} /> : formats.dayOfMonth(startsAt)}
        </Khatam>
      }
      {...row}
    />
  );
}

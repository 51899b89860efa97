import type { Inputs, Outputs } from '@icc/api';
import { HIFZ_DIRECTIONS, type HifzPlan } from '@icc/domain';
import { Fieldset, Group, SegmentedControl, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RangeSelect } from '../../../editors/quran/range-select';
import { useClient, useQueries } from '../../../platform';
import { Form, Loaded, useServerForm } from '../../../ui';
import { KnownInput } from './known-input';
import { NewLinesInput, RevisionInput, WeekdaysInput } from './pace-inputs';
import { WatchedWords } from './watched-words';

const OPENINGS = { fromNas: { sura: 114, aya: 1 }, fromBaqara: { sura: 2, aya: 1 } };

const BEGINNER: HifzPlan = {
  direction: 'fromNas',
  start: OPENINGS.fromNas,
  newLines: 5,
  revisionPages: 3,
  weekdays: [0, 1, 2, 3, 4, 5, 6],
};

interface PlanFormProps {
  member: Inputs['hifz']['hifzRecord'];
  plan: HifzPlan | null;
  onDone: () => void;
}

function Fields({
  member,
  plan,
  record,
  onDone,
}: PlanFormProps & { record: Outputs['hifz']['hifzRecord'] }) {
  const { t } = useTranslation(['hifz', 'common']);
  const { api } = useClient();
  const [before] = useState(record.known);
  const form = useServerForm({
    initialValues: { ...(plan ?? BEGINNER), after: before },
    schemas: {},
    submit: ({ after, ...chosen }) =>
      api.hifz.saveHifzPlan({ ...member, plan: chosen, known: { before, after } }).then(onDone),
  });
  const { direction, start, after, newLines, revisionPages, weekdays } = form.values;

  return (
    <Form form={form} action={t('common:saveChanges')} onCancel={onDone}>
      <Fieldset legend={t('plan.start')}>
        <Stack gap="xs">
          <SegmentedControl
            aria-label={t('plan.direction')}
            data={HIFZ_DIRECTIONS.map((value) => ({ value, label: t(`plan.${value}`) }))}
            value={direction}
            onChange={(chosen) => form.setValues({ direction: chosen, start: OPENINGS[chosen] })}
          />
          <RangeSelect
            isOneAya
            range={{ sura: start.sura, from: start.aya, to: start.aya }}
            onChange={({ sura, from }) => form.setField('start', { sura, aya: from })}
          />
        </Stack>
      </Fieldset>
      <KnownInput
        map={record.map}
        route={form.values}
        value={after}
        onChange={(ranges) => form.setField('after', ranges)}
      />
      <Fieldset legend={t('plan.pace')}>
        <Stack gap="sm">
          <Group gap="sm" align="end">
            <NewLinesInput
              value={newLines}
              onChange={(lines) => form.setField('newLines', lines)}
            />
            <RevisionInput
              value={revisionPages}
              onChange={(pages) => form.setField('revisionPages', pages)}
            />
          </Group>
          <WeekdaysInput value={weekdays} onChange={(days) => form.setField('weekdays', days)} />
        </Stack>
      </Fieldset>
      {record.words.length > 0 && <WatchedWords words={record.words} />}
    </Form>
  );
}

export function PlanForm(props: PlanFormProps) {
  const options = useQueries().hifz.hifzRecord.queryOptions({ input: props.member, gcTime: 0 });
  return (
    <Loaded query={useQuery(options)}>{(record) => <Fields {...props} record={record} />}</Loaded>
  );
}

import type { HifzStudent } from '@icc/api';
import { LINES_PER_PAGE, PORTION_KINDS, type HifzPlan, type PortionKind } from '@icc/domain';
import { Box, Button, Group, Text, UnstyledButton } from '@mantine/core';
import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../../platform';
import { Facts, initialOf, Khatam, Notice, useWrite } from '../../../ui';
import { useDialog } from '../../../ui/form/use-dialog';
import { PortionBadge } from '../portion-badge';
import { useWording } from '../use-wording';
import styles from './week.module.css';

const PlanForm = lazy(async () => ({ default: (await import('../plan/plan-form')).PlanForm }));
const AdjustForm = lazy(async () => ({ default: (await import('./adjust-form')).AdjustForm }));

interface StudentRowProps {
  classId: string;
  student: HifzStudent;
  date: string;
}

export function StudentRow({ classId, student, date }: StudentRowProps) {
  const { t } = useTranslation('hifz');
  const { api } = useClient();
  const { amount, cited } = useWording();
  const dialog = useDialog('lg');
  const { id: studentId, displayName: name, plan, pagesNeeded } = student;
  const member = { classId, studentId };
  const raise = useWrite((current: HifzPlan) =>
    api.hifz.saveHifzPlan({
      ...member,
      plan: { ...current, revisionPages: pagesNeeded },
      known: { before: [], after: [] },
    }),
  );

  const planTitle = t('plan.title', { name });
  const openPlan = () =>
    dialog.open(planTitle, <PlanForm member={member} plan={plan} onDone={dialog.close} />);

  function cellOf(kind: PortionKind) {
    const portion = student.portions.find((each) => each.date === date && each.kind === kind);
    const form = (
      <AdjustForm
        portion={{ ...member, date, kind }}
        ranges={portion?.ranges ?? []}
        onDone={dialog.close}
      />
    );
    return (
      <UnstyledButton
        key={kind}
        className={styles.cell}
        disabled={Boolean(portion?.rating ?? portion?.isSent)}
        onClick={() => dialog.open(t('adjust.title', { name, portion: t(`kind.${kind}`) }), form)}
      >
        <Text span size="xs" c="dimmed">
          {t(`kind.${kind}`)}
          {portion && ` · ${amount(portion.lines)}`}
        </Text>
        <Text span size="sm" fw={500} c={portion ? undefined : 'dimmed'}>
          {portion ? <Facts facts={cited(portion.ranges).split(' · ')} /> : t('none')}
        </Text>
        {portion && <PortionBadge portion={portion} />}
      </UnstyledButton>
    );
  }

  return (
    <li className={styles.student} aria-label={name}>
      <UnstyledButton className={styles.cell} aria-label={planTitle} onClick={openPlan}>
        <Group component="span" gap="sm" wrap="nowrap">
          <Khatam variant={plan ? 'tinted' : 'outlined'}>{initialOf(name)}</Khatam>
          <Box component="span" miw={0}>
            <Text span display="block" fw={700}>
              <bdi>{name}</bdi>
            </Text>
            <Text span display="block" size="sm" c="var(--icc-primary-text)">
              {t(plan ? 'plan.open' : 'plan.set')}
            </Text>
          </Box>
        </Group>
      </UnstyledButton>
      {plan && PORTION_KINDS.map(cellOf)}
      {plan && pagesNeeded > plan.revisionPages && (
        <div className={styles.across}>
          <Notice
            tone="awaiting"
            message={t('needs', { name, amount: amount(pagesNeeded * LINES_PER_PAGE) })}
          >
            <Button variant="default" loading={raise.isPending} onClick={() => raise.mutate(plan)}>
              {t('useNeeded')}
            </Button>
          </Notice>
        </div>
      )}
      {dialog.element}
    </li>
  );
}

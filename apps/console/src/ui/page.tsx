import { Anchor, Text, Title } from '@mantine/core';
import { ChevronLeft } from 'lucide-react';
import { memo, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useInstitute } from '../platform';
import styles from './page.module.css';

export interface Back {
  to: string;
  label: string;
}

export const BackLink = memo(function BackLink({ to, label }: Back) {
  return (
    <Anchor component={Link} to={to} className={styles.back} size="sm">
      <ChevronLeft size={16} />
      <bdi>{label}</bdi>
    </Anchor>
  );
});

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  back?: Back;
  actions?: ReactNode;
  /** Takes the whole window, for tables and editors. */
  wide?: boolean;
  children: ReactNode;
}

export function Page({ title, subtitle, back, actions, wide, children }: PageProps) {
  const institute = useInstitute();
  return (
    <div className={styles.page} data-wide={wide || undefined}>
      <title>{`${title} · ${institute.name}`}</title>
      <header className={styles.header}>
        <div className={styles.heading}>
          {back && <BackLink {...back} />}
          <Title order={1}>
            <bdi>{title}</bdi>
          </Title>
          {subtitle && (
            <Text component="div" c="dimmed" mt={4}>
              {subtitle}
            </Text>
          )}
        </div>
        {actions && <div className={styles.actions}>{actions}</div>}
      </header>
      {children}
    </div>
  );
}

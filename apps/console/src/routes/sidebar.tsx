import {
  BookOpen,
  Headphones,
  House,
  IdCard,
  MessageCircle,
  NotebookPen,
  Palette,
  Sparkles,
  Users,
  Video,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { AccountMenu } from '../features/accounts/account-menu';
import { InstituteLogo } from '../features/institute/institute-logo';
import { useWaitingCount } from '../features/review/waiting';
import { useInstitute, useWorkplace } from '../platform';
import { Cover } from '../ui';
import styles from './sidebar.module.css';

const SECTIONS = [
  { name: 'overview', Icon: House, to: '/', holds: /^\/$/ },
  { name: 'review', Icon: Headphones, to: '/review', holds: /^\/review/ },
  { name: 'homework', Icon: NotebookPen, to: '/homework', holds: /^\/homework/ },
  { name: 'messages', Icon: MessageCircle, to: '/messages', holds: /^\/messages/ },
  { name: 'live', Icon: Video, to: '/live', holds: /^\/live/ },
  { name: 'courses', Icon: BookOpen, to: '/courses', holds: /^\/(courses|lessons)/ },
  { name: 'classes', Icon: Users, to: '/classes', holds: /^\/classes/ },
  { name: 'theme', Icon: Palette, to: '/theme', holds: /^\/theme/ },
  { name: 'staff', Icon: IdCard, to: '/staff', holds: /^\/staff/ },
] as const;

function Count({ section }: { section: string }) {
  const waiting: Record<string, number | undefined> = {
    review: useWaitingCount(),
    messages: useWorkplace().unreadThreads,
  };
  return Boolean(waiting[section]) && <span className={styles.count}>{waiting[section]}</span>;
}

interface SidebarProps {
  onNavigate?: () => void;
  onAssistant: () => void;
}

/** The book's cover, with the open section as a tab cut from the page. */
export function Sidebar({ onNavigate, onAssistant }: SidebarProps) {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  const institute = useInstitute();

  return (
    <Cover lattice="bottom" className={styles.sidebar}>
      <div className={styles.institute}>
        <InstituteLogo />
        <div>
          <bdi>{institute.name}</bdi>
        </div>
      </div>
      <button
        type="button"
        aria-haspopup="dialog"
        className={styles.assistant}
        onClick={() => {
          onNavigate?.();
          onAssistant();
        }}
      >
        <Sparkles size={20} strokeWidth={1.75} />
        {t('nav.assistant')}
      </button>
      <nav aria-label={t('nav.label')} className={styles.sections}>
        {SECTIONS.map(({ name, Icon, to, holds }) => (
          <Link
            key={name}
            to={to}
            aria-current={holds.test(pathname) ? 'page' : undefined}
            className={styles.section}
            onClick={onNavigate}
          >
            <Icon size={20} strokeWidth={1.75} />
            {t(`nav.${name}`)}
            <Count section={name} />
          </Link>
        ))}
      </nav>
      <AccountMenu onNavigate={onNavigate} />
    </Cover>
  );
}

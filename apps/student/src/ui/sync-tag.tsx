import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from './badge';

/** A refresh quicker than this would only make the tag flicker. */
const SLOW_MS = 400;

function Syncing() {
  const { t } = useTranslation();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && <Badge role="status" icon={RefreshCw} label={t('syncing')} />;
}

/** Says when a screen shows the device's copy rather than the server's latest word. */
export function SyncTag({ read }: { read: { isSyncing: boolean; isOffline: boolean } }) {
  const { t } = useTranslation();
  if (read.isSyncing) return <Syncing />;
  return read.isOffline && <Badge role="status" icon={CloudOff} label={t('offline')} />;
}

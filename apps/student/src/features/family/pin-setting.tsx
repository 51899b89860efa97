import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, showToast } from '../../ui';
import { useFailureMessage } from '../../ui/form';
import { useAccountKeeper, useUser } from '../accounts/account-provider';
import { hashPin } from './pin';
import { PinPad } from './pin-pad';

function PinForm({ onSaved }: { onSaved: () => void }) {
  const { t } = useTranslation('family', { keyPrefix: 'pin' });
  const { client, accept } = useAccountKeeper();
  const user = useUser();
  const describe = useFailureMessage();
  const [chosen, setChosen] = useState<string>();
  const [hasDiffered, setDiffered] = useState(false);

  const saving = useMutation({
    async mutationFn(pin: string | null) {
      const pinHash = pin && (await hashPin(user.id, pin));
      await client.api.family.setPin({ userId: user.id, pinHash }).then(accept);
      showToast(t(pin ? 'saved' : 'removed'));
      onSaved();
    },
  });

  function enter(pin: string) {
    setChosen(chosen ? undefined : pin);
    setDiffered(chosen !== undefined && chosen !== pin);
    if (chosen === pin) saving.mutate(pin);
  }

  return (
    <>
      <PinPad
        prompt={t((chosen ?? saving.isPending) ? 'repeat' : 'choose')}
        problem={hasDiffered ? t('differed') : undefined}
        onEnter={enter}
      />
      {saving.isError && <Notice tone="wrong" message={describe(saving.error)} />}
      {user.pinHash && (
        <Button
          variant="plain"
          tone="wrong"
          label={t('remove')}
          isBusy={saving.isPending}
          onPress={() => saving.mutate(null)}
        />
      )}
    </>
  );
}

export function PinSetting() {
  const { t } = useTranslation('family', { keyPrefix: 'pin' });
  const title = t(useUser().pinHash ? 'change' : 'set');
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <Button variant="plain" icon={Lock} label={title} onPress={() => setOpen(true)} />
      <Sheet isOpen={isOpen} title={title} onClose={close}>
        <PinForm onSaved={close} />
      </Sheet>
    </>
  );
}

import { useSelector } from 'react-redux';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { deleteAccount, signOut } from '../../store/account/signOut.js';
import { selectRefusedCount, selectUnsentCount } from '../../store/sync/index.js';
import { LogOut, Trash } from '../ui/icons.js';
import { Button, Stack, useConfirm } from '../ui/index.js';

export function LeaveAccount() {
  const t = useTranslate();
  const confirm = useConfirm();
  const run = useRun();
  const count = useSelector(selectUnsentCount) + useSelector(selectRefusedCount);

  const confirmSignOut = () =>
    confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.unsent', { count }),
      confirmLabel: t('account.signOut.confirm'),
    });

  const confirmDeletion = () =>
    confirm({
      title: t('account.delete.title'),
      message: t('account.delete.message'),
      confirmLabel: t('account.delete.confirm'),
      danger: true,
    });

  async function leave() {
    if (count === 0 || (await confirmSignOut())) await run(signOut());
  }

  async function leaveForGood() {
    if (await confirmDeletion()) await run(deleteAccount());
  }

  return (
    <Stack gap={8}>
      <Button
        variant="secondary"
        icon={LogOut}
        label={t('account.signOut.action')}
        onPress={leave}
      />
      <Button
        variant="danger"
        icon={Trash}
        label={t('account.delete.action')}
        onPress={leaveForGood}
      />
    </Stack>
  );
}

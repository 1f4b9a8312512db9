import { localDateOf } from '@tercet/core';
import { useSelector } from 'react-redux';
import { LeaveAccount } from '../../components/account/LeaveAccount.js';
import { Card, Screen, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectUser } from '../../store/account/selectors.js';
import { useColors } from '../../theme/index.js';
import { BackupCard } from './BackupCard.js';
import { DataGroup } from './DataGroup.js';
import { NameForm } from './NameForm.js';
import { PhotoPicker } from './PhotoPicker.js';

export function AccountScreen() {
  const t = useTranslate();
  const format = useFormat();
  const { provider, createdAt } = useSelector(selectUser);
  const month = format.date(localDateOf(createdAt), 'monthYear');
  return (
    <Screen title={t('account.title')}>
      <Card tint={useColors().accent}>
        <PhotoPicker />
        <NameForm />
      </Card>
      <BackupCard />
      <DataGroup />
      <LeaveAccount />
      <Text variant="caption" tone="second" center>
        {t(`account.since.${provider}`, { month })}
      </Text>
    </Screen>
  );
}

import { localDateOf } from '@tercet/core';
import { useSelector } from 'react-redux';
import { BackupCard } from '../../components/account/BackupCard.js';
import { DataGroup } from '../../components/account/DataGroup.js';
import { LeaveAccount } from '../../components/account/LeaveAccount.js';
import { NameForm } from '../../components/account/NameForm.js';
import { PhotoPicker } from '../../components/account/PhotoPicker.js';
import { BelowFold, Card, Screen, Text } from '../../components/ui/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectUser } from '../../store/account/selectors.js';
import { useColors } from '../../theme/index.js';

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
      <BelowFold>
        <DataGroup />
        <LeaveAccount />
        <Text variant="caption" tone="second" center>
          {t(`account.since.${provider}`, { month })}
        </Text>
      </BelowFold>
    </Screen>
  );
}

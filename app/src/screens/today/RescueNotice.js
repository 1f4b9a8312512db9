import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useSelector } from 'react-redux';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { dismissRescue, selectRescue } from '../../store/sync/index.js';
import { useColors } from '../../theme/index.js';
import { Button, Card, CardHeader, Text } from '../../components/ui/index.js';

export function RescueNotice() {
  const t = useTranslate();
  const run = useRun();
  const tint = useColors().warning;
  const rescue = useSelector(selectRescue);
  if (!rescue) return null;
  return (
    <Card tint={tint}>
      <CardHeader icon={HardDrive} tint={tint} label={t('account.rescue.label')} />
      <Text>{t('account.rescue.replaced')}</Text>
      <Text tone="second">
        {t(`account.rescue.${rescue.mayHaveLost ? 'mayHaveLost' : 'whole'}`)}
      </Text>
      <Button
        small
        variant="secondary"
        label={t('account.rescue.dismiss')}
        onPress={() => run(dismissRescue())}
      />
    </Card>
  );
}

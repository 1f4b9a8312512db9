import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  Button,
  Group,
  Pill,
  Row,
  Stack,
  SwitchRow,
  Text,
  useConfirm,
} from '../../components/ui/index.js';
import { useConnect } from '../../hooks/useConnect.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { removeImported, selectImportedCount } from '../../store/imports/index.js';
import { GUTTER } from '../../theme/index.js';
import { ProblemNotice } from '../../components/connections/ProblemNotice.js';

const TONES = { connected: 'success', syncing: 'accent', expired: 'warning', error: 'danger' };

function Status({ provider: { id, status, isSyncing, lastSyncAt }, count, isEmpty }) {
  const t = useTranslate();
  const format = useFormat();
  const shown = isSyncing ? 'syncing' : status;
  return (
    <Stack gap={6} testID={`${id}-status`}>
      <Stack row wrap justify="space-between">
        <Pill label={t(`connections.status.${shown}`)} tone={TONES[shown]} />
        <Text variant="rowTitle">
          {t(isEmpty && count ? 'connections.importedBefore' : 'connections.imported', { count })}
        </Text>
      </Stack>
      <Text variant="caption" tone="second">
        {lastSyncAt
          ? t('connections.lastRead', { moment: format.moment(lastSyncAt) })
          : t('connections.neverRead')}
      </Text>
    </Stack>
  );
}

function RemoveRow({ provider: { id, name }, count }) {
  const t = useTranslate();
  const confirm = useConfirm();
  const run = useRun();

  async function remove() {
    const isSure = await confirm({
      title: t('connections.remove.question', { name }),
      message: t(`connections.${id}.removal`),
      confirmLabel: t('connections.remove.confirm'),
      danger: true,
    });
    if (isSure) await run(removeImported(id), t('connections.remove.done'));
  }

  return (
    <Row
      title={t('connections.remove.title')}
      detail={t('connections.imported', { count })}
      tone="danger"
      chevron={false}
      onPress={remove}
    />
  );
}

/** A provider's switch and state. Children show while it is on and nothing is wrong. */
export function ProviderGroup({ provider, detail, hint, isEmpty, onSwitchOff, children }) {
  const { id, name, icon, tint, isOn, status, problem } = provider;
  const t = useTranslate();
  const connect = useConnect();
  const count = useSelector(state => selectImportedCount(state, id));
  const [switchingTo, setSwitchingTo] = useState(null);

  async function flip(on) {
    setSwitchingTo(on);
    await (on ? connect(id) : onSwitchOff(count));
    setSwitchingTo(null);
  }

  return (
    <Group hint={hint}>
      <SwitchRow
        icon={icon}
        tint={tint}
        title={name}
        detail={detail}
        value={switchingTo ?? isOn}
        disabled={switchingTo !== null}
        onChange={flip}
      />
      {(isOn || problem) && (
        <Stack style={styles.state}>
          {isOn && <Status provider={provider} count={count} isEmpty={isEmpty} />}
          {problem ? <ProblemNotice provider={provider} problem={problem} /> : children}
          {status === 'expired' && (
            <Button
              small
              variant="secondary"
              label={t(count ? 'connections.keepOrRemove' : 'connections.disconnect.confirm')}
              onPress={() => onSwitchOff(count)}
            />
          )}
        </Stack>
      )}
      {!isOn && count > 0 && <RemoveRow provider={provider} count={count} />}
    </Group>
  );
}

const styles = StyleSheet.create({
  state: { padding: GUTTER },
});

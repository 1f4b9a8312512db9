import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button, Stack, TextField } from '../../components/ui/index.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useRun } from '../../hooks/useRun.js';
import { useTranslate } from '../../hooks/useTranslate.js';
import { selectDisplayName } from '../../store/account/selectors.js';
import { rename } from '../../store/settings/index.js';

export function NameForm() {
  const t = useTranslate();
  const run = useRun();
  const saved = useSelector(selectDisplayName) ?? '';
  const [typed, setTyped] = useState(null);
  const name = typed ?? saved;
  useDiscardGuard(name !== saved);

  async function save() {
    const { ok } = await run(rename(name), t('account.name.saved'));
    if (ok) setTyped(null);
  }

  return (
    <Stack>
      <TextField
        label={t('account.name.label')}
        hint={t('account.name.hint')}
        value={name}
        onChangeText={setTyped}
        onSubmitEditing={save}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      {name !== saved && <Button label={t('common.save')} onPress={save} />}
    </Stack>
  );
}

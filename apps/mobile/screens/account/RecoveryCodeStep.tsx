import { useEffect, type ReactElement } from 'react';
import { setCodeUnkept } from '../../lib/account/recovery-code';
import { copyText } from '../../lib/files/copy-text';
import { useText } from '../../lib/i18n/text';
import { accountText } from '../../locales/account';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Screen } from '../frames/Screen';
import { Text } from '../common/basics/Text';

interface Props {
  accountId: string;
  code: string;
  onLeave(): unknown;
}

/** Leaving it any way but by its button, a reload included, brings up `RecoveryCodeBanner`. */
export function RecoveryCodeStep({ accountId, code, onLeave }: Props): ReactElement {
  const t = useText(accountText);
  useEffect(() => setCodeUnkept(accountId, true), [accountId, code]);
  const kept = (): unknown => {
    setCodeUnkept(accountId, false);
    return onLeave();
  };
  return (
    <Screen
      title={t('codeTitle')}
      onBack={onLeave}
      footer={<Button label={t('codeKept')} onPress={kept} />}
    >
      <Text>{t('codeBody')}</Text>
      <Card kind="hero">
        <Text variant="figure" bold center selectable>
          {code}
        </Text>
        <Button kind="outline" icon="copy" label={t('copy')} onPress={() => copyText(code)} />
      </Card>
    </Screen>
  );
}

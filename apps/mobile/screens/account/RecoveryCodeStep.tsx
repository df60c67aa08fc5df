import type { ReactElement } from 'react';
import { copyText } from '../../lib/files/copy-text';
import { useText } from '../../lib/i18n/text';
import { accountText } from '../../locales/account';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

interface Props {
  code: string;
  onKept(): unknown;
}

export function RecoveryCodeStep({ code, onKept }: Props): ReactElement {
  const t = useText(accountText);
  return (
    <Screen
      title={t('codeTitle')}
      onBack={onKept}
      footer={<Button label={t('codeKept')} onPress={onKept} />}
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

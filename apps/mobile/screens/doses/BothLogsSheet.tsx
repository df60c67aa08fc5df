import type { DoubleLog } from '@rare/core/rules/medications/double-logs';
import type { ReactElement } from 'react';
import { dotted } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { doseText } from '../../locales/doses';
import { IconButton } from '../common/basics/Button';
import { Row, Rows } from '../common/basics/Row';
import { Text } from '../common/basics/Text';
import { Sheet } from '../common/overlays/Sheet';
import { clearLog } from './actions';
import { useDoseWords } from './use-dose-words';
import { wordGiven } from './wording';

/** What each device recorded for one dose. Either log can be removed. */
export function BothLogsSheet(props: DoubleLog & { onClose(): void }): ReactElement {
  const { dose, logs, onClose } = props;
  const t = useText(doseText);
  const words = useDoseWords();
  return (
    <Sheet title={t('twoDevices')} onClose={onClose}>
      <Text bold>{dotted(words.spoken(dose), dose.doseText)}</Text>
      <Rows>
        {logs.map((log) => (
          <Row
            key={`${log.slot} ${log.deviceId}`}
            title={words.account(log, dose)}
            caption={
              log.reason ?? wordGiven({ ...dose, doseText: log.doseText ?? dose.doseText, log })
            }
            trailing={
              <IconButton
                icon="trash-can"
                label={`${t('clearLog')}: ${words.account(log, dose)}`}
                onPress={() => clearLog(log).then(onClose)}
              />
            }
          />
        ))}
      </Rows>
      <Text tone="soft">{t('bothKept')}</Text>
    </Sheet>
  );
}

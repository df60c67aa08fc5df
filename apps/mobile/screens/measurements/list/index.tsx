import { measurementName } from '@rare/core/rules/measurements/offered';
import type { ReactElement } from 'react';
import { dotted, useFormats } from '../../../lib/i18n/format';
import { wordValue } from '../../../lib/i18n/measurements';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { useSeries } from '../../../lib/records/measurements';
import { useActivePersonId } from '../../../lib/records/people';
import { measurementText } from '../../../locales/measurements';
import { go } from '../../../navigation/go';
import { Button } from '../../common/basics/Button';
import { Row, Rows } from '../../common/basics/Row';
import { Loaded } from '../../common/loading/states';
import { Screen } from '../../frames/Screen';
import { ActivePerson } from '../../records/parts/ActivePerson';
import { NoRecords } from '../../records/parts/NoRecords';
import { SyncMark } from '../../records/parts/SyncMark';

export default function MeasurementsScreen(): ReactElement {
  const t = useText(measurementText);
  const language = useLanguage();
  const formats = useFormats();
  const query = useSeries(useActivePersonId());
  const add = <Button icon="plus" label={t('add')} onPress={() => go('NewMeasurement')} />;
  return (
    <Screen title={t('title')} footer={add}>
      <ActivePerson />
      <Loaded query={query}>
        {(all) =>
          all.length === 0 ? (
            <NoRecords icon="ruler" title={t('none')} body={t('noneBody')} />
          ) : (
            <Rows>
              {all.map(({ latest }) => (
                <Row
                  key={latest.id}
                  icon="chart-line"
                  title={measurementName(latest.name, language)}
                  caption={dotted(wordValue(latest), formats.day(latest.at))}
                  marks={(latest.pending || latest.refused) && <SyncMark record={latest} />}
                  onPress={() => go('MeasurementChart', { measurementId: latest.id })}
                />
              ))}
            </Rows>
          )
        }
      </Loaded>
    </Screen>
  );
}

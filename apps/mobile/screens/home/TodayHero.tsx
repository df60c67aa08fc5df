import { dayOf } from '@rare/core/rules/local-time';
import { isArchived } from '@rare/core/rules/medications/regimen';
import { dosesInView } from '@rare/core/rules/medications/today';
import type { ReactElement } from 'react';
import { useNow } from '../../lib/clock';
import { useText } from '../../lib/i18n/text';
import { useHousehold } from '../../lib/records/people';
import { useMedicationsWithStock } from '../../lib/records/use-medications';
import { SPACE } from '../../lib/theme/tokens';
import { homeText } from '../../locales/home';
import { medicationText } from '../../locales/medications';
import { go } from '../../navigation/go';
import { Button } from '../common/basics/Button';
import { Card } from '../common/basics/Card';
import { Column } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { Empty, Loaded } from '../common/loading/states';
import { useOnTheirWay } from '../records/parts/NoRecords';
import { TodaysDoses } from './TodaysDoses';

function NoMedications({ hadSome }: { hadSome: boolean }): ReactElement {
  const t = useText(medicationText);
  const words = useText(homeText);
  const isAlone = useHousehold().data?.people.length === 0;
  const onTheirWay = useOnTheirWay();
  // The banner above offers Retry.
  if (onTheirWay) return <Empty {...onTheirWay} action={undefined} />;
  return (
    <Card kind="hero">
      <Column gap="xs">
        <Text variant="section" maxFontSizeMultiplier={1.5}>
          {t(hadSome ? 'noneInUse' : 'none')}
        </Text>
        <Text>{t('noneBody')}</Text>
      </Column>
      <Button icon="plus" label={t('add')} onPress={() => go('NewMedication')} />
      {!hadSome && isAlone && (
        <Column style={{ marginVertical: -SPACE.sm }}>
          <Button small kind="plain" label={words('forSomeoneElse')} onPress={() => go('People')} />
        </Column>
      )}
    </Card>
  );
}

export function TodayHero(): ReactElement {
  const now = useNow();
  const today = dayOf(now);
  return (
    <Loaded query={useMedicationsWithStock(today)}>
      {({ regimens }) =>
        regimens.every((regimen) => isArchived(regimen, today)) &&
        dosesInView(regimens, now).length === 0 ? (
          <NoMedications hadSome={regimens.length > 0} />
        ) : (
          <TodaysDoses regimens={regimens} now={now} />
        )
      }
    </Loaded>
  );
}

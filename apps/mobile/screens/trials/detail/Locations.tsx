import type { Trial } from '@rare/core/contract/trials';
import { useState, type ReactElement } from 'react';
import { useText } from '../../../lib/i18n/text';
import { trialsText } from '../../../locales/trials';
import { Button } from '../../common/basics/Button';
import { Section } from '../../common/basics/layout';
import { Row, Rows } from '../../common/basics/Row';
import { Text } from '../../common/basics/Text';
import { placesIn } from '../places';
import { HOME_COUNTRY, useTrialWords } from '../use-trial-words';

const AT_FIRST = { countries: 5, places: 5 };

/** The sites by country, Korea's first. */
export function Locations({ trial }: { trial: Trial }): ReactElement {
  const t = useText(trialsText);
  const words = useTrialWords();
  const [whole, setWhole] = useState(false);
  const codes = [...trial.countries].sort(
    (a, b) => Number(b === HOME_COUNTRY) - Number(a === HOME_COUNTRY),
  );
  const groups = [...codes, null]
    .map((code) => ({ code, places: placesIn(trial.locations, code) }))
    .filter(({ code, places }) => code !== null || places.length > 0);
  const long =
    groups.length > AT_FIRST.countries ||
    groups.some(({ places }) => places.length > AT_FIRST.places);
  const cut = <Item,>(items: Item[], limit: number): Item[] =>
    whole ? items : items.slice(0, limit);
  return (
    <Section title={t('locations')}>
      {groups.length === 0 ? (
        <Text variant="caption">{t('notGiven')}</Text>
      ) : (
        <Rows>
          {cut(groups, AT_FIRST.countries).map(({ code, places }) => (
            <Row
              key={code}
              title={code ? words.country(code) : t('otherPlaces')}
              caption={cut(places, AT_FIRST.places).join('\n')}
            />
          ))}
        </Rows>
      )}
      {long && !whole && (
        <Button
          kind="plain"
          label={t('allLocations', { count: Math.max(trial.locations.length, groups.length) })}
          onPress={() => setWhole(true)}
        />
      )}
    </Section>
  );
}

import type { Publisher } from '@rare/core/contract/catalogues';
import type { ReactElement } from 'react';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { useCatalogueSources } from '../../../lib/queries/catalogues';
import { sourcesText } from '../../../locales/sources';
import { Card } from '../../common/basics/Card';
import { Column, Section } from '../../common/basics/layout';
import { Screen } from '../../frames/Screen';
import { Loaded } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';

interface CreditProps {
  source: Publisher | 'starter' | 'openTargets';
  note?: string;
}

function Credit({ source, note }: CreditProps): ReactElement {
  const t = useText(sourcesText);
  return (
    <Card>
      <Column gap="xs">
        <Text bold>{t(source)}</Text>
        <Text variant="caption">{t(`${source}Credit`)}</Text>
        {note !== undefined && (
          <Text variant="caption" tone="accent">
            {note}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export default function SourcesScreen(): ReactElement {
  const t = useText(sourcesText);
  const formats = useFormats();
  const sources = useCatalogueSources();
  return (
    <Screen title={t('title')}>
      <Section title={t('builtIn')}>
        <Credit source="starter" />
        <Credit source="openTargets" />
      </Section>
      <Section title={t('imported')}>
        <Loaded query={sources}>
          {(loaded) =>
            loaded.length === 0 ? (
              <Text variant="caption">{t('noneImported')}</Text>
            ) : (
              loaded.map(({ catalogue, publisher, loadedAt }) => (
                <Credit
                  key={catalogue + publisher}
                  source={publisher}
                  note={t('loadedOn', {
                    catalogue: t(catalogue),
                    date: formats.fullDate(loadedAt),
                  })}
                />
              ))
            )
          }
        </Loaded>
      </Section>
    </Screen>
  );
}

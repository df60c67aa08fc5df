import type { DiseaseName } from '@rare/core/contract/diseases';
import { useState, type ReactElement, type ReactNode } from 'react';
import { confirm, toast, toastError } from '../../../lib/feedback';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { switchNews, useDeskCoverage } from '../../../lib/queries/news-desk';
import { newsDeskText } from '../../../locales/news-desk';
import { Button } from '../../common/basics/Button';
import { DiseaseSearch } from '../../catalogues/DiseasePicker';
import { Section } from '../../common/basics/layout';
import { Rows } from '../../common/basics/Row';
import { Screen } from '../../frames/Screen';
import { Sheet } from '../../common/overlays/Sheet';
import { Loaded } from '../../common/loading/states';
import { Text } from '../../common/basics/Text';
import { Toggle } from '../../common/forms/Toggle';

export function Diseases({ children }: { children: ReactNode }): ReactElement {
  const t = useText(newsDeskText);
  const formats = useFormats();
  const coverage = useDeskCoverage();
  const [searching, setSearching] = useState(false);

  const switchOn = async (disease: DiseaseName): Promise<void> => {
    setSearching(false);
    await switchNews(disease.id, true);
    toast(t('switchedOn', { name: formats.disease(disease) }));
  };
  const switchOff = async (disease: DiseaseName): Promise<void> => {
    const title = t('switchOffTitle', { name: formats.disease(disease) });
    const question = { title, body: t('switchOffBody'), confirmLabel: t('switchOff') };
    if (await confirm({ ...question, destructive: true })) await switchNews(disease.id, false);
  };
  const row = (disease: DiseaseName, caption: string, on: boolean): ReactElement => (
    <Toggle
      key={disease.id}
      label={formats.disease(disease)}
      caption={caption}
      value={on}
      onChange={() => (on ? switchOff(disease) : switchOn(disease))}
    />
  );
  const since = (at: string | null): string =>
    at ? t('lastNews', { date: formats.day(at) }) : t('never');

  return (
    <Screen
      wide
      title={t('title')}
      footer={<Button icon="plus" label={t('addDisease')} onPress={() => setSearching(true)} />}
    >
      {children}
      <Loaded query={coverage}>
        {({ enabled, requested }) => (
          <>
            <Section title={t('enabled')}>
              <Text variant="caption">
                {t(enabled.length > 0 ? 'enabledOrder' : 'noneEnabled')}
              </Text>
              {enabled.length > 0 && (
                <Rows>
                  {enabled.map((item) => row(item.disease, since(item.lastPublishedAt), true))}
                </Rows>
              )}
            </Section>
            <Section title={t('requested')}>
              {requested.length > 0 ? (
                <Rows>
                  {requested.map(({ disease, requests: count }) =>
                    row(disease, t('requests', { count }), false),
                  )}
                </Rows>
              ) : (
                <Text variant="caption">{t('noRequests')}</Text>
              )}
            </Section>
          </>
        )}
      </Loaded>
      {searching && (
        <Sheet title={t('addDisease')} onClose={() => setSearching(false)}>
          <DiseaseSearch
            chosen={coverage.data?.enabled.map(({ disease }) => disease) ?? []}
            onPick={(disease) => void switchOn(disease).catch(toastError)}
          />
        </Sheet>
      )}
    </Screen>
  );
}

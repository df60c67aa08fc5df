import type { ReactElement } from 'react';
import { LANGUAGES } from '../../../lib/i18n/languages';
import { useText } from '../../../lib/i18n/text';
import { setPreferences, usePreferences } from '../../../lib/preferences';
import { changeLanguage } from '../../../lib/queries/settings';
import { settingsText } from '../../../locales/settings';
import { Card } from '../../common/basics/Card';
import { Chips } from '../../common/forms/Chips';
import { Section } from '../../common/basics/layout';

const THEMES = ['system', 'light', 'dark'] as const;

export function DisplayChoices(): ReactElement {
  const t = useText(settingsText);
  const { language, theme } = usePreferences();
  return (
    <Section title={t('display')}>
      <Card>
        <Chips
          label={t('language')}
          options={LANGUAGES}
          value={language}
          onChange={changeLanguage}
        />
        <Chips
          label={t('theme')}
          options={THEMES.map((value) => ({ value, label: t(value) }))}
          value={theme}
          onChange={(chosen) => setPreferences({ theme: chosen })}
        />
      </Card>
    </Section>
  );
}

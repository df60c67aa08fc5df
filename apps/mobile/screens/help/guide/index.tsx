import type { ReactElement } from 'react';
import { useLanguage, useText } from '../../../lib/i18n/text';
import { GUIDE_GROUPS } from '../../../locales/guides';
import { settingsText } from '../../../locales/settings';
import { Card } from '../../common/basics/Card';
import { Column, Inline, Section } from '../../common/basics/layout';
import { Text } from '../../common/basics/Text';
import { Screen } from '../../frames/Screen';
import HelpScreen from '../list';

/** A guide's sentence, with the labels between `**` in bold. */
function Sentence({ text }: { text: string }): ReactElement {
  return (
    <Text>
      {text.split('**').map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} bold>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

export default function GuideScreen({ guideId }: { guideId: string }): ReactElement {
  const t = useText(settingsText);
  const language = useLanguage();
  const guide = GUIDE_GROUPS.flatMap(({ guides }) => guides).find(({ id }) => id === guideId);
  if (!guide) return <HelpScreen />;
  return (
    <Screen eyebrow={t('help')} title={guide.title[language]}>
      <Card kind="hero">
        <Column role="list" gap="lg">
          {guide.steps.map((step, index) => (
            <Inline key={step.en} role="listitem" gap="md" align="flex-start">
              <Text bold tone="accent" style={{ flexShrink: 0, fontVariant: ['tabular-nums'] }}>
                {index + 1}
              </Text>
              <Sentence text={step[language]} />
            </Inline>
          ))}
        </Column>
      </Card>
      <Section title={t('goodToKnow')}>
        {guide.notes.map((note) => (
          <Sentence key={note.en} text={note[language]} />
        ))}
      </Section>
    </Screen>
  );
}

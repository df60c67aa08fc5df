import type { ReactElement } from 'react';
import { useText, type KeyOf } from '../../lib/i18n/text';
import { settingsText } from '../../locales/settings';
import { go, type PlainScreenName } from '../../navigation/go';
import type { IconName } from '../common/basics/Icon';
import { Section } from '../common/basics/layout';
import { Row, Rows } from '../common/basics/Row';

type Phrase = KeyOf<typeof settingsText>;
export type Link = [title: Phrase, icon: IconName, screen: PlainScreenName];

/** A titled group of rows that each open a screen. */
export function LinkRows({ title, links }: { title: Phrase; links: Link[] }): ReactElement {
  const t = useText(settingsText);
  return (
    <Section title={t(title)}>
      <Rows>
        {links.map(([phrase, icon, screen]) => (
          <Row key={screen} icon={icon} title={t(phrase)} onPress={() => go(screen)} />
        ))}
      </Rows>
    </Section>
  );
}

import type { Lead } from '@rare/core/contract/news-desk';
import { useState, type ReactElement, type ReactNode } from 'react';
import { dotted, useFormats } from '../../lib/i18n/format';
import { useText } from '../../lib/i18n/text';
import { openWebLink } from '../../lib/links';
import { newsDeskText } from '../../locales/news-desk';
import { Button } from '../common/basics/Button';
import { Card, Pill } from '../common/basics/Card';
import { Column, Inline } from '../common/basics/layout';
import { Text } from '../common/basics/Text';
import { formatSourceDate } from './SummaryText';

/** An imported source, with its abstract on request. Its children are what can be done with it. */
export function LeadCard({ lead, children }: { lead: Lead; children?: ReactNode }): ReactElement {
  const t = useText(newsDeskText);
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  const { link, abstract } = lead;
  return (
    <Card role="group" aria-label={lead.title}>
      <Column gap="xs">
        <Text bold selectable>
          {lead.title}
        </Text>
        <Text variant="caption">
          {dotted(lead.sourceName, formatSourceDate(formats, lead.sourceDate))}
        </Text>
      </Column>
      <Inline wrap>
        {lead.diseases.map((disease) => (
          <Pill key={disease.id} label={formats.disease(disease)} />
        ))}
        {abstract && (
          <Button
            small
            kind="plain"
            icon={open ? 'chevron-up' : 'chevron-down'}
            label={t('abstract')}
            expanded={open}
            onPress={() => setOpen(!open)}
          />
        )}
        {link && (
          <Button
            small
            kind="plain"
            icon="arrow-up-right-from-square"
            label={t('openSource')}
            onPress={() => openWebLink(link)}
          />
        )}
      </Inline>
      {open && (
        <Card kind="tile">
          <Text selectable>{abstract}</Text>
          <Text variant="caption">{t('editorsOnly')}</Text>
        </Card>
      )}
      {children}
    </Card>
  );
}

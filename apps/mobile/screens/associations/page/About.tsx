import type { Association } from '@rare/core/contract/associations';
import { useState, type ReactElement } from 'react';
import { copyText } from '../../../lib/files/copy-text';
import { useFormats } from '../../../lib/i18n/format';
import { useText } from '../../../lib/i18n/text';
import { openWebLink } from '../../../lib/links';
import { associationsText } from '../../../locales/associations';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { LinkedText } from '../../common/basics/LinkedText';
import { Row, Rows } from '../../common/basics/Row';
import { Sheet } from '../../common/overlays/Sheet';
import { Text } from '../../common/basics/Text';
import { Bar } from '../parts';

export function About({ association }: { association: Association }): ReactElement {
  const t = useText(associationsText);
  const formats = useFormats();
  const [open, setOpen] = useState(false);
  const { description, contact, website, growth } = association;
  const most = Math.max(1, ...growth.map(({ memberCount }) => memberCount));
  return (
    <>
      <Button
        small
        kind="plain"
        icon="circle-info"
        label={t('about')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('about')} onClose={() => setOpen(false)}>
          <LinkedText>{description}</LinkedText>
          {Boolean(contact ?? website) && (
            <Rows>
              {contact !== null && (
                <Row
                  icon="copy"
                  title={t('contact')}
                  caption={contact}
                  onPress={() => copyText(contact)}
                />
              )}
              {website !== null && (
                <Row
                  icon="arrow-up-right-from-square"
                  title={t('website')}
                  caption={website}
                  onPress={() => openWebLink(website)}
                />
              )}
            </Rows>
          )}
          <Card>
            <Text bold>{t('growth')}</Text>
            {growth.map(({ month, memberCount }) => (
              <Bar
                key={month}
                label={formats.month(`${month}-01`)}
                figure={formats.number(memberCount)}
                share={memberCount / most}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

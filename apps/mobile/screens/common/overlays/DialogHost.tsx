import type { ReactElement } from 'react';
import { useFeedback } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { commonText } from '../../../locales/common';
import { Button } from '../basics/Button';
import { Inline } from '../basics/layout';
import { Sheet } from './Sheet';
import { Text } from '../basics/Text';

/** Shows the question that `confirm` asked. */
export function DialogHost(): ReactElement | null {
  const t = useText(commonText);
  const question = useFeedback((feedback) => feedback.question);
  if (!question) return null;
  const { title, body, confirmLabel, destructive, answer } = question;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      {Boolean(body) && <Text>{body}</Text>}
      <Inline wrap>
        <Button grow kind="outline" label={t('cancel')} onPress={() => answer(false)} />
        <Button
          grow
          kind={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
      </Inline>
    </Sheet>
  );
}

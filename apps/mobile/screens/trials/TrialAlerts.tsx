import type { ReactElement } from 'react';
import { useText } from '../../lib/i18n/text';
import { useNotifications } from '../../lib/queries/notifications';
import { trialsText } from '../../locales/trials';
import { Section } from '../common/basics/layout';
import { Rows } from '../common/basics/Row';
import { NotificationRow } from '../notifications/NotificationRow';
import { recentSince } from './recent';

/** Home's section of recent trial alerts. With none, it is not there. */
export function TrialAlerts(): ReactElement | null {
  const t = useText(trialsText);
  const alerts = useNotifications({ type: 'trial', limit: 2 }).data ?? [];
  const recent = alerts.filter(({ createdAt }) => createdAt > recentSince());
  if (recent.length === 0) return null;
  return (
    <Section title={t('alerts')}>
      <Rows>
        {recent.map((alert) => (
          <NotificationRow key={alert.id} item={alert} />
        ))}
      </Rows>
    </Section>
  );
}

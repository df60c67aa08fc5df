import { useRef, type ReactElement, type ReactNode } from 'react';
import type { Text as NativeText } from 'react-native';
import { useMember } from '../../lib/account/session';
import { usePageTitle, useScreenFocus } from '../../lib/focus';
import { useText } from '../../lib/i18n/text';
import { SPACE } from '../../lib/theme/tokens';
import { commonText } from '../../locales/common';
import { go, goBack } from '../../navigation/go';
import { IconButton } from '../common/basics/Button';
import { Column, Inline } from '../common/basics/layout';
import { lazySection } from '../common/loading/lazy-section';
import { OfflineLabel } from '../common/loading/states';
import { Text } from '../common/basics/Text';

/** Every screen has a header, and the bell would bring the API's client into the first download. */
const NotificationBell = lazySection(
  async () => (await import('../notifications/NotificationBell')).NotificationBell,
  { optional: true },
);

export interface HeaderProps {
  title: string;
  /** A tab's first screen: a large title, with the bell and Settings in place of Back. */
  tab?: boolean;
  /** A line above the title, or a control in its place. */
  eyebrow?: string | ReactElement;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Replaces going back, for a flow with steps of its own. */
  onBack?(): void;
}

export function Eyebrow({ children }: { children: string }): ReactElement {
  return (
    <Text
      variant="small"
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
      style={{ letterSpacing: 0.6, textTransform: 'uppercase' }}
    >
      {children}
    </Text>
  );
}

export function Header({
  title,
  tab,
  eyebrow,
  actions,
  onBack = goBack,
}: HeaderProps): ReactElement {
  const t = useText(commonText);
  const member = useMember();
  usePageTitle(title || t('appName'));
  const heading = useRef<NativeText>(null);
  useScreenFocus(heading);
  return (
    <Inline gap="md" style={{ paddingTop: SPACE.lg, paddingBottom: SPACE.sm }}>
      {!tab && <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />}
      {/* Android gives no touches outside a parent, and an eyebrow's target reaches upwards. */}
      <Column gap="none" grow style={{ paddingTop: SPACE.lg, marginTop: -SPACE.lg }}>
        {typeof eyebrow === 'string' && eyebrow !== '' ? (
          <Eyebrow>{eyebrow}</Eyebrow>
        ) : (
          eyebrow || null
        )}
        <Text
          ref={heading}
          variant={tab ? 'title' : 'section'}
          aria-level={1}
          maxFontSizeMultiplier={tab ? 1 : 1.4}
        >
          {title}
        </Text>
        <OfflineLabel />
      </Column>
      <Inline>
        {actions}
        {tab && member && <NotificationBell />}
        {tab && <IconButton icon="gear" label={t('settings')} onPress={() => go('Settings')} />}
      </Inline>
    </Inline>
  );
}

import { hasCode } from '@rare/core/contract/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useOnline } from '../../../lib/api/connection';
import type { Action } from '../../../lib/feedback';
import { wordError } from '../../../lib/i18n/problems';
import { useText } from '../../../lib/i18n/text';
import { makeStyles, useTheme } from '../../../lib/theme/theme';
import { RADIUS, SPACE } from '../../../lib/theme/tokens';
import { commonText } from '../../../locales/common';
import { Banner } from '../basics/Banner';
import { Button } from '../basics/Button';
import { Pill } from '../basics/Card';
import { Icon, type IconName } from '../basics/Icon';
import { Column } from '../basics/layout';
import { Text } from '../basics/Text';

export function Loading(): ReactElement {
  const t = useText(commonText);
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.accent}
      style={{ padding: SPACE.xl }}
    />
  );
}

export interface EmptyProps {
  icon: IconName;
  title: string;
  body?: string;
  /** The next step. */
  action?: Action;
}

export function Empty({ icon, title, body, action }: EmptyProps): ReactElement {
  const styles = useStyles();
  return (
    <Column style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={24} tone="accent" />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text bold center>
          {title}
        </Text>
        {Boolean(body) && (
          <Text variant="caption" center>
            {body}
          </Text>
        )}
      </Column>
      {action && <Button kind="outline" {...action} />}
    </Column>
  );
}

export function Failure({ error, retry }: { error: unknown; retry(): unknown }): ReactElement {
  const t = useText(commonText);
  return (
    <Banner
      kind="danger"
      message={wordError(error)}
      action={{ label: t('retry'), onPress: retry }}
    />
  );
}

export function OfflineLabel(): ReactElement | null {
  const t = useText(commonText);
  return useOnline() ? null : <Pill bare icon="plane" tone="warning" label={t('offline')} />;
}

export type Loadable<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };

interface LoadedProps<Data> {
  query: Loadable<Data>;
  children(data: Data): ReactNode;
}

function NoCopy({ retry }: { retry(): unknown }): ReactElement {
  const t = useText(commonText);
  const action = { label: t('retry'), onPress: retry };
  return <Empty icon="plane" title={t('noCopy')} body={t('noCopyBody')} action={action} />;
}

/** A query's data (a cached copy too), or else its loading or failed state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  const retry = (): unknown => query.refetch();
  if (hasCode(query.error, 'unreachable')) return <NoCopy retry={retry} />;
  // Trying again would not bring it back.
  if (hasCode(query.error, 'not_found'))
    return <Empty icon="eye-slash" title={wordError(query.error)} />;
  return query.error ? <Failure error={query.error} retry={retry} /> : <Loading />;
}

const useStyles = makeStyles((colors) => ({
  empty: { alignItems: 'center', paddingVertical: SPACE.xl },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.hero,
  },
  words: { width: '100%', maxWidth: 400, paddingHorizontal: SPACE.md },
}));

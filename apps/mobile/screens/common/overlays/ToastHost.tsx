import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '../../../lib/feedback';
import { makeStyles, pick, useLargeText } from '../../../lib/theme/theme';
import { RADIUS, SPACE, TARGET } from '../../../lib/theme/tokens';
import { Appear } from '../basics/Appear';
import { Button } from '../basics/Button';
import { Icon } from '../basics/Icon';
import { useOpenSheets } from './open-sheets';
import { Text } from '../basics/Text';

const SHOWN_MS = { plain: 3000, withAction: 8000 };
/** Clear of the tab bar and of a form's Save button. */
const LIFT = 88;

const dismiss = (): void => useFeedback.setState({ toast: undefined });

/** Over a sheet it sits at the top, clear of what the sheet asks. */
export function Toast({ overSheet }: { overSheet?: boolean }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const toast = useFeedback((feedback) => feedback.toast);
  const stacked = useLargeText();
  const action = toast?.action;
  const act = (): unknown => {
    dismiss();
    return action?.onPress();
  };
  return (
    <View
      role="status"
      style={[styles.place, overSheet ? { top: top + SPACE.sm } : { bottom: bottom + LIFT }]}
    >
      {toast && (
        <Appear
          key={toast.message}
          style={[pick(styles, 'toast', { stacked }), { pointerEvents: action ? 'auto' : 'none' }]}
        >
          <Icon
            name={toast.failed ? 'circle-exclamation' : toast.reminder ? 'bell' : 'circle-check'}
            tone={toast.failed ? 'danger' : 'accent'}
          />
          <Text style={styles.message}>{toast.message}</Text>
          {action && <Button small kind="plain" label={action.label} onPress={act} />}
        </Appear>
      )}
    </View>
  );
}

/** Shows and announces what `toast` said, and takes it away again. */
export function ToastHost(): ReactElement | null {
  const toast = useFeedback((feedback) => feedback.toast);
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismiss,
      toast.action || toast.failed ? SHOWN_MS.withAction : SHOWN_MS.plain,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return useOpenSheets((sheets) => sheets.count) > 0 ? null : <Toast />;
}

const useStyles = makeStyles((colors) => ({
  place: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.tile,
    boxShadow: '0 6px 20px rgba(18, 28, 34, 0.2)',
  },
  stacked: { flexDirection: 'column', gap: 0, paddingTop: SPACE.md },
  message: { paddingVertical: SPACE.sm, maxWidth: '100%' },
}));

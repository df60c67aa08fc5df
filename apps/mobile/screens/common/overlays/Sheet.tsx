import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View, type ModalProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusReturn } from '../../../lib/focus';
import { useText } from '../../../lib/i18n/text';
import { makeStyles, pick, useWide } from '../../../lib/theme/theme';
import { RADIUS, SPACE, WIDTH } from '../../../lib/theme/tokens';
import { commonText } from '../../../locales/common';
import { Appear } from '../basics/Appear';
import { IconButton } from '../basics/Button';
import { Inline } from '../basics/layout';
import { useOpenSheets } from './open-sheets';
import { Scroll } from '../forms/Scroll';
import { Text } from '../basics/Text';
import { Toast } from './ToastHost';

/** Without it, iOS turns an iPhone's screen upright for a modal. */
export const EVERY_ORIENTATION: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

interface Props {
  title: string;
  onClose(): void;
  /** Stays in view under content that is long enough to scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A panel over the screen, open for as long as it is rendered. Close it before `confirm`: iOS
 * shows one modal at a time.
 */
export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const t = useText(commonText);
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const wide = useWide();
  useFocusReturn();
  useEffect(() => {
    useOpenSheets.setState(({ count }) => ({ count: count + 1 }));
    return () => useOpenSheets.setState(({ count }) => ({ count: count - 1 }));
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={EVERY_ORIENTATION}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          pick(styles, 'scrim', { centred: wide }),
          { paddingTop: top + SPACE.xl, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Appear style={pick(styles, 'panel', { floating: wide })}>
          <Inline style={styles.heading}>
            <Text variant="section" grow maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <IconButton icon="xmark" label={t('close')} onPress={onClose} />
          </Inline>
          <Scroll
            contentStyle={[styles.content, { paddingBottom: (footer ? 0 : bottom) + SPACE.gutter }]}
          >
            {children}
          </Scroll>
          {Boolean(footer) && (
            <View style={[styles.footer, { paddingBottom: bottom + SPACE.md }]}>{footer}</View>
          )}
        </Appear>
        <Toast overSheet />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: WIDTH.column,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.page,
  },
  centred: { justifyContent: 'center' },
  floating: { borderRadius: RADIUS.hero, marginBottom: SPACE.xl, overflow: 'hidden' },
  heading: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs },
}));

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, pick, useTheme, useWide } from '../../lib/theme/theme';
import { SPACE, WIDTH } from '../../lib/theme/tokens';
import { Header, type HeaderProps } from './Header';
import { Scroll } from '../common/forms/Scroll';
import { useStepBack } from './use-step-back';

export interface ScreenProps extends HeaderProps {
  /** For editors' and managers' screens, which use the room of a wide window. */
  wide?: boolean;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The readable column that header, content and footer each sit in. */
export function columnStyle(wide?: boolean): ViewStyle {
  const maxWidth = wide ? WIDTH.wide : WIDTH.column;
  return { width: '100%', maxWidth, alignSelf: 'center', paddingHorizontal: SPACE.gutter };
}

/** The page, header and footer, around content that does its own scrolling. */
export function ScreenFrame({ wide, footer, children, ...header }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const aside = useWide() && wide;
  useStepBack(header.onBack);
  // On a tab, the tab bar keeps clear of the home bar.
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: header.tab ? 0 : bottom,
  };
  return (
    <LinearGradient
      colors={[colors.page, colors.pageEnd]}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.fill, insets]}
    >
      <KeyboardAvoidingView role="main" behavior="padding" style={styles.fill}>
        <View style={columnStyle(wide)}>
          <Header {...header} />
        </View>
        <View style={styles.fill}>{children}</View>
        {Boolean(footer) && (
          <View style={styles.footer}>
            <View style={columnStyle(wide)}>
              <View style={pick(styles, 'actions', { aside })}>{footer}</View>
            </View>
          </View>
        )}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

/** A screen whose children scroll in one column. */
export function Screen({ children, ...frame }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <ScreenFrame {...frame}>
      <Scroll contentStyle={[columnStyle(frame.wide), styles.content]}>{children}</Scroll>
    </ScreenFrame>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  content: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.xl },
  footer: { borderTopWidth: 1, borderColor: colors.hairline },
  actions: { gap: SPACE.sm, paddingVertical: SPACE.md },
  aside: { alignSelf: 'flex-end', minWidth: WIDTH.button, maxWidth: '100%' },
}));

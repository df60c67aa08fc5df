import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../lib/api/connection';
import { toast } from '../../../lib/feedback';
import { useText } from '../../../lib/i18n/text';
import { SPACE } from '../../../lib/theme/tokens';
import { communityText } from '../../../locales/community';
import { go } from '../../../navigation/go';
import type { ComposeParams } from '../../../navigation/screens/community';
import { Button } from '../../common/basics/Button';
import { columnStyle } from '../../frames/Screen';

/** The room that a list leaves at its end for the button. */
export const WRITE_BUTTON_ROOM = 64;

export function WriteButton(params: ComposeParams): ReactElement {
  const t = useText(communityText);
  const online = useOnline();
  const write = (): void => (online ? go('Compose', params) : toast(t('offlineWriting')));
  return (
    <View style={[columnStyle(), styles.corner]}>
      <Button icon="pen" label={t('write')} onPress={write} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    bottom: SPACE.md,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
});

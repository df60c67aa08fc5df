import createQrCode from 'qrcode-generator';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { shareLink } from '../../../lib/files/share-link';
import { useText } from '../../../lib/i18n/text';
import { shareableLink } from '../../../lib/links';
import { LIGHT } from '../../../lib/theme/tokens';
import { associationsText } from '../../../locales/associations';
import { Button } from '../../common/basics/Button';
import { Card } from '../../common/basics/Card';
import { Text } from '../../common/basics/Text';

const SIZE = 232;
/** The blank border that scanners need, in modules. */
const QUIET = 4;

function draw(text: string): { side: number; path: string } {
  const code = createQrCode(0, 'M');
  code.addData(text);
  code.make();
  const places = Array.from({ length: code.getModuleCount() }, (_, at) => at);
  const squares = places.flatMap((y) =>
    places.filter((x) => code.isDark(y, x)).map((x) => `M${x + QUIET} ${y + QUIET}h1v1h-1z`),
  );
  return { side: places.length + 2 * QUIET, path: squares.join('') };
}

/** Dark on light in both themes, since not every scanner reads the reverse. */
function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { side, path } = useMemo(() => draw(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} rx={2} fill={LIGHT.tile} />
        <Path d={path} fill={LIGHT.text} />
      </Svg>
    </View>
  );
}

interface Props {
  title: string;
  path: string;
  hint: string;
}

/** A link to hand out: as a QR code, as text, and to share. */
export function LinkCard({ title, path, hint }: Props): ReactElement {
  const t = useText(associationsText);
  return (
    <>
      <Card kind="hero">
        <Text variant="section" center>
          {title}
        </Text>
        <QrCode text={shareableLink(path)} label={t('qrCode')} />
        <Text center>{hint}</Text>
      </Card>
      <Card kind="tile">
        <Text variant="caption" selectable>
          {shareableLink(path)}
        </Text>
      </Card>
      <Button icon="share-nodes" label={t('shareInvitation')} onPress={() => shareLink(path)} />
    </>
  );
}

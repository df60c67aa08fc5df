import createQrCode from 'qrcode-generator';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT } from '../../../lib/theme/tokens';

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
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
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

import type { ReactElement } from 'react';
import { openWebLink } from '../../lib/links';
import { Text } from '../common/basics/Text';

/** It ends before closing punctuation, and before a Korean particle written straight after it. */
const WEB_ADDRESS = /(https?:\/\/[\w.~:/?#@!$&*+,;=%-]*[\w/=-])/;

/** Plain text whose web addresses can be tapped. Each shows exactly where it leads. */
export function LinkedText({ text }: { text: string }): ReactElement {
  return (
    <Text selectable>
      {text.split(WEB_ADDRESS).map((part, at) =>
        at % 2 === 0 ? (
          part
        ) : (
          <Text
            key={at}
            role="link"
            tone="accent"
            style={{ textDecorationLine: 'underline' }}
            onPress={() => openWebLink(part)}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

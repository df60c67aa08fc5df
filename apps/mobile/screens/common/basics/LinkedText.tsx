import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { findLinks } from '../../../lib/find-links';
import { openWebLink } from '../../../lib/links';
import { Text } from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { children: string };

/** What someone wrote, with its web addresses tappable. Each shows exactly where it leads. */
export function LinkedText({ children, ...props }: Props): ReactElement {
  const parts = useMemo(() => findLinks(children), [children]);
  return (
    <Text selectable {...props}>
      {parts.map(({ text, isLink }, at) =>
        isLink ? (
          <Text
            key={at}
            role="link"
            aria-level={undefined}
            variant={props.variant}
            tone="accent"
            style={{ textDecorationLine: 'underline' }}
            onPress={() => openWebLink(text)}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

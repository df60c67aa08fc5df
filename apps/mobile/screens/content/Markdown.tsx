import MarkdownIt from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';
import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import MarkdownDisplay, { type RenderRules } from 'react-native-markdown-display';
import { openWebLink } from '../../lib/links';
import { FONT } from '../../lib/theme/fonts';
import { makeStyles } from '../../lib/theme/theme';
import { typeStyle } from '../../lib/theme/type-style';
import { RADIUS, SPACE } from '../../lib/theme/tokens';

// Without the image rule, `![text](address)` is a link, so an article loads nothing by itself.
// The plug-in lets emphasis end before a Korean particle: `**희귀질환(RD)**은`.
const parser = new MarkdownIt({ html: false, breaks: true }).disable('image').use(cjkFriendly);
parser.validateLink = (address) => /^https?:\/\//i.test(address);
parser.inline.ruler.before('link', 'image_mark', (state) => {
  const isImageMark = /^!\[[^\]]*\]\(/.test(state.src.slice(state.pos, state.pos + 300));
  if (isImageMark) state.pos += 1;
  return isImageMark;
});

const heading: RenderRules['heading1'] = (node, children, _, styles) => (
  <View key={node.key} role="heading" aria-level={3} style={styles[`_VIEW_SAFE_${node.type}`]}>
    {children}
  </View>
);

const RULES: RenderRules = {
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading])),
  link: (node, children, _, styles) => (
    <NativeText
      key={node.key}
      role="link"
      style={styles.link}
      onPress={() => openWebLink(node.attributes.href)}
    >
      {children}
    </NativeText>
  ),
};

/** An article's body. It runs no HTML, shows no images, and links only to web pages. */
export function Markdown({ children }: { children: string }): ReactElement {
  return (
    <MarkdownDisplay markdownit={parser} rules={RULES} style={useStyles()}>
      {children}
    </MarkdownDisplay>
  );
}

const useStyles = makeStyles((colors) => {
  const major = { ...typeStyle('section'), ...FONT.bold, marginTop: SPACE.lg };
  const minor = { ...typeStyle('body'), ...FONT.bold, marginTop: SPACE.md };
  const code = { backgroundColor: colors.tile, borderColor: colors.hairline, padding: SPACE.xs };
  const marker = { marginLeft: SPACE.xs, marginRight: SPACE.sm };
  return {
    body: { ...typeStyle('body'), ...FONT.regular, color: colors.text },
    paragraph: { marginTop: SPACE.xs, marginBottom: SPACE.sm },
    heading1: major,
    heading2: major,
    heading3: minor,
    heading4: minor,
    heading5: minor,
    heading6: minor,
    // A phone's bold is a font of its own, which a weight on top would replace with the system's.
    strong: { fontWeight: 'normal', ...FONT.bold },
    link: { color: colors.accent },
    blockquote: {
      backgroundColor: colors.card,
      borderColor: colors.accent,
      marginLeft: 0,
      marginVertical: SPACE.sm,
      paddingHorizontal: SPACE.md,
    },
    list_item: { marginVertical: SPACE.xs },
    bullet_list_icon: marker,
    ordered_list_icon: marker,
    code_inline: code,
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.hairline, marginVertical: SPACE.md },
    table: { borderColor: colors.hairline, borderRadius: RADIUS.icon, overflow: 'hidden' },
    thead: { ...FONT.bold, backgroundColor: colors.card },
    tr: { borderColor: colors.hairline },
    th: { padding: SPACE.sm },
    td: { padding: SPACE.sm },
  };
});

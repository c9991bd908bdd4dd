import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import Markdown, { type ASTNode, type RenderRules } from 'react-native-markdown-display';

import { createStyles } from '@/ui/theme/theme';
import { fontFamilies, radii, spacing, typography } from '@/ui/theme/tokens';

const HEADING_RULE_NAMES = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);

const renderHeading: RenderRules[string] = (node, children, _parents, styles) => (
  <View key={node.key} accessible role="heading" style={styles.headingFrame}>
    {children}
  </View>
);

const renderCell: RenderRules[string] = (node, children, [row], styles) => (
  <View
    key={node.key}
    style={[styles.cell, row?.children[0]?.key === node.key && styles.firstCell]}
  >
    {children}
  </View>
);

function isLastChild(node: ASTNode, parent: ASTNode | undefined): boolean {
  return parent?.children.at(-1)?.key === node.key;
}

const RULES: RenderRules = {
  ...Object.fromEntries(HEADING_RULE_NAMES.map((name) => [name, renderHeading])),
  // The library's own image rule throws.
  image: (node, _children, _parents, styles) => (
    <Image
      key={node.key}
      source={node.attributes.src}
      accessibilityLabel={node.attributes.alt}
      contentFit="contain"
      style={styles.image}
    />
  ),
  tr: (node, children, [parent], styles) => (
    <View
      key={node.key}
      accessible
      style={[styles.tr, parent?.type === 'tbody' && isLastChild(node, parent) && styles.lastRow]}
    >
      {children}
    </View>
  ),
  th: renderCell,
  td: renderCell,
  // A line break typed inside a paragraph is a space, as in standard Markdown.
  softbreak: (node) => <Text key={node.key}> </Text>,
};

export function ArticleBody({ markdown }: { markdown: string }): ReactElement {
  const styles = useStyles();

  return (
    <Markdown rules={RULES} style={styles}>
      {markdown}
    </Markdown>
  );
}

const useStyles = createStyles((colors) => {
  const code = { borderWidth: 0, backgroundColor: colors.surfaceMuted };
  const cellText = { fontSize: 14, lineHeight: 20 };
  const listMarker = { marginLeft: 0, marginRight: 0, minWidth: 24, color: colors.success };

  return {
    body: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 26, color: colors.text },
    paragraph: { marginTop: 6, marginBottom: 6 },
    headingFrame: { marginTop: 20, marginBottom: 2 },
    heading1: typography.figure,
    heading2: typography.heading,
    heading3: typography.button,
    heading4: typography.button,
    heading5: typography.button,
    heading6: typography.button,
    // The bundled font has one family for each weight, and no italic.
    strong: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    em: { fontStyle: 'normal', color: colors.textMuted },
    link: { color: colors.success },
    blockquote: {
      marginLeft: 0,
      marginVertical: 10,
      paddingHorizontal: spacing.card,
      paddingVertical: 8,
      borderLeftWidth: 0,
      borderRadius: radii.input,
      backgroundColor: colors.warningTint,
      fontFamily: fontFamilies.semiBold,
    },
    list_item: { marginVertical: 4 },
    bullet_list_icon: { ...listMarker, fontFamily: fontFamilies.bold },
    ordered_list_icon: { ...listMarker, fontFamily: fontFamilies.bold },
    table: {
      marginVertical: 10,
      paddingHorizontal: spacing.gap,
      borderWidth: 0,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    tr: { borderColor: colors.border },
    lastRow: { borderBottomWidth: 0 },
    cell: { flex: 1, paddingHorizontal: 4, paddingVertical: 10 },
    firstCell: { flex: 1.4 },
    th: { ...cellText, fontFamily: fontFamilies.bold },
    td: cellText,
    hr: { marginVertical: spacing.gap, backgroundColor: colors.border },
    image: { width: '100%', aspectRatio: 16 / 9 },
    code_inline: code,
    code_block: code,
    fence: code,
  };
});

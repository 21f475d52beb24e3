import { StyleSheet, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { SPACING } from '../../config/layout';
import { AppText } from '../common/AppText';
import { BulletList } from '../common/BulletList';

const MARKDOWN_PARSER = MarkdownIt();

// The library's own rules use an unscaled Text. Inline nodes stay plain strings here, so that
// the enclosing AppText can measure their longest word.
const MARKDOWN_RULES = {
  body: (node, children) => (
    <View key={node.key} style={styles.body}>
      {children}
    </View>
  ),
  heading2: (node, children) => (
    <AppText
      key={node.key}
      variant="subheading"
      isHeading
      style={styles.heading}
    >
      {children}
    </AppText>
  ),
  paragraph: (node, children) => <AppText key={node.key}>{children}</AppText>,
  bullet_list: (node, children) => (
    <BulletList key={node.key} items={children} />
  ),
  ordered_list: (node, children) => (
    <BulletList isNumbered key={node.key} items={children} />
  ),
  strong: (node, children) => (
    <AppText key={node.key} variant="bodyStrong">
      {children}
    </AppText>
  ),
  list_item: (node, children) => children,
  textgroup: (node, children) => children,
  text: node => node.content,
};

/** Renders Markdown: level 2 headings, paragraphs, flat lists and bold text. */
export function ArticleBody({ body }) {
  return (
    <Markdown markdownit={MARKDOWN_PARSER} rules={MARKDOWN_RULES}>
      {body}
    </Markdown>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.md, marginVertical: SPACING.md },
  heading: { marginTop: SPACING.md },
});

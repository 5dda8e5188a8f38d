import type { TextVariant } from '@fourmost/theme';
import { ScrollView } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { Span } from '../common/BareText';
import { Text } from '../common/Text';
import { View } from '../common/View';
import { Link } from './Link';
import { TickBox } from './TickBox';

const TICK_BOX = /^\[([ x])\] /i;
const MIN_COLUMN_WIDTH = 112;

/** The text that a list item starts with. */
const openingOf = (item: ASTNode | undefined) =>
  item?.type === 'list_item'
    ? item.children[0]?.children[0]?.children.find(
        (child, index) => index === 0 && child.type === 'text',
      )
    : undefined;

/** A screen's own title is its only first-level heading. */
const heading = (variant: TextVariant, level: 2 | 3): RenderFunction =>
  function drawHeading(node, children) {
    return (
      <Text key={node.key} heading={level} variant={variant} selectable>
        {children}
      </Text>
    );
  };

const list: RenderFunction = (node, children, _parents, styles) => (
  <View
    key={node.key}
    role="list"
    style={[styles.list, !!node.children[0]?.index && styles.listGoesOn]}
  >
    {children}
  </View>
);

const listItem: RenderFunction = (node, children, [parent], styles) => {
  const tick = TICK_BOX.exec(openingOf(node)?.content ?? '')?.[1];
  const marker =
    parent?.type === 'ordered_list' ? `${Number(parent.attributes.start ?? 1) + node.index}.` : '•';
  return (
    <View key={node.key} role="listitem" style={styles.item}>
      {tick ? (
        <TickBox isTicked={tick !== ' '} style={styles.box} />
      ) : (
        <Text color="muted" style={styles.marker}>
          {marker}
        </Text>
      )}
      <View style={styles.itemBody}>{children}</View>
    </View>
  );
};

const codeBlock: RenderFunction = (node, _children, _parents, styles) => (
  <Text key={node.key} selectable style={styles.codeBlock}>
    {node.content.trimEnd()}
  </Text>
);

const cell: RenderFunction = (node, children, _parents, styles) => (
  <Text
    key={node.key}
    variant={node.type === 'th' ? 'bodyStrong' : 'body'}
    selectable
    style={[styles.cell, styles[node.attributes.style]]}
  >
    {children}
  </Text>
);

/** A table with more columns than fit scrolls sideways by itself. */
const table: RenderFunction = (node, children, _parents, styles) => {
  const columns = node.children[0]?.children[0]?.children.length ?? 0;
  return (
    <ScrollView
      key={node.key}
      horizontal
      tabIndex={0}
      contentContainerStyle={[styles.grid, { width: columns * MIN_COLUMN_WIDTH }]}
    >
      {children}
    </ScrollView>
  );
};

const box = (style: string): RenderFunction =>
  function drawBox(node, children, _parents, styles) {
    return (
      <View key={node.key} style={styles[style]}>
        {children}
      </View>
    );
  };

const emphasis: RenderFunction = (node, children, _parents, styles) => (
  <Span key={node.key} style={styles[node.type]}>
    {children}
  </Span>
);

/** Words are bare strings inside one `Text` per block, which keeps a long note light. */
export const rules: RenderRules = {
  body: box('blocks'),
  blockquote: box('quote'),
  hr: box('rule'),
  table,
  thead: box('gridHead'),
  tr: box('gridRow'),
  th: cell,
  td: cell,
  heading1: heading('dialogTitle', 2),
  heading2: heading('cardTitle', 2),
  heading3: heading('bodyStrong', 3),
  heading4: heading('bodyStrong', 3),
  heading5: heading('bodyStrong', 3),
  heading6: heading('bodyStrong', 3),
  bullet_list: list,
  ordered_list: list,
  list_item: listItem,
  code_block: codeBlock,
  fence: codeBlock,
  paragraph: (node, children) => (
    <Text key={node.key} selectable>
      {children}
    </Text>
  ),
  strong: emphasis,
  em: emphasis,
  s: emphasis,
  inline: (_node, children) => children,
  text: (node, _children, parents) =>
    openingOf(parents[2]) === node ? node.content.replace(TICK_BOX, '') : node.content,
  softbreak: () => '\n',
  hardbreak: () => '\n',
  code_inline: (node, _children, _parents, styles) => (
    <Span key={node.key} style={styles.code}>
      {node.content}
    </Span>
  ),
  link: (node, children, _parents, styles) => (
    <Link key={node.key} href={node.attributes.href} style={styles.link}>
      {children}
    </Link>
  ),
  // Loading an image would tell its host when and where the note was read.
  image: ({ key, content, attributes: { src } }, _children, parents, styles) =>
    parents.some(({ type }) => type === 'link') ? (
      content || src
    ) : (
      <Link key={key} href={src} style={styles.link}>
        {content || src}
      </Link>
    ),
};

import { fonts, radius, space } from '@fourmost/theme';
import { Platform } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';

const code = { fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', fontSize: 13 };

export const useMarkdownStyles = themedStyles((colors) => ({
  blocks: { gap: space.md },
  strong: { fontFamily: fonts.semibold },
  // iOS slants no font that lacks an italic face.
  em: { fontStyle: 'italic', ...(Platform.OS === 'ios' && { fontFamily: 'System' }) },
  s: { textDecorationLine: 'line-through' },
  link: { color: colors.primary, textDecorationLine: 'underline' },
  code: { ...code, backgroundColor: colors.fill },
  codeBlock: {
    ...code,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  quote: { gap: space.md, paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.border },
  rule: { height: 1, backgroundColor: colors.border },
  list: { gap: space.xs },
  listGoesOn: { marginTop: space.xs - space.md },
  item: { flexDirection: 'row', gap: space.xs },
  marker: { minWidth: space.xl },
  box: { width: space.xl, paddingTop: 2 },
  itemBody: { flex: 1, gap: space.xs },
  grid: {
    minWidth: '100%',
    flexDirection: 'column',
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  gridHead: { backgroundColor: colors.fill },
  gridRow: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
  cell: { flex: 1, minWidth: 0, padding: space.sm },
  // As the parser names a column's alignment.
  'text-align:center': { textAlign: 'center' },
  'text-align:right': { textAlign: 'right' },
}));

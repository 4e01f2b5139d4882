import { createStyles } from '../../../theme';

export const ICON_SIZE = 18;

export default createStyles(({ radius, spacing, touchTarget }) => ({
  callout: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
  content: { flexDirection: 'row', gap: spacing.sm, paddingVertical: 10 },
  texts: { flex: 1, gap: 2 },
  action: { minWidth: touchTarget, minHeight: touchTarget, justifyContent: 'center' },
  stackedAction: { marginTop: -18, marginLeft: ICON_SIZE + spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));

import { createStyles } from '../../../theme';

export default createStyles(({ radius, spacing, touchTarget }) => ({
  callout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  action: { minHeight: touchTarget, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));

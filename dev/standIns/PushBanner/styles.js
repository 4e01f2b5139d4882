import { createStyles } from '../../../src/theme';

export default createStyles(({ spacing }) => ({
  banner: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    boxShadow: '0 8px 24px rgba(15, 20, 36, 0.3)',
  },
  row: { flex: 1, paddingRight: 0 },
}));

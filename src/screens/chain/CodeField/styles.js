import { createStyles } from '../../../theme';

export default createStyles(({ colors, spacing }) => ({
  cells: { flexDirection: 'row', gap: 5 },
  cell: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
  groupStart: { marginLeft: spacing.sm },
  active: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  invalid: { borderColor: colors.error },
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: 'transparent',
    opacity: 0.02,
  },
}));

import { createStyles } from '../../../theme';

export const BAR_AREA_HEIGHT = 120;
export const VALUE_LABEL_HEIGHT = 20;
export const LABEL_WIDTH = 64;

export default createStyles(({ colors, radius, spacing }) => ({
  plot: { height: VALUE_LABEL_HEIGHT + BAR_AREA_HEIGHT + 24 },
  bars: { position: 'absolute', top: VALUE_LABEL_HEIGHT, right: 0, pointerEvents: 'none' },
  plotLabel: { position: 'absolute', width: LABEL_WIDTH },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  selectionTexts: { flex: 1, paddingVertical: 6 },
  selectionFigures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  disabled: { opacity: 0.3 },
}));

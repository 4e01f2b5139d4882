import { createStyles } from '../../../theme';

export const BAR_AREA_HEIGHT = 120;
export const VALUE_LABEL_HEIGHT = 20;
export const LABEL_WIDTH = 64;

// BarChart draws its bars this far below its own top edge.
const BAR_CHART_TOP_INSET = 10;

export default createStyles(({ colors, radius, spacing }) => ({
  plot: { height: VALUE_LABEL_HEIGHT + BAR_AREA_HEIGHT + 24 },
  bars: {
    height: BAR_CHART_TOP_INSET + BAR_AREA_HEIGHT + 2,
    marginTop: VALUE_LABEL_HEIGHT - BAR_CHART_TOP_INSET,
    overflow: 'hidden',
  },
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
  disabled: { opacity: 0.3 },
}));

import { createStyles } from '../../../theme';

export default createStyles(({ colors, fonts, radius, touchTarget }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: 10,
    color: colors.text,
    fontFamily: fonts.default.fontFamily,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

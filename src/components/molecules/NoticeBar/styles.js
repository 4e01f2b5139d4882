import { createStyles } from '../../../theme';

export default createStyles(({ radius, spacing }) => ({
  bar: { margin: spacing.lg, borderRadius: radius.control },
}));

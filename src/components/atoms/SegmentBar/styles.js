import { createStyles } from '../../../theme';

export default createStyles(({ radius }) => ({
  bar: { flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.pill },
  segment: { flexBasis: 0, minWidth: 2, borderRadius: 2 },
}));

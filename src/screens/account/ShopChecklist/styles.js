import { createStyles } from '../../../theme';

export default createStyles(() => ({
  longList: { maxHeight: 290 },
  field: { gap: 6 },
}));

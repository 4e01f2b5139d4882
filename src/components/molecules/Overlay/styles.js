import { createStyles } from '../../../theme';

export default createStyles(() => ({
  content: { flex: 1 },
}));

import { createStyles } from '../../../theme';

export default createStyles(({ spacing }) => ({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -spacing.lg, marginBottom: -spacing.sm },
}));

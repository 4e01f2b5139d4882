import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../atoms/Button';
import { Screen } from '../../atoms/Screen';
import { ErrorCallout } from '../Callout';
import { Dialog } from '../Dialog';
import { Header } from '../Header';
import { ScrollContent } from '../ScrollContent';
import useStyles from './styles';

/** Asks before the user leaves a `useApiForm` form that has unsaved changes. */
export function DiscardGuard({ form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(form.isDirty && !form.isSubmitting, ({ data }) => setBlockedAction(data.action));
  return (
    <Dialog
      isVisible={blockedAction !== null}
      icon="create-outline"
      tone="error"
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      action={{
        label: t('common.discard.action'),
        onPress: () => navigation.dispatch(blockedAction),
      }}
      dismissLabel={t('common.discard.dismiss')}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}

/** The form's failure, if any, above its submit button. */
export function FormSubmit({ form, ...buttonProps }) {
  return (
    <>
      <ErrorCallout error={form.error} />
      <Button {...buttonProps} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

/** A screen that holds one `useApiForm` form. */
export function FormScreen({
  title,
  subtitle,
  form,
  submitLabel,
  submitVariant,
  footer,
  children,
}) {
  const styles = useStyles();
  return (
    <Screen>
      <Header title={title} subtitle={subtitle} />
      <ScrollContent contentStyle={styles.content}>
        {children}
        <FormSubmit form={form} label={submitLabel} variant={submitVariant} />
        {footer}
      </ScrollContent>
      <DiscardGuard form={form} />
    </Screen>
  );
}

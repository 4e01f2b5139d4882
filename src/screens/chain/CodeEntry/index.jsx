import { useNavigation } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'superstruct';
import {
  FormSubmit,
  Header,
  IconTile,
  LinkPrompt,
  Screen,
  ScrollContent,
  Text,
} from '../../../components';
import { useApiForm, useShowNotice } from '../../../hooks';
import { codeSchema } from '../../../utils/validation';
import { CodeField } from '../CodeField';
import useStyles from './styles';

const schema = object({ code: codeSchema });

/**
 * The screen for a pairing or an invitation code. `textKey` prefixes its translation keys, and
 * `redeemCode` resolves to the notice to show on Chain overview.
 */
export function CodeEntry({ textKey, sourceIcon, otherRouteName, redeemCode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showNotice = useShowNotice();
  const form = useApiForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      showNotice(await redeemCode(code));
      notificationAsync(NotificationFeedbackType.Success);
      navigation.popTo('ChainOverview');
    },
  });

  return (
    <Screen>
      <Header title={t(`${textKey}.title`)} subtitle={t(`${textKey}.subtitle`)} />
      <ScrollContent contentStyle={styles.content}>
        <View style={styles.illustration}>
          <IconTile icon={sourceIcon} size={84} />
          <View style={styles.dots}>
            {Array.from({ length: 7 }, (_, index) => (
              <View key={index} style={styles.dot} />
            ))}
          </View>
          <IconTile icon="phone-portrait-outline" size={84} />
        </View>
        <View style={styles.instructions}>
          <Text role="heading" variant="title" align="center">
            {t(`${textKey}.heading`)}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`${textKey}.instructions`)}
          </Text>
        </View>
        <CodeField form={form} label={t(`${textKey}.codeLabel`)} />
        <FormSubmit form={form} label={t(`${textKey}.submit`)} />
        <LinkPrompt
          question={t(`${textKey}.otherQuestion`)}
          label={t(`${textKey}.otherAction`)}
          onPress={() => navigation.replace(otherRouteName)}
        />
      </ScrollContent>
    </Screen>
  );
}

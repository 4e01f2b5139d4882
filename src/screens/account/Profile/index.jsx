import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  ConfirmDialog,
  Gradient,
  Header,
  Icon,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
  Text,
} from '../../../components';
import { useAccount } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { ProfilePhoto } from '../ProfilePhoto';
import { LanguageRow } from './LanguageRow';
import { NotificationSection } from './NotificationSection';
import { TeamSection } from './TeamSection';
import useStyles from './styles';

export function Profile({ navigation }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { services, session } = useRuntime();
  const { privacyPolicyUrl, version } = services.config;
  const { displayName, email } = useAccount();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen>
      <Header isHorizontal title={t('profile.title')} />
      <ScrollContent bounces={false}>
        <Gradient isHorizontal style={styles.identity}>
          <ProfilePhoto />
          <View accessible style={styles.names}>
            <Text variant="title" color="onHeader" align="center">
              {displayName}
            </Text>
            <Text variant="caption" color="onHeaderSecondary" align="center">
              {email}
            </Text>
          </View>
        </Gradient>

        <NotificationSection />
        <TeamSection />

        <SectionHeader title={t('profile.account')} />
        <Card isList>
          <ListRow
            hasChevron
            icon="person-outline"
            title={t('auth.displayName')}
            subtitle={displayName}
            onPress={() => navigation.navigate('EditName')}
          />
          <ListRow
            hasChevron
            hasDivider
            icon="key-outline"
            title={t('profile.password.title')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </Card>

        <SectionHeader title={t('profile.app')} />
        <Card isList>
          <LanguageRow />
          {privacyPolicyUrl ? (
            <ListRow
              hasDivider
              role="link"
              icon="shield-checkmark-outline"
              tone="neutral"
              title={t('profile.privacyPolicy')}
              trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
              onPress={() => services.openUrl(privacyPolicyUrl)}
            />
          ) : null}
          <ListRow
            hasDivider
            icon="log-out-outline"
            tone="error"
            title={t('profile.signOut.title')}
            subtitle={t('profile.signOut.hint')}
            onPress={() => setIsConfirmingSignOut(true)}
          />
        </Card>

        <View>
          <Button
            variant="dangerText"
            label={t('profile.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
          <Text variant="small" color="textSecondary" align="center">
            {t('profile.version', { version })}
          </Text>
        </View>
      </ScrollContent>

      {isConfirmingSignOut && (
        <ConfirmDialog
          icon="log-out-outline"
          title={t('profile.signOut.question')}
          message={t('profile.signOut.message')}
          actionLabel={t('profile.signOut.title')}
          onConfirm={session.signOut}
          onDismiss={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { teamResource } from '../../../api/team';
import { Card, ListRow, SectionHeader } from '../../../components';
import { useOwnedShops, useResource } from '../../../hooks';

/** The owner's controls. A manager has none. */
export function TeamSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownedShopCount = useOwnedShops().length;
  const { data: team } = useResource(teamResource, { isEnabled: ownedShopCount > 0 });
  if (ownedShopCount === 0) return null;

  const teamSummary = team
    ? t('profile.teamSummary', {
        activeCount: team.people.filter(({ isSelf }) => !isSelf).length,
        invitedCount: team.invitations.length,
      })
    : t('team.subtitle');
  return (
    <>
      <SectionHeader title={t('profile.shopsAndTeam')} />
      <Card isList>
        <ListRow
          hasChevron
          icon="people-outline"
          tone="success"
          title={t('team.title')}
          subtitle={teamSummary}
          onPress={() => navigation.navigate('Team')}
        />
        <ListRow
          hasChevron
          hasDivider
          icon="storefront-outline"
          tone="success"
          title={t('team.linkedShops.title')}
          subtitle={t('common.shopCount', { count: ownedShopCount })}
          onPress={() => navigation.navigate('LinkedShops')}
        />
      </Card>
    </>
  );
}

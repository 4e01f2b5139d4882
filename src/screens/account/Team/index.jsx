import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelInvitation, teamResource } from '../../../api/team';
import {
  Avatar,
  Button,
  Card,
  ConfirmDialog,
  ConnectionBanner,
  DataState,
  Header,
  IconButton,
  ListRow,
  ListSkeleton,
  Screen,
  ScrollContent,
  SectionHeader,
} from '../../../components';
import { useFormat, useOwnedShops, useRefreshControl, useResource } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { getDay } from '../../../utils/time';
import useStyles from './styles';

const MAX_NAMED_SHOP_COUNT = 2;

function describeShops(t, ownedShops, shopIds) {
  if (shopIds.length > MAX_NAMED_SHOP_COUNT) {
    return t('common.shopCount', { count: shopIds.length });
  }
  return ownedShops
    .filter(({ id }) => shopIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
}

function People({ people, onOpen }) {
  const { t } = useTranslation();
  const ownedShops = useOwnedShops();
  return (
    <>
      <SectionHeader title={t('team.people')} />
      <Card isList>
        {people.map(({ accountId, displayName, isSelf, shops }, index) => {
          const isOwner = shops.some((access) => access.role === 'owner');
          const role = t(isOwner ? 'team.owner' : 'team.manager');
          const shopIds = shops.map(({ shopId }) => shopId);
          return (
            <ListRow
              key={accountId}
              hasDivider={index > 0}
              hasChevron={!isSelf}
              leading={<Avatar name={displayName} />}
              title={isSelf ? t('team.self', { name: displayName }) : displayName}
              subtitle={`${role} · ${describeShops(t, ownedShops, shopIds)}`}
              onPress={isSelf ? undefined : () => onOpen(accountId)}
            />
          );
        })}
      </Card>
    </>
  );
}

function Invitations({ invitations, onCancel }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const ownedShops = useOwnedShops();
  if (invitations.length === 0 || ownedShops.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('team.invited')} />
      <Card isList>
        {invitations.map((invitation, index) => (
          <ListRow
            key={invitation.id}
            hasDivider={index > 0}
            icon="mail-outline"
            tone="warning"
            title={invitation.email}
            subtitle={t('team.invitationSummary', {
              shops: describeShops(t, ownedShops, invitation.shopIds),
              day: formatDay(getDay(invitation.expiresAt, ownedShops[0].timezone), 'short'),
            })}
            trailing={
              <IconButton
                icon="close-circle-outline"
                color="textSecondary"
                label={t('team.cancellation.label', { email: invitation.email })}
                onPress={() => onCancel(invitation)}
                style={styles.cancelButton}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}

export function Team({ navigation }) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const resource = useResource(teamResource);
  const [invitationToCancel, setInvitationToCancel] = useState(null);
  const inviteAction = {
    variant: 'primary',
    icon: 'person-add-outline',
    label: t('team.invite.title'),
    onPress: () => navigation.navigate('InviteManager'),
  };
  const isEmpty =
    resource.data?.invitations.length === 0 && resource.data.people.every(({ isSelf }) => isSelf);

  async function confirmCancellation() {
    await cancelInvitation(api, invitationToCancel.id);
    await queryClient.invalidateQueries({ queryKey: teamResource.key });
  }

  return (
    <Screen>
      <Header title={t('team.title')} subtitle={t('team.subtitle')} />
      <ScrollContent refreshControl={useRefreshControl(resource)}>
        <ConnectionBanner resource={resource} />
        <DataState
          resource={resource}
          skeleton={<ListSkeleton rowCount={3} />}
          empty={
            isEmpty && {
              icon: 'people-outline',
              title: t('team.empty.title'),
              message: t('team.empty.message'),
              action: inviteAction,
            }
          }
        >
          {({ people, invitations }) => (
            <>
              <Button {...inviteAction} />
              <People
                people={people}
                onOpen={(accountId) => navigation.navigate('TeamMember', { accountId })}
              />
              <Invitations invitations={invitations} onCancel={setInvitationToCancel} />
            </>
          )}
        </DataState>
      </ScrollContent>
      {invitationToCancel && (
        <ConfirmDialog
          icon="mail-outline"
          title={t('team.cancellation.question')}
          message={t('team.cancellation.message', { email: invitationToCancel.email })}
          actionLabel={t('team.cancellation.action')}
          dismissLabel={t('team.cancellation.dismiss')}
          onConfirm={confirmCancellation}
          onDismiss={() => setInvitationToCancel(null)}
        />
      )}
    </Screen>
  );
}

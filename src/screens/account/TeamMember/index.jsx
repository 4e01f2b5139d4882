import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removePerson, setManagerShops, teamResource } from '../../../api/team';
import {
  Avatar,
  Button,
  Card,
  ConfirmDialog,
  DataState,
  Header,
  ListRow,
  Screen,
  ScrollContent,
  SectionHeader,
} from '../../../components';
import { useOwnedShops, useResource, useShowNotice } from '../../../hooks';
import { useRuntime } from '../../../runtime/RuntimeContext';
import { ManagerShopsForm } from './ManagerShopsForm';

function CoOwnedShops({ shops, onRemove }) {
  const { t } = useTranslation();
  if (shops.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('team.ownerOf')} />
      <Card isList>
        {shops.map((shop, index) => (
          <ListRow
            key={shop.id}
            hasDivider={index > 0}
            leading={<Avatar isSquare name={shop.name} photoUrl={shop.photoUrl} />}
            title={shop.name}
            subtitle={!shop.canRemove && t('team.earlierOwner')}
            trailing={
              shop.canRemove && (
                <Button
                  variant="dangerText"
                  label={t('common.remove')}
                  aria-label={t('team.removal.removeFrom', { shopName: shop.name })}
                  onPress={() => onRemove(shop)}
                />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}

function PersonAccess({ person: { accountId, displayName, shops: accesses }, onDone }) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const showNotice = useShowNotice();
  // `{shop}` removes an owner from that shop, and `{}` removes a manager from every shop.
  const [removal, setRemoval] = useState(null);
  const shops = useOwnedShops().map((shop) => ({
    ...shop,
    ...accesses.find(({ shopId }) => shopId === shop.id),
  }));
  const [coOwnedShops, otherShops] = partition(shops, { role: 'owner' });
  const managedShopIds = otherShops.filter(({ role }) => role === 'manager').map(({ id }) => id);

  async function saveAccess(request) {
    await request;
    showNotice(t('team.accessChanged', { name: displayName }));
    onDone();
  }

  return (
    <>
      <CoOwnedShops shops={coOwnedShops} onRemove={(shop) => setRemoval({ shop })} />
      {managedShopIds.length > 0 && (
        <ManagerShopsForm
          key={managedShopIds.join()}
          shops={otherShops}
          shopIds={managedShopIds}
          isRemoving={removal !== null}
          onSave={(shopIds) => saveAccess(setManagerShops(api, accountId, shopIds))}
          onRemove={() => setRemoval({})}
        />
      )}
      {removal && (
        <ConfirmDialog
          icon="person-remove-outline"
          title={t('team.removal.question', { name: displayName })}
          message={
            removal.shop
              ? t('team.removal.ownerMessage', { shopName: removal.shop.name })
              : t('team.removal.managerMessage')
          }
          actionLabel={t('common.remove')}
          onConfirm={() =>
            saveAccess(
              removal.shop
                ? removePerson(api, removal.shop.id, accountId)
                : setManagerShops(api, accountId, []),
            )
          }
          onDismiss={() => setRemoval(null)}
        />
      )}
    </>
  );
}

export function TeamMember({ navigation, route }) {
  const { t } = useTranslation();
  const resource = useResource(teamResource);
  const person = resource.data?.people.find(
    ({ accountId }) => accountId === route.params.accountId,
  );
  return (
    <Screen>
      <Header title={person?.displayName ?? t('team.title')} subtitle={person?.email} />
      <ScrollContent>
        <DataState
          resource={resource}
          empty={!person && { icon: 'person-remove-outline', title: t('team.personGone') }}
        >
          {() => <PersonAccess person={person} onDone={() => navigation.goBack()} />}
        </DataState>
      </ScrollContent>
    </Screen>
  );
}

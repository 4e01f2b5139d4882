import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMembersResource } from '../../../api/members';
import { ChipGroup, Screen, SearchField } from '../../../components';
import { usePagedResource } from '../../../hooks';
import { ResourceList } from '../ResourceBody';
import { ShopHeader } from '../ShopHeader';
import { MemberRow } from './MemberRow';
import useStyles from './styles';

const SORTS = ['spent', 'points'];
const SEARCH_DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 200;

/** Returns the trimmed text once typing pauses. Clearing the field takes effect at once. */
function useDebouncedSearch(typedText) {
  const trimmedText = typedText.trim();
  const [search, setSearch] = useState('');
  if (trimmedText === '' && search !== '') setSearch('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(trimmedText), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [trimmedText]);
  return search;
}

export function Members({ route }) {
  const { shopId } = route.params;
  const styles = useStyles();
  const { t } = useTranslation();
  const [sort, setSort] = useState('spent');
  const [typedText, setTypedText] = useState('');
  const search = useDebouncedSearch(typedText);
  const resource = usePagedResource(getMembersResource(shopId, { sort, search }), {
    keepsPreviousData: search !== '',
  });
  const sections = useMemo(() => [{ rows: resource.items }], [resource.items]);
  const renderRow = useCallback(
    (member) => <MemberRow shopId={shopId} member={member} sort={sort} />,
    [shopId, sort],
  );

  const noMatches = {
    icon: 'search-outline',
    title: t('members.noMatches'),
    action: { label: t('members.showAll'), onPress: () => setTypedText('') },
  };
  const noMembers = {
    icon: 'people-outline',
    title: t('members.empty.title'),
    message: t('members.empty.message'),
  };
  return (
    <Screen>
      <ShopHeader shopId={shopId} title={t('members.title')} />
      <SearchField
        placeholder={t('members.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={typedText}
        onChangeText={setTypedText}
        style={styles.search}
      />
      <ChipGroup
        label={t('members.sortLabel')}
        options={SORTS.map((value) => ({ value, label: t(`members.sorts.${value}`) }))}
        value={sort}
        onChange={setSort}
        style={styles.sort}
      />
      <ResourceList
        resource={resource}
        sections={sections}
        renderRow={renderRow}
        filterKey={`${sort}:${search}`}
        empty={search ? noMatches : noMembers}
      />
    </Screen>
  );
}

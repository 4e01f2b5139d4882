import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow } from '../../../components';
import { useFormat } from '../../../hooks';

/** The figure that the list is sorted by is the prominent one. */
export const MemberRow = memo(function MemberRow({ shopId, member, sort }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const navigation = useNavigation();
  const { id, name, photoUrl } = member;
  const spent = formatMoney(member.spent);
  const points = t('members.points', { count: member.points, points: formatNumber(member.points) });
  return (
    <ListRow
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      title={name}
      subtitle={t('members.visitCount', { count: member.visits })}
      value={sort === 'spent' ? spent : points}
      detail={sort === 'spent' ? points : spent}
      onPress={() => navigation.push('MemberDetail', { shopId, memberId: id, name })}
    />
  );
});

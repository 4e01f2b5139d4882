import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks';
import { Pill } from '../../atoms/Pill';

const APPEARANCES = {
  up: { icon: 'arrow-up', tone: 'success' },
  down: { icon: 'arrow-down', tone: 'error' },
  flat: { icon: 'remove', tone: 'neutral' },
};

/** Shows a relative change from `getChangeRatio`, and nothing for null. */
export function ChangePill({ ratio, isOnHeader }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  if (ratio === null) return null;

  const percent = formatPercent(Math.abs(ratio));
  const isFlat = Math.abs(ratio) < 0.005;
  const direction = isFlat ? 'flat' : ratio > 0 ? 'up' : 'down';
  const { icon, tone } = APPEARANCES[direction];
  return (
    <View accessible role="img" aria-label={t(`common.change.${direction}`, { percent })}>
      <Pill icon={icon} tone={isOnHeader ? 'header' : tone} label={percent} />
    </View>
  );
}

import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider, FittedText, Icon, ListRow, Text } from '../../../components';
import { useFormat } from '../../../hooks';
import { joinDetails } from '../../../utils/text';
import { ACTIVITY_APPEARANCES } from '../appearances';
import { listChanges } from './listChanges';
import useStyles from './styles';

function ChangeRow({ label, before, after }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('invoice.history.change', { label, before, after })}>
      <Text variant="label">{label}</Text>
      <View style={styles.change}>
        <FittedText isTabular variant="caption" color="textSecondary" style={styles.changeValue}>
          {before}
        </FittedText>
        <Icon name="arrow-forward" size={13} color="textSecondary" />
        <FittedText isTabular variant="label" color="primary" style={styles.changeValue}>
          {after}
        </FittedText>
      </View>
    </View>
  );
}

function Changes({ before, after }) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  const { lines, payments } = listChanges(before, after);
  const formatLines = (itemLines) =>
    itemLines
      ?.map(({ qty, unitPrice }) => `${formatNumber(qty)} × ${formatMoney(unitPrice)}`)
      .join(', ');
  const describeAmounts = (label, beforeAmount, afterAmount) => ({
    label,
    before: formatMoney(beforeAmount ?? 0),
    after: formatMoney(afterAmount ?? 0),
  });

  const rows = [
    ...lines.map((line) => ({
      label: line.name,
      before: formatLines(line.before) ?? t('invoice.history.absent'),
      after: formatLines(line.after) ?? t('invoice.history.removed'),
    })),
    before.timeCharge !== after.timeCharge &&
      describeAmounts(t('shop.timeCharge'), before.timeCharge, after.timeCharge),
    ...payments.map((payment) =>
      describeAmounts(t(`shop.methods.${payment.name}`), payment.before, payment.after),
    ),
    describeAmounts(t('invoice.total'), before.total, after.total),
  ];
  return rows.filter(Boolean).map((row, index) => <ChangeRow key={index} {...row} />);
}

/** One edit or deletion of an invoice: who, when, why, and the values before and after. */
export function HistoryEntry({ entry, timezone }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, formatSignedMoney } = useFormat();
  const { type, staffName, occurredAt, note, before, after } = entry;
  const isEdit = type === 'invoice_edit';
  const editAmount = before && formatSignedMoney(after.total - before.total);
  // Some shop software empties an invoice as it deletes it.
  const hasChanges = Boolean(before) && (isEdit || !isEqual(before, after));
  return (
    <Card isList>
      <ListRow
        {...ACTIVITY_APPEARANCES[type]}
        title={t(`activities.types.${type}`)}
        subtitle={joinDetails(staffName, formatDateTime(occurredAt, timezone))}
        value={isEdit ? editAmount : formatMoney((before ?? after).total)}
      />
      <View style={styles.history}>
        <Text variant="caption" color={note ? 'text' : 'textSecondary'}>
          {note ? t('invoice.history.reason', { note }) : t('invoice.history.noReason')}
        </Text>
        {(isEdit || hasChanges) && <Divider />}
        {hasChanges && <Changes before={before} after={after} />}
        {isEdit && !before && (
          <Text variant="caption" color="textSecondary">
            {t('invoice.history.noEarlierVersion')}
          </Text>
        )}
      </View>
    </Card>
  );
}

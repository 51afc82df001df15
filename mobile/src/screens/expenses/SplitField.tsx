import { splitMoney } from '@duru/core/expenses/split';
import type { Money } from '@duru/core/money/money';
import { useTranslation } from 'react-i18next';

import CheckRow from '../../components/CheckRow';
import Column from '../../components/Column';
import SegmentedControl from '../../components/SegmentedControl';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { useLocale } from '../../i18n/use-locale';
import { computeUnassignedAmount, splitModeSchema, type SplitInput } from './expense-form';

type SplitRow = SplitInput['rows'][number];

interface SplitFieldProps {
  value: SplitInput;
  /** Null until a readable price has been typed. */
  price: Money | null;
  isInvalid: boolean;
  getParticipantName: (participantId: string) => string;
  onChange: (value: SplitInput) => void;
}

export default function SplitField({
  value,
  price,
  isInvalid,
  getParticipantName,
  onChange,
}: SplitFieldProps) {
  const { t } = useTranslation('expenses');
  const { formatMoney } = useLocale();
  const includedRows = value.rows.filter(row => row.isIncluded);

  function updateRow(row: SplitRow, changes: Partial<SplitRow>) {
    onChange({
      ...value,
      rows: value.rows.map(other => (other === row ? { ...row, ...changes } : other)),
    });
  }

  function formatEqualShare(row: SplitRow, total: Money) {
    const amount =
      splitMoney(
        total,
        includedRows.map(() => 1),
      )[includedRows.indexOf(row)] ?? 0;
    return formatMoney({ ...total, amount });
  }

  function describeUnassignedAmount(total: Money) {
    const unassignedAmount = computeUnassignedAmount(value, total);
    const amount = formatMoney({ ...total, amount: Math.abs(unassignedAmount) });
    return unassignedAmount
      ? t(unassignedAmount > 0 ? 'form.unassigned' : 'form.overassigned', { amount })
      : undefined;
  }

  const hint = price ? describeUnassignedAmount(price) : undefined;
  const message = isInvalid ? (hint ?? t(`form.splitInvalid.${value.mode}`)) : hint;
  return (
    <Column gap="sm">
      <Text variant="strong">{t('form.split')}</Text>
      <SegmentedControl
        values={splitModeSchema.options}
        selectedValue={value.mode}
        getLabel={mode => t(`form.splitMode.${mode}`)}
        onChange={mode => onChange({ ...value, mode })}
      />
      {value.rows.map(row =>
        value.mode === 'equal' ? (
          <CheckRow
            key={row.participantId}
            label={getParticipantName(row.participantId)}
            hint={price ? formatEqualShare(row, price) : undefined}
            isChecked={row.isIncluded}
            onChange={isIncluded => updateRow(row, { isIncluded })}
          />
        ) : (
          <TextField
            key={row.participantId}
            label={getParticipantName(row.participantId)}
            value={row.text}
            placeholder="0"
            inputMode="decimal"
            onChangeText={text => updateRow(row, { text })}
          />
        ),
      )}
      {message ? (
        <Text role={isInvalid ? 'alert' : undefined} color={isInvalid ? 'danger' : 'accent'}>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

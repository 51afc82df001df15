import { CURRENCIES } from '@duru/core/money/currencies';
import { convertToKrw, type Money } from '@duru/core/money/money';
import { parseMoneyInput, toMoneyInput, type MoneyInput } from '@duru/core/money/money-input';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';

import { useRates } from '../api/use-rates';
import { useLocale } from '../i18n/use-locale';
import { spacing } from '../theme/tokens';
import Button from './Button';
import Chip from './Chip';
import Row from './Row';
import Sheet from './Sheet';
import TextField from './TextField';

const MAX_TEXT_LENGTH = 24;
/** The number pad has no key for it. */
const TEN_THOUSAND = '만';

interface MoneyFieldProps {
  label: string;
  value: MoneyInput;
  isInvalid?: boolean;
  /** The won amount saved with an unchanged `value`. It is shown instead of today's conversion. */
  savedKrw?: number | null;
  onChange: (value: MoneyInput) => void;
  ref?: Ref<TextInput>;
}

/** An amount and its currency, with what that comes to in won. Read it with `parseMoneyInput`. */
export default function MoneyField({
  label,
  value,
  isInvalid,
  savedKrw,
  onChange,
  ref,
}: MoneyFieldProps) {
  const { t } = useTranslation('fields');
  const { language, getName, formatKrw, formatDateWithYear } = useLocale();
  const datedRates = useRates();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const money = parseMoneyInput(value);
  const { currency } = money ?? value;

  const describeKrw = (typedMoney: Money) => {
    if (currency === 'KRW') {
      return formatKrw(typedMoney.amount);
    }
    if (savedKrw) {
      return t('money.saved', { amount: formatKrw(savedKrw) });
    }
    return t('money.converted', {
      amount: formatKrw(convertToKrw(typedMoney, datedRates.rates)),
      date: formatDateWithYear(datedRates.date),
    });
  };

  const selectCurrency = (id: string) => {
    setIsChoosingCurrency(false);
    // Rewriting the text drops a typed symbol, which would override the choice.
    onChange(money ? toMoneyInput({ ...money, currency: id }) : { ...value, currency: id });
  };

  return (
    <TextField
      ref={ref}
      label={label}
      value={value.text}
      inputMode="decimal"
      maxLength={MAX_TEXT_LENGTH}
      hint={money ? describeKrw(money) : undefined}
      error={isInvalid ? t(currency === 'KRW' ? 'money.invalidKrw' : 'money.invalid') : undefined}
      onChangeText={text => onChange({ ...value, text })}
      trailing={
        <Row gap="none" style={styles.buttons}>
          {language === 'ko' && currency === 'KRW' && (
            <Button
              variant="plain"
              isCompact
              label={TEN_THOUSAND}
              disabled={value.text.includes(TEN_THOUSAND)}
              onPress={() => onChange({ ...value, text: value.text + TEN_THOUSAND })}
            />
          )}
          <Button
            variant="secondary"
            isCompact
            icon="chevron-down"
            label={currency}
            aria-label={`${t('money.currency')}: ${currency}`}
            onPress={() => setIsChoosingCurrency(true)}
          />
          {isChoosingCurrency && (
            <Sheet title={t('money.currency')} onClose={() => setIsChoosingCurrency(false)}>
              <Row wraps role="radiogroup">
                {CURRENCIES.map(option => (
                  <Chip
                    key={option.id}
                    label={`${option.id} ${getName(option)}`}
                    isSelected={option.id === currency}
                    onPress={() => selectCurrency(option.id)}
                  />
                ))}
              </Row>
            </Sheet>
          )}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { paddingRight: spacing.xs },
});

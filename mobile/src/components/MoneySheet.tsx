import { LIMITS } from '@duru/core/limits';
import { convertToKrw, type Money } from '@duru/core/money/money';
import { parseMoneyInput, toMoneyInput } from '@duru/core/money/money-input';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRates } from '../api/use-rates';
import Button from './Button';
import MoneyField from './MoneyField';
import Sheet from './Sheet';

interface MoneySheetProps {
  title: string;
  label: string;
  initialKrw: number | null;
  onSave: (money: Money) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for one amount, in any currency. */
export default function MoneySheet({
  title,
  label,
  initialKrw,
  onSave,
  onClose,
  children,
}: MoneySheetProps) {
  const { t } = useTranslation();
  const { rates } = useRates();
  const [input, setInput] = useState(
    initialKrw === null
      ? { text: '', currency: 'KRW' }
      : toMoneyInput({ amount: initialKrw, currency: 'KRW' }),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const money = parseMoneyInput(input);
  const isValid = money !== null && convertToKrw(money, rates) <= LIMITS.priceKrw;

  function saveMoney() {
    setIsSubmitted(true);
    if (isValid) {
      onSave(money);
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('save')} onPress={saveMoney} />}>
      <MoneyField
        label={label}
        value={input}
        isInvalid={isSubmitted && !isValid}
        onChange={setInput}
      />
      {children}
    </Sheet>
  );
}

import { getRates } from '@duru/core/api/rates';
import { convertToKrw } from '@duru/core/money/money';
import {
  getLocalDate,
  getLocalTime,
  KOREA_TIME_ZONE,
  toZonedTime,
} from '@duru/core/time/zoned-time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCachedQuery } from '../../api/queries';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { getCity } from '../../lib/cities';
import { colors, radii, spacing } from '../../theme/tokens';

/** A currency worth less than this, such as the forint, is quoted for 100 units. */
const SMALL_UNIT_KRW = 100;

interface DayFactsProps {
  cityId: string;
  now: Date;
}

/** The time in the city and in Korea, and the city's exchange rate, each with its date. */
export default function DayFacts({ cityId, now }: DayFactsProps) {
  const { t } = useTranslation('today');
  const { formatDate, formatDateWithYear, formatKrw, formatMoney, getName } = useLocale();
  const datedRates = useCachedQuery(getRates, {}).data;
  const city = getCity(cityId);

  const describeTime = (label: string, timeZone: string) => {
    const zonedTime = toZonedTime(now, timeZone);
    return { label, value: getLocalTime(zonedTime), detail: formatDate(getLocalDate(zonedTime)) };
  };
  const facts = [
    describeTime(getName(city), city.timeZone),
    describeTime(t('korea'), KOREA_TIME_ZONE),
  ];

  const rate = datedRates?.rates[city.currency];
  if (rate) {
    const money = { amount: rate < SMALL_UNIT_KRW ? 100 : 1, currency: city.currency };
    const isThisYear = datedRates.date.startsWith(String(now.getUTCFullYear()));
    const formatRateDate = isThisYear ? formatDate : formatDateWithYear;
    facts.push({
      label: formatMoney(money),
      value: formatKrw(convertToKrw(money, datedRates.rates)),
      detail: t('rateDate', { date: formatRateDate(datedRates.date) }),
    });
  }

  return (
    <Row wraps style={styles.strip}>
      {facts.map(({ label, value, detail }) => (
        <Column key={label} gap="none" accessible testID="day-fact" style={styles.fact}>
          <Text variant="label">{label}</Text>
          <Text variant="subtitle">{value}</Text>
          <Text variant="caption">{detail}</Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.card },
  fact: { flexGrow: 1, maxWidth: '100%', alignItems: 'center' },
});

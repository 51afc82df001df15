import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DateTimeField from '../../components/DateTimeField';
import Row from '../../components/Row';

interface DateTimeRowProps {
  /** Names this end of the booking, such as "Check-in". */
  edge: string;
  date: string | null;
  time: string | null;
  /** Where the pickers open while their fields are empty. */
  initialValues: { startDate: string; startTime: string };
  error?: string;
  onDateChange: (date: string) => void;
  onTimeChange: (time: string) => void;
  onClear?: () => void;
}

export default function DateTimeRow({
  edge,
  date,
  time,
  initialValues,
  error,
  onDateChange,
  onTimeChange,
  onClear,
}: DateTimeRowProps) {
  const { t } = useTranslation('bookings');
  return (
    <Row wraps style={styles.row}>
      <View style={styles.date}>
        <DateTimeField
          mode="date"
          label={t('form.date', { edge })}
          value={date}
          initialValue={initialValues.startDate}
          onChange={onDateChange}
          onClear={onClear}
        />
      </View>
      <View style={styles.time}>
        <DateTimeField
          mode="time"
          label={t('form.time', { edge })}
          value={time}
          initialValue={initialValues.startTime}
          error={error}
          onChange={onTimeChange}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 200 },
  time: { flexGrow: 1, flexBasis: 110 },
});

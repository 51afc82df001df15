import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import Button from '../components/Button';
import Sheet from '../components/Sheet';
import { colors } from '../theme/tokens';
import { fromPickerDate, toPickerDate } from './picker-values';
import type { DateTimePickerProps } from './platform';

function getNativeProps({ mode, value, minimumDate }: DateTimePickerProps) {
  return {
    mode,
    value: toPickerDate(mode, value),
    minimumDate: minimumDate ? toPickerDate('date', minimumDate) : undefined,
  };
}

function AndroidPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...getNativeProps(props),
      is24Hour: true,
      onValueChange: (_event, date) => props.onConfirm(fromPickerDate(props.mode, date)),
      onDismiss: props.onDismiss,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState(props.value);
  return (
    <Sheet
      title={props.label}
      onClose={props.onDismiss}
      footer={<Button label={t('done')} onPress={() => props.onConfirm(draft)} />}>
      <NativePicker
        {...getNativeProps({ ...props, value: draft })}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.language}
        themeVariant="light"
        accentColor={colors.selected}
        style={styles.picker}
        onValueChange={(_event, date) => setDraft(fromPickerDate(props.mode, date))}
      />
    </Sheet>
  );
}

export default function PhoneDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

import { parseRequest } from '@duru/core/api/requests';
import { MAX_REQUEST_LENGTH } from '@duru/core/requests/conditions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { useApiQuery } from '../../api/queries';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import SearchPill from '../../components/SearchPill';
import { useIsOnline } from '../../lib/connectivity';
import { useAppNavigation } from '../../navigation/routes';
import { sizes } from '../../theme/tokens';
import ExampleRequests from './ExampleRequests';
import ParsedConditions from './ParsedConditions';

const PARSE_DEBOUNCE_MS = 200;

export default function RequestComposer() {
  const { t } = useTranslation(['home', 'conditions', 'common']);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [input, setInput] = useState('');
  const [refusedText, setRefusedText] = useState<string>();
  const text = input.trim();
  const [parsedText] = useDebounce(text, PARSE_DEBOUNCE_MS);
  const parsing = useApiQuery(
    parseRequest,
    { body: { text: parsedText } },
    { enabled: parsedText !== '' && isOnline, keepsPreviousData: parsedText !== '' },
  );
  const conditions = text !== '' && isOnline ? parsing.data?.conditions : undefined;

  // Half-typed text is often out of scope, so that is said only on submitting.
  // If the parse has not arrived yet, the results screen says it instead.
  function submitRequest() {
    if (text === '') {
      return;
    }
    if (conditions?.outOfScope && parsedText === text && !parsing.isPlaceholderData) {
      setRefusedText(text);
      return;
    }
    Keyboard.dismiss();
    navigation.navigate('RouteResults', { text });
  }

  return (
    <Column>
      <SearchPill
        label={t('requestLabel')}
        placeholder={t('requestPlaceholder')}
        value={input}
        maxLength={MAX_REQUEST_LENGTH}
        onChangeText={setInput}
        onSubmitEditing={submitRequest}
        trailing={
          <IconButton
            variant="filled"
            icon="arrow-forward"
            label={t('submit')}
            disabled={text === ''}
            onPress={submitRequest}
          />
        }
      />
      {refusedText === text && (
        <Notice tone="warning" icon="earth-outline" message={t('conditions:outOfScope')} />
      )}
      {text !== '' && !isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('common:error.offline')} />
      )}
      <Column style={styles.suggestions}>
        {conditions && !conditions.outOfScope ? (
          <ParsedConditions conditions={conditions} />
        ) : (
          <ExampleRequests onSelect={setInput} />
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  suggestions: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

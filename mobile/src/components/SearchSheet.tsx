import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../theme/tokens';
import Column from './Column';
import EmptyState from './EmptyState';
import SearchPill from './SearchPill';
import Sheet from './Sheet';
import Text from './Text';
import Touchable from './Touchable';

const MAX_RESULTS = 8;
const ROW_HEIGHT = 52;

interface SearchSheetProps<Option> {
  title: string;
  searchLabel: string;
  searchOptions: (query: string) => readonly Option[];
  getTitle: (option: Option) => string;
  getDetail: (option: Option) => string;
  onSelect: (option: Option) => void;
  /** Also called after a selection. */
  onClose: () => void;
}

/** Picks one option from a long list by typing part of its name. */
export default function SearchSheet<Option extends { id: string }>({
  title,
  searchLabel,
  searchOptions,
  getTitle,
  getDetail,
  onSelect,
  onClose,
}: SearchSheetProps<Option>) {
  const { t } = useTranslation('search');
  const [query, setQuery] = useState('');
  const options = searchOptions(query.trim()).slice(0, MAX_RESULTS);
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchPill label={searchLabel} value={query} onChangeText={setQuery} />
      <Column gap="none" style={styles.results}>
        {options.map(option => (
          <Touchable
            key={option.id}
            style={styles.row}
            onPress={() => {
              onClose();
              onSelect(option);
            }}>
            <Text variant="heading" grows>
              {getTitle(option)}
            </Text>
            <Text color="secondary">{getDetail(option)}</Text>
          </Touchable>
        ))}
        {options.length === 0 && (
          <EmptyState icon="search" title={t('noMatch')} message={t('noMatchHint')} />
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the search box from moving while the user types.
  results: { minHeight: MAX_RESULTS * ROW_HEIGHT },
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
});

import type { BrowseFilters, BrowseItem } from '@duru/core/api/browse';
import { seasonSchema } from '@duru/core/time/dates';
import { tripTypeSchema } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../components/Column';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import LoadingState from '../../components/LoadingState';
import Text from '../../components/Text';
import { spacing } from '../../theme/tokens';
import BrowseCard from './BrowseCard';
import ScreenList from '../../components/ScreenList';
import FilterChips from './FilterChips';
import { useBrowseItems, type BrowseSource } from './use-browse-items';

const SKELETON_HEIGHT = 280;

const renderCard = ({ item }: { item: BrowseItem }) => <BrowseCard item={item} />;

interface RouteListProps {
  source: BrowseSource;
  filters: BrowseFilters;
  onFiltersChange: (filters: BrowseFilters) => void;
}

export default function RouteList({ source, filters, onFiltersChange }: RouteListProps) {
  const { t } = useTranslation(['browse', 'common']);
  const query = useBrowseItems(source, filters);

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  };

  const renderStatus = () => {
    if (query.isPending || query.isFetchingNextPage) {
      return <LoadingState rowCount={2} rowHeight={SKELETON_HEIGHT} />;
    }
    if (query.error) {
      const retry = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
      return <ErrorState error={query.error} onRetry={() => void retry()} />;
    }
    if (query.data.length > 0) {
      return null;
    }
    return filters.season || filters.tripType ? (
      <EmptyState
        icon="funnel-outline"
        title={t('noMatch')}
        action={{ label: t('clearFilters'), onPress: () => onFiltersChange({}) }}
      />
    ) : (
      <EmptyState icon="receipt-outline" title={t('noEstimates')} message={t('noEstimatesHint')} />
    );
  };

  return (
    <ScreenList
      data={query.data}
      renderItem={renderCard}
      refreshing={query.isRefetching}
      onRefresh={() => void query.refetch()}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column gap="sm" style={styles.header}>
          <FilterChips
            allLabel={t('anySeason')}
            values={seasonSchema.options}
            selectedValue={filters.season}
            getLabel={season => t(`common:season.${season}`)}
            onChange={season => onFiltersChange({ ...filters, season })}
          />
          <FilterChips
            allLabel={t('anyTripType')}
            values={tripTypeSchema.options}
            selectedValue={filters.tripType}
            getLabel={tripType => t(`common:tripType.${tripType}`)}
            onChange={tripType => onFiltersChange({ ...filters, tripType })}
          />
          <Text variant="caption">{t(`origin.${source}`)}</Text>
        </Column>
      }
      ListFooterComponent={renderStatus()}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.sm },
});

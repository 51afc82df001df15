import type { Destination, DestinationRole } from '@duru/core/requests/edit-conditions';
import { AREAS } from '@duru/core/requests/areas';
import { createNameSearch } from '@duru/core/text/name-search';
import { useTranslation } from 'react-i18next';

import SearchSheet from '../../../components/SearchSheet';
import { useLocale } from '../../../i18n/use-locale';
import { CITIES, COUNTRIES } from '../../../lib/cities';

interface Option extends Destination {
  names: { name: string; nameKo: string; aliases?: string[] };
}

const KINDS_BY_ROLE: Record<DestinationRole, Destination['kind'][]> = {
  include: ['country', 'area', 'city'],
  exclude: ['country', 'city'],
  firstCity: ['city'],
  lastCity: ['city'],
};

const searchOptions = createNameSearch(
  [
    ...COUNTRIES.map((names): Option => ({
      kind: 'country',
      id: names.code,
      country: names.code,
      names,
    })),
    ...CITIES.map((names): Option => ({
      kind: 'city',
      id: names.id,
      country: names.country,
      names,
    })),
    ...AREAS.map((names): Option => ({
      kind: 'area',
      id: names.id,
      country: names.country,
      names,
    })),
  ],
  ({ names }) => [names.name, names.nameKo, ...(names.aliases ?? [])],
);

interface DestinationPickerProps {
  destinationRole: DestinationRole;
  onSelect: (destination: Destination) => void;
  onClose: () => void;
}

export default function DestinationPicker({ destinationRole, ...props }: DestinationPickerProps) {
  const { t } = useTranslation('results');
  const { getName, getCountryName } = useLocale();
  const kinds = KINDS_BY_ROLE[destinationRole];
  return (
    <SearchSheet<Option>
      title={t(`role.${destinationRole}`)}
      searchLabel={t('searchPlaces')}
      searchOptions={query => searchOptions(query).filter(option => kinds.includes(option.kind))}
      getTitle={option => getName(option.names)}
      getDetail={option => (option.kind === 'country' ? '' : getCountryName(option.country))}
      {...props}
    />
  );
}

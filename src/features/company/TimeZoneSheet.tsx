import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { listTimeZoneNames } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { TextField } from '@/components/form/TextField';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/overlay/Sheet';
import { QueryBoundary } from '@/components/QueryBoundary';
import { parseInZone } from '@/domain/calendar';
import { normalizeInput } from '@/domain/typed-input';
import { useServices } from '@/services/ServicesProvider';

const MAX_RESULT_COUNT = 20;

interface TimeZoneSearchProps {
  value: string;
  onSelect: (timeZone: string) => void;
}

export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

function searchTimeZones(timeZones: string[], searchText: string): string[] {
  const getSearchKey = (text: string): string => formatTimeZone(normalizeInput(text)).toLowerCase();
  const searchKey = getSearchKey(searchText);
  return timeZones
    .filter((timeZone) => getSearchKey(timeZone).includes(searchKey))
    .slice(0, MAX_RESULT_COUNT);
}

function TimeZoneSearch({ value, onSelect }: TimeZoneSearchProps): ReactNode {
  const { t } = useTranslation('company');
  const { api, clock, device } = useServices();
  const [searchText, setSearchText] = useState('');
  // Hermes has no `Intl.supportedValuesOf`.
  const query = useQuery({
    queryKey: ['timeZones'],
    queryFn: async () => (await listTimeZoneNames({ client: api })).data,
    staleTime: Infinity,
  });

  function renderResults(timeZones: string[]): ReactNode {
    const suggestions = [...new Set([value, device.getTimeZone()])];
    const results = (searchText.trim() ? searchTimeZones(timeZones, searchText) : suggestions)
      .map((timeZone) => ({ timeZone, localTime: parseInZone(clock.now(), timeZone) }))
      // The phone's time zone database can be older than the server's.
      .filter(({ localTime }) => localTime.isValid);
    if (results.length === 0) {
      return (
        <EmptyState icon="search-outline" title={t('timeZone.noMatch')} message={t('timeZone.noMatchHint')} />
      );
    }
    return results.map(({ timeZone, localTime }) => (
      <ListRow
        key={timeZone}
        title={formatTimeZone(timeZone)}
        subtitle={localTime.toFormat("HH:mm · 'UTC'ZZ")}
        selected={timeZone === value}
        hasChevron={false}
        onPress={() => onSelect(timeZone)}
      />
    ));
  }

  return (
    <View className="h-[480px] shrink">
      <TextField
        label={t('timeZone.search')}
        placeholder={t('timeZone.search')}
        isLabelHidden
        value={searchText}
        onChangeText={setSearchText}
        autoCorrect={false}
        returnKeyType="search"
        className="px-4 py-3"
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <QueryBoundary query={query}>{renderResults}</QueryBoundary>
      </ScrollView>
    </View>
  );
}

export function TimeZoneSheet({
  onClose,
  ...searchProps
}: TimeZoneSearchProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation('company');
  return (
    <Sheet title={t('timeZone.label')} onClose={onClose} isScrollable={false}>
      <TimeZoneSearch {...searchProps} />
    </Sheet>
  );
}

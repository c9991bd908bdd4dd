import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { CLIMATE_BY_ZONE, CLIMATE_ZONES, findCities } from '@/core/heat-pump/climate-zones';
import type { ClimateZone } from '@/core/quotes/types';
import { Field } from '@/ui/forms/field';
import { SearchField } from '@/ui/forms/search-field';
import { SegmentedControl } from '@/ui/forms/segmented-control';
import { useLocalizer } from '@/ui/i18n/localizer';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';

const LISTED_CITY_COUNT = 3;

type ClimateZoneFieldProps = { value: ClimateZone; onChange: (zone: ClimateZone) => void };

export function ClimateZoneField({ value, onChange }: ClimateZoneFieldProps): ReactElement {
  const { t, formatQuantity } = useLocalizer();
  const [query, setQuery] = useState('');
  const [isSearching, setIsSearching] = useState(false);

  const matches = isSearching ? findCities(query).slice(0, LISTED_CITY_COUNT) : [];
  const { designTemperatureC, cities } = CLIMATE_BY_ZONE[value];

  function changeQuery(text: string): void {
    setQuery(text);
    setIsSearching(text.trim() !== '');
  }

  function selectZone(zone: ClimateZone, cityName = ''): void {
    Keyboard.dismiss();
    setQuery(cityName);
    setIsSearching(false);
    onChange(zone);
  }

  return (
    <Field
      label={t('wizard.heatPump.zone')}
      isRequired
      hint={t('wizard.heatPump.zoneHint', {
        temperature: formatQuantity(designTemperatureC, '°C'),
        cities: cities.slice(0, LISTED_CITY_COUNT).join(', '),
      })}
    >
      <Column gap={8}>
        <SearchField
          placeholder={t('wizard.heatPump.findCity')}
          value={query}
          onChangeText={changeQuery}
        />
        {matches.length > 0 && (
          <ListCard>
            {matches.map(({ name, zone }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={t('quotes.zone', { zone })}
                onPress={() => selectZone(zone, name)}
              />
            ))}
          </ListCard>
        )}
        {isSearching && matches.length === 0 && (
          <Text variant="caption">{t('wizard.heatPump.noCity')}</Text>
        )}
        <SegmentedControl
          accessibilityLabel={t('wizard.heatPump.zone')}
          options={CLIMATE_ZONES.map((zone) => ({ value: zone, label: zone }))}
          value={value}
          onChange={selectZone}
        />
      </Column>
    </Field>
  );
}

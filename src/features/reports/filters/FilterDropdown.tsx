import compact from 'lodash/compact';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StatusBar, useWindowDimensions, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { ChipFace } from '@/components/ChoiceChip';
import { Icon } from '@/components/Icon';
import { MenuSheet } from '@/components/overlay/MenuSheet';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { normalizeInput } from '@/domain/typed-input';
import { FLOATING_SHADOW } from '@/theme/effects';
import { ThemeScope, useTheme } from '@/theme/ThemeProvider';

interface FilterOption {
  id: string;
  /** Empty for a vehicle without a name. */
  label: string;
  plate?: string;
}

interface FilterDropdownProps {
  name: string;
  /** The label of the option that turns the filter off. */
  allLabel: string;
  options: FilterOption[];
  selectedId: string | undefined;
  onChange: (selectedId: string | undefined) => void;
}

const ALL_OPTION_ID = 'all';
const MIN_OPTION_COUNT_FOR_SEARCH = 12;
const MENU_MARGIN = 16;
const MENU_RADIUS = 12;
// 7.5 rows of 48 px: the half row shows that the menu scrolls.
const MENU_MAX_HEIGHT = 360;

function buildSearchKey(text: string): string {
  return normalizeInput(text).toLowerCase().replace(/[\s-]/g, '');
}

function OptionRow({ option, selected }: { option: FilterOption; selected?: boolean }): ReactNode {
  const { colorScheme } = useTheme();
  // In a browser, the library's Modal is outside the element that defines the colour variables.
  return (
    <ThemeScope colorScheme={colorScheme} className="min-h-12 flex-row items-center gap-3 px-4 py-2">
      {option.plate ? <Plate plate={option.plate} /> : null}
      <Text
        weight={selected ? 'semibold' : 'medium'}
        color={selected ? 'accent' : 'title'}
        className="flex-1"
      >
        {option.label}
      </Text>
      {selected && <Icon name="checkmark" color="accent" />}
    </ThemeScope>
  );
}

export function FilterDropdown({
  name,
  allLabel,
  options,
  selectedId,
  onChange,
}: FilterDropdownProps): ReactNode {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOptionId = selectedId ?? ALL_OPTION_ID;
  const items = [{ id: ALL_OPTION_ID, label: allLabel }, ...options].map((option: FilterOption) => ({
    ...option,
    fullLabel: compact([option.plate, option.label]).join(', '),
  }));
  const selectedItem = items.find(({ id }) => id === selectedOptionId);
  const label = selectedItem?.plate ?? selectedItem?.label ?? name;

  function selectOption(id: string): void {
    onChange(id === ALL_OPTION_ID ? undefined : id);
  }

  const sheetItems = items.map(({ id, fullLabel }) => ({
    label: fullLabel,
    selected: id === selectedOptionId,
    onPress: () => selectOption(id),
  }));

  // VoiceOver cannot reach the library's options, whose Modal is one accessible element, so it gets a sheet.
  return (
    <View accessible={Platform.OS === 'ios'} onAccessibilityTap={() => setIsSheetOpen(true)}>
      <Dropdown
        accessibilityLabel={`${name}: ${label}`}
        data={items}
        valueField="id"
        labelField="fullLabel"
        value={selectedOptionId}
        onChange={({ id }: FilterOption) => selectOption(id)}
        renderItem={(option: FilterOption, selected) => <OptionRow option={option} selected={selected} />}
        search={options.length >= MIN_OPTION_COUNT_FOR_SEARCH}
        searchQuery={(keyword, fullLabel) => buildSearchKey(fullLabel).includes(buildSearchKey(keyword))}
        searchPlaceholder={t('filter.search')}
        searchPlaceholderTextColor={colors.secondary}
        autoScroll={false}
        maxHeight={MENU_MAX_HEIGHT}
        backgroundColor={colors.scrim}
        activeColor={colors['primary-soft']}
        // The chip replaces the library's own text and arrow.
        renderLeftIcon={(isOpen) => (
          <View className="min-h-12 max-w-56 justify-center">
            <ChipFace
              label={label}
              selected={isOpen || selectedId !== undefined}
              trailingIcon={isOpen ? 'chevron-up' : 'chevron-down'}
            />
          </View>
        )}
        renderRightIcon={() => null}
        selectedTextProps={{ style: { display: 'none' } }}
        inputSearchStyle={{ color: colors.title, borderColor: colors.border, borderRadius: 8 }}
        containerStyle={{
          ...FLOATING_SHADOW,
          // The library adds the status bar's height, which a position in an edge-to-edge window already includes.
          marginTop: -(StatusBar.currentHeight ?? 0),
          left: MENU_MARGIN,
          width: windowWidth - 2 * MENU_MARGIN,
          overflow: 'hidden',
          borderRadius: MENU_RADIUS,
          borderWidth: 1,
          borderColor: colors.border,
          backgroundColor: colors.surface,
        }}
      />
      {isSheetOpen && <MenuSheet title={name} items={sheetItems} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

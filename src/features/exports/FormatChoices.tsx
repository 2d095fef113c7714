import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';

import type { ExportFormat } from './export-formats';

interface FormatChoicesProps {
  title: string;
  formats: ExportFormat[];
  selectedFormat: ExportFormat;
  onSelect: (format: ExportFormat) => void;
}

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  dailyReports: 'document-text-outline',
  rollCallRegister: 'people-outline',
  monthlyInspection: 'clipboard-outline',
  shifts: 'time-outline',
  events: 'list-outline',
  stops: 'hourglass-outline',
  'roll-calls': 'people-outline',
  inspections: 'clipboard-outline',
};

export function FormatChoices({ title, formats, selectedFormat, onSelect }: FormatChoicesProps): ReactNode {
  const { t } = useTranslation('exports');
  return (
    <>
      <SectionTitle title={title} />
      <View role="radiogroup" aria-label={title}>
        {formats.map((format) => (
          <ListRow
            key={format}
            leading={
              <IconCircle
                icon={FORMAT_ICONS[format]}
                tone={format === selectedFormat ? 'primary' : 'neutral'}
              />
            }
            title={t(`format.${format}.title`)}
            subtitle={t(`format.${format}.description`)}
            selected={format === selectedFormat}
            hasChevron={false}
            onPress={() => onSelect(format)}
          />
        ))}
      </View>
    </>
  );
}

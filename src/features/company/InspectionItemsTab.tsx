import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingAddButton } from '@/components/FloatingAddButton';
import { ListRow } from '@/components/ListRow';
import { type MenuItem, MenuSheet } from '@/components/overlay/MenuSheet';
import { Text } from '@/components/Text';
import { listInspectionItems } from '@/database/company-lists';
import type { InspectionItem } from '@/domain/inspection';
import { useServices } from '@/services/ServicesProvider';
import { useLocalQuery } from '@/services/use-local-query';

import { buildArchiveMenuItem } from './archive-menu-item';
import { useCompanyLists } from './company-lists';
import { CompanyList, type CompanyTabProps } from './CompanyList';
import { InspectionItemFormSheet } from './InspectionItemFormSheet';
import { updateInspectionItem } from './list-requests';
import { MenuButton } from './MenuButton';
import { MoveItemSheet } from './MoveItemSheet';

type OpenSheet = { kind: 'menu' | 'move'; item: InspectionItem } | { kind: 'form'; item?: InspectionItem };

export function InspectionItemsTab({ header }: CompanyTabProps): ReactNode {
  const { t } = useTranslation('company');
  const services = useServices();
  const query = useCompanyLists();
  const activeItems = useLocalQuery(listInspectionItems);
  const archivedItems = query.data?.inspectionItems.filter(({ archived }) => archived);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);

  function listActions(item: InspectionItem): MenuItem[] {
    const archiveMenuItem = buildArchiveMenuItem({
      name: item.label,
      isArchived: item.archived,
      consequence: t('items.archiveMessage'),
      saveArchived: (archived) => updateInspectionItem(services, item.id, { archived }),
    });
    if (item.archived) return [archiveMenuItem];
    return [
      { label: t('items.rename'), icon: 'create-outline', onPress: () => setSheet({ kind: 'form', item }) },
      {
        label: t('items.move'),
        icon: 'swap-vertical-outline',
        onPress: () => setSheet({ kind: 'move', item }),
      },
      archiveMenuItem,
    ];
  }

  function renderItemRow(item: InspectionItem): ReactElement {
    const openMenu = (): void => setSheet({ kind: 'menu', item });
    return (
      <ListRow
        title={item.label}
        leading={
          !item.archived && (
            <Text variant="label" color="secondary" tabular className="min-w-6 text-center">
              {activeItems.findIndex(({ id }) => id === item.id) + 1}
            </Text>
          )
        }
        control={<MenuButton name={item.label} onPress={openMenu} />}
        hasChevron={false}
        onPress={openMenu}
      />
    );
  }

  return (
    <>
      <CompanyList
        header={header}
        query={{ ...query, data: archivedItems && [...activeItems, ...archivedItems] }}
        isActive={({ archived }) => !archived}
        inactiveTitle={t('archive.heading')}
        renderRow={renderItemRow}
      />
      <FloatingAddButton label={t('items.add')} onPress={() => setSheet({ kind: 'form' })} />
      {sheet?.kind === 'menu' && (
        <MenuSheet title={sheet.item.label} items={listActions(sheet.item)} onClose={() => setSheet(null)} />
      )}
      {sheet?.kind === 'move' && (
        <MoveItemSheet item={sheet.item} activeItems={activeItems} onClose={() => setSheet(null)} />
      )}
      {sheet?.kind === 'form' && <InspectionItemFormSheet item={sheet.item} onClose={() => setSheet(null)} />}
    </>
  );
}

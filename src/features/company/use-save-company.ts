import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { type CompanyUpdate, updateCompany } from '@/api/generated';
import { showToast } from '@/components/overlay/toast';
import { invalidateReports } from '@/services/report-queries';
import { useServices } from '@/services/ServicesProvider';

/** Returns the submit handler of a company settings screen. */
export function useSaveCompany(): (body: CompanyUpdate) => Promise<void> {
  const { t } = useTranslation('company');
  const { api, queryClient, session } = useServices();
  const navigation = useNavigation();

  return async (body) => {
    const { data: company } = await updateCompany({ client: api, body });
    session.storeCompany(company);
    // The audit check depends on the hour limits.
    void invalidateReports(queryClient);
    navigation.goBack();
    showToast({ title: t('settingsSaved') });
  };
}

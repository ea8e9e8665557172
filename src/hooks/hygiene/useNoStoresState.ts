import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/components/ui/EmptyState';
import { useAppNavigation } from '@/navigation/types';

export function useNoStoresState(): EmptyStateProps {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return {
    icon: 'map-pin',
    title: t('hygiene.stores.emptyTitle'),
    message: t('hygiene.stores.emptyMessage'),
    action: { label: t('hygiene.stores.add'), onPress: () => navigation.navigate('Stores') },
  };
}

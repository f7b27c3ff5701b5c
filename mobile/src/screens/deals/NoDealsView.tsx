import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { StateView } from '../../components/StateView';
import { useLocale } from '../../i18n/useLocale';
import { useOpenTab } from '../../navigation/useOpenTab';

interface NoDealsViewProps {
  isFiltered: boolean;
  onShowAll: () => void;
}

export function NoDealsView({ isFiltered, onShowAll }: NoDealsViewProps): ReactElement {
  const { t } = useLocale();
  const openTab = useOpenTab();
  return (
    <StateView
      icon="tag-off-outline"
      title={t('deals.emptyTitle')}
      message={t(isFiltered ? 'deals.emptyMessage' : 'deals.emptyGroupMessage')}
    >
      {isFiltered ? (
        <ActionButton label={t('deals.emptyAction')} onPress={onShowAll} />
      ) : (
        <ActionButton
          icon="magnify"
          label={t('deals.emptyGroupAction')}
          onPress={() => openTab('Search')}
        />
      )}
    </StateView>
  );
}

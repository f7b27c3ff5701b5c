import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { OpenScanButton } from '../../components/OpenScanButton';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import type { SearchInput } from '../../domain/searchInput';
import { useLocale } from '../../i18n/useLocale';
import { useOpenTab } from '../../navigation/useOpenTab';

export function NoResultsView({ input }: { input: SearchInput }): ReactElement {
  const { t } = useLocale();
  const openTab = useOpenTab();
  return (
    <ScrollBody>
      {input.kind === 'link' ? (
        <StateView
          icon="link-variant-off"
          title={t('search.linkTitle')}
          message={t('search.linkMessage')}
        >
          <ActionButton
            icon="magnify"
            label={t('product.searchByName')}
            onPress={() => openTab('Search')}
          />
        </StateView>
      ) : (
        <StateView
          icon="magnify-close"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage', { query: input.query })}
        >
          <OpenScanButton />
        </StateView>
      )}
    </ScrollBody>
  );
}

import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ActionButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { StateView } from '../../components/StateView';
import { useLocale } from '../../i18n/useLocale';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useLocale();
  const queryClient = useQueryClient();

  function restart(): void {
    // The first screen shows the deals, so a response that caused the error must not render again.
    queryClient.removeQueries({ queryKey: ['deals'] });
    resetErrorBoundary();
  }

  return (
    <Screen>
      <ScrollBody>
        <StateView
          icon="alert-circle-outline"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <ActionButton label={t('common.crashAction')} onPress={restart} />
        </StateView>
      </ScrollBody>
    </Screen>
  );
}

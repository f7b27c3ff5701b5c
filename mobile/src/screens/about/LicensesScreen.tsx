import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SheetSettingRow } from '../../components/SettingRow';
import { Sheet } from '../../components/Sheet';
import { StackHeader } from '../../components/StackHeader';
import { useLocale } from '../../i18n/useLocale';
import licenses from './licenses.generated.json';

export function LicensesScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen>
      <StackHeader title={t('about.licenses')} />
      <ScrollBody>
        <RowCard>
          {licenses.map(({ name, license, text }) => (
            <SheetSettingRow
              key={name}
              label={name}
              value={license}
              renderSheet={(onClose) => (
                <Sheet title={name} onClose={onClose}>
                  <AppText variant="note">{text || license}</AppText>
                </Sheet>
              )}
            />
          ))}
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}

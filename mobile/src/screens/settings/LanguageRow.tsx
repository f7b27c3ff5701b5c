import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { OptionPicker } from '../../components/OptionPicker';
import { SheetSettingRow } from '../../components/SettingRow';
import { Sheet } from '../../components/Sheet';
import { LANGUAGES } from '../../domain/settings';
import { LANGUAGE_NAMES } from '../../i18n/i18n';
import { useLocale } from '../../i18n/useLocale';
import { useSetting, useUpdateSettings } from '../../state/settings';

export function LanguageRow(): ReactElement {
  const { t } = useLocale();
  const selectedLanguage = useSetting('language');
  const updateSettings = useUpdateSettings();
  return (
    <SheetSettingRow
      label={t('settings.language')}
      value={LANGUAGE_NAMES[selectedLanguage]}
      renderSheet={(onClose) => (
        <Sheet title={t('settings.language')} onClose={onClose}>
          <OptionPicker
            label={t('settings.language')}
            values={LANGUAGES}
            selectedValue={selectedLanguage}
            getLabel={(language) => LANGUAGE_NAMES[language]}
            onSelect={(language) => updateSettings({ language })}
          />
          <ActionButton label={t('common.done')} onPress={onClose} />
        </Sheet>
      )}
    />
  );
}

import { OptionSheet, PickerButton, useDisclosure } from '@tidystamp/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SiteChoice } from './useSiteChoices';

interface SitePickerProps {
  choices: SiteChoice[];
  selectedChoice: SiteChoice;
  onChange: (choiceValue: string) => void;
}

export function SitePicker({ choices, selectedChoice, onChange }: SitePickerProps): ReactNode {
  const { t } = useTranslation('manager');
  const sheet = useDisclosure();

  function getHint(): string | undefined {
    if (selectedChoice.sites.length > 1) return t('reports.archiveHint');
    return selectedChoice.sites[0]?.archived ? t('reports.deletedSiteHint') : undefined;
  }

  return (
    <>
      <PickerButton
        label={t('shell.site')}
        valueText={selectedChoice.label}
        hint={getHint()}
        onPress={sheet.onOpen}
      />
      <OptionSheet
        {...sheet}
        title={t('shell.site')}
        options={choices}
        value={selectedChoice.value}
        onChange={onChange}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PressableField } from '@/components/ui/field';
import { SelectSheet } from '@/components/ui/select-sheet';
import { i18n } from '@/lib/i18n';

const US_TIME_ZONES = [
  { timeZone: 'America/New_York', key: 'eastern' },
  { timeZone: 'America/Chicago', key: 'central' },
  { timeZone: 'America/Denver', key: 'mountain' },
  { timeZone: 'America/Phoenix', key: 'arizona' },
  { timeZone: 'America/Los_Angeles', key: 'pacific' },
  { timeZone: 'America/Anchorage', key: 'alaska' },
  { timeZone: 'Pacific/Honolulu', key: 'hawaii' },
  { timeZone: 'America/Puerto_Rico', key: 'atlantic' },
] as const;

/** Any other zone is named by its city: "America/Mexico_City" gives "Mexico City". */
function formatTimeZone(timeZone: string): string {
  const usZone = US_TIME_ZONES.find((candidate) => candidate.timeZone === timeZone);
  if (usZone) return i18n.t(`settings.profile.timeZones.${usZone.key}`);
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

/** Offers the U.S. zones, the phone's and the saved one. Needs a `FormProvider` with a `timeZone`. */
export function TimeZoneField({ savedTimeZone }: { savedTimeZone: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<{ timeZone: string }>();
  const { field, fieldState } = useController({ control, name: 'timeZone' });
  const [isOpen, setIsOpen] = useState(false);

  const phoneTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const usTimeZones = US_TIME_ZONES.map(({ timeZone }) => timeZone);
  const options = [...new Set([phoneTimeZone, ...usTimeZones, savedTimeZone])].map((timeZone) => ({
    value: timeZone,
    label: formatTimeZone(timeZone),
    description: timeZone === phoneTimeZone ? t('settings.profile.phoneTimeZone') : undefined,
  }));

  return (
    <>
      <PressableField
        label={t('settings.profile.timeZone')}
        hint={t('settings.profile.timeZoneHint')}
        error={fieldState.error?.message}
        text={formatTimeZone(field.value)}
        onPress={() => setIsOpen(true)}
      />
      <SelectSheet
        isOpen={isOpen}
        title={t('settings.profile.timeZone')}
        options={options}
        value={field.value}
        onSelect={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

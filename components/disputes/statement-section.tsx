import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { StatementDraft } from '@/hooks/disputes/use-statement-draft';
import { useIsOffline } from '@/lib/stores/connection';
import { showToast } from '@/lib/stores/toast';

export function StatementField({ draft }: { draft: StatementDraft }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function saveStatement(): void {
    Keyboard.dismiss();
    draft.save().then(
      () => showToast(t('disputes.statement.saved')),
      // The field shows the error.
      () => undefined,
    );
  }

  return (
    <>
      <TextField
        multiline
        isOptional
        label={t('disputes.statement.label')}
        placeholder={t('disputes.statement.placeholder')}
        hint={t('disputes.statement.hint')}
        error={draft.error}
        value={draft.text}
        onChangeText={draft.setText}
      />
      {draft.hasChanges && (
        <Button
          variant="tinted"
          label={t('disputes.statement.save')}
          isLoading={draft.isSaving}
          isDisabled={isOffline || draft.isTooLong}
          onPress={saveStatement}
        />
      )}
    </>
  );
}

export function SavedStatement({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!text) return null;
  return (
    <Card className="gap-1">
      <Text variant="label" color="muted">
        {t('disputes.statement.label')}
      </Text>
      <Text selectable>{text}</Text>
    </Card>
  );
}

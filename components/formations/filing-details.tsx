import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ListGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { FormationSummary } from '@/lib/api/generated';
import { i18n } from '@/lib/i18n';
import type { FormationStep } from '@/shared/formation';
import { US_STATES } from '@/shared/identity';

type Filing = Pick<
  FormationSummary,
  'name' | 'entityType' | 'state' | 'members' | 'registeredAgent'
>;

function describeAgent({ registeredAgent: agent, state }: Filing): string | null {
  if (agent?.kind !== 'own') return agent && i18n.t('business.wizard.agent.provided');
  return `${agent.name}\n${agent.line1}, ${agent.city}, ${state} ${agent.zip}`;
}

const ROW_CLASSES = 'flex-row items-center gap-3 px-4 py-2.5';

/** Unlike a `ListRow`, it never truncates: the owner must be able to read the whole filing. */
function DetailRow({
  label,
  value,
  onPress,
}: {
  label: string;
  value: string | null;
  onPress?(): void;
}): ReactElement {
  const content = (
    <View className="flex-1">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="row">{value}</Text>
    </View>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-muted-tint`}
    >
      {content}
      <Icon name="edit" size={18} color="primary" />
    </Pressable>
  );
}

/** What a filing says. With `onEdit`, each row opens the step that changes it. */
export function FilingDetails({
  filing,
  fileNumber,
  onEdit,
}: {
  filing: Filing;
  fileNumber?: string | null;
  onEdit?(step: FormationStep): void;
}): ReactElement {
  const { t } = useTranslation();
  const { name, entityType, state, members } = filing;
  const rows: { step: FormationStep; label: string; value: string | null }[] = [
    { step: 'name', label: t('business.wizard.review.name'), value: name },
    {
      step: 'entity',
      label: t('business.wizard.review.entityType'),
      value: entityType && t(`business.entityTypes.${entityType}`),
    },
    { step: 'state', label: t('business.wizard.review.state'), value: state && US_STATES[state] },
    {
      step: 'members',
      label: t(`business.members.${entityType ?? 'llc'}`),
      value: members.map((member) => `${member.name} · ${member.percent}%`).join('\n'),
    },
    { step: 'agent', label: t('business.wizard.review.agent'), value: describeAgent(filing) },
  ];

  return (
    <ListGroup>
      {rows.map(({ step, label, value }) => (
        <DetailRow
          key={step}
          label={label}
          value={value}
          onPress={onEdit && (() => onEdit(step))}
        />
      ))}
      {fileNumber ? (
        <DetailRow label={t('business.tracker.fileNumber')} value={fileNumber} />
      ) : null}
    </ListGroup>
  );
}

import { useTranslation } from 'react-i18next';
import { Badge, DueBadge, PendingBadge } from '@/components/ui/Badge';
import { Card, ItemCard } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useLocalTaskState } from '@/hooks/home/useLocalTaskState';
import { useOpenTask } from '@/hooks/home/useOpenTask';
import { useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { describeTask } from './describeTask';

type Task = Schemas['HomeTask'];

/** Periods follow the company's time zone, and everything else the store's. */
const periodTaskKinds: Task['kind'][] = ['goals', 'self', 'first'];

function TaskBadge({ task }: { task: Task }) {
  const { t } = useTranslation();
  const { companyTimeZone } = useCurrentUser();
  const today = useToday(periodTaskKinds.includes(task.kind) ? companyTimeZone : undefined);
  if (task.isReturned) return <Badge label={t('home.sentBack')} tone="danger" />;
  if (!task.dueDate) return <Icon name="chevron-right" />;
  if (task.kind === 'hygiene_check') return <Badge label={t('common.today')} tone="info" />;
  if (task.kind === 'own_qualification' && task.dueDate < today)
    return <Badge label={t('home.expired')} tone="danger" />;
  return <DueBadge dueDate={task.dueDate} today={today} />;
}

function TaskCard({ task }: { task: Task }) {
  const { t } = useTranslation();
  const openTask = useOpenTask();
  const { isPending, doneCount } = useLocalTaskState(task);
  const { title, description, icon, tone } = describeTask({ ...task, doneCount }, t);
  return (
    <ItemCard
      title={title}
      description={description}
      edge={tone}
      leading={<IconTile name={icon} tone={tone} />}
      trailing={isPending ? <PendingBadge /> : <TaskBadge task={task} />}
      onPress={() => openTask(task)}
    />
  );
}

export function TaskList({ tasks }: { tasks: Task[] }) {
  const { t } = useTranslation();
  return (
    <Section
      title={t('home.toDo')}
      trailing={
        tasks.length > 0 && (
          <Text color="secondary">{t('home.taskCount', { count: tasks.length })}</Text>
        )
      }
    >
      {tasks.map((task) => (
        <TaskCard key={`${task.kind}:${task.subjectId}`} task={task} />
      ))}
      {tasks.length === 0 && (
        <Card>
          <Row gap={16}>
            <IconTile name="coffee" tone="success" size={52} isRound />
            <Column gap={2} fill>
              <Text variant="cardTitle">{t('home.allDoneTitle')}</Text>
              <Text color="secondary">{t('home.allDoneMessage')}</Text>
            </Column>
          </Row>
        </Card>
      )}
    </Section>
  );
}

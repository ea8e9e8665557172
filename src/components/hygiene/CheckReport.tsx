import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, PendingBadge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';
import { formatInstantDate, formatInstantTime } from '@/utils/format';
import { formatAuthor } from '@/utils/hygiene';
import { dayStyles } from './dayStyles';
import { FlagCard } from './FlagCard';
import { ResultList, type ResultListProps } from './ResultList';

interface SummaryCardProps {
  icon: IconName;
  tone: Tone;
  itemCount: number;
  flagCount: number;
  description: string;
}

function SummaryCard(props: PropsWithChildren<SummaryCardProps>) {
  const { icon, tone, itemCount, flagCount, description, children } = props;
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap={16}>
        <IconTile name={icon} tone={tone} size={56} isRound />
        <Column gap={4} fill>
          <Text role="heading" variant="heading">
            {flagCount > 0
              ? t('hygiene.check.flagged', { count: flagCount })
              : t('hygiene.check.allOk', { count: itemCount })}
          </Text>
          <Text color="secondary">{description}</Text>
          {children}
        </Column>
      </Row>
    </Card>
  );
}

function getCheckStatus(flags: Schemas['HygieneFlag'][]) {
  if (flags.length === 0) return 'done';
  return flags.every((flag) => flag.resolvedAt) ? 'resolved' : 'flagged';
}

interface CheckReportProps {
  check: Schemas['HygieneCheck'];
  /** Leaves out the submitter, and the notes, which may name people. */
  isAnonymous?: boolean;
}

export function CheckReport({ check, isAnonymous }: CheckReportProps) {
  const { t } = useTranslation();
  const { submittedAt, timeZone, flags } = check;
  const clockTime = formatInstantTime(submittedAt, timeZone);
  const date = formatInstantDate(submittedAt, timeZone, 'short');
  const time = check.isLate ? t('hygiene.check.timeOnDate', { time: clockTime, date }) : clockTime;
  const description = isAnonymous
    ? t('hygiene.check.submittedAt', { time })
    : t('hygiene.check.submittedBy', { name: formatAuthor(check.author), time });

  return (
    <>
      <SummaryCard
        {...dayStyles[getCheckStatus(flags)]}
        itemCount={check.items.length}
        flagCount={flags.length}
        description={description}
      >
        {check.isLate && <Badge label={t('hygiene.late')} tone="warning" icon="clock" />}
      </SummaryCard>
      {flags.length > 0 && !isAnonymous && (
        <Section title={t('hygiene.check.flags')}>
          {flags.map((flag) => (
            <FlagCard key={flag.id} flag={flag} timeZone={timeZone} />
          ))}
        </Section>
      )}
      <ResultList items={check.items} results={check.results} />
    </>
  );
}

export function PendingCheckReport({ items, results }: ResultListProps) {
  const { t } = useTranslation();
  const allResults = Object.values(results);
  return (
    <>
      <SummaryCard
        icon="upload-cloud"
        tone="warning"
        itemCount={allResults.length}
        flagCount={allResults.filter((result) => !result.ok).length}
        description={t('hygiene.check.waiting')}
      >
        <PendingBadge />
      </SummaryCard>
      <ResultList items={items} results={results} />
    </>
  );
}

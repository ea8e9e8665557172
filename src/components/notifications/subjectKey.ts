import type { Schemas } from '@/services/api/types';

type Subject = Pick<Schemas['Notification'], 'subjectType' | 'subjectId'>;

/** The inbox selects a subject, not a notification, which leaves the unread list as soon as it is opened. */
export function getSubjectKey({ subjectType, subjectId }: Subject): string {
  return `${subjectType}:${subjectId}`;
}

export function parseSubjectKey(key: string): Subject {
  const [subjectType, subjectId = ''] = key.split(':');
  return { subjectType: subjectType as Subject['subjectType'], subjectId };
}

import { useTranslation } from 'react-i18next';
import { Introduction } from '@/components/auth/Introduction';
import { Badge } from '@/components/ui/Badge';
import { Hint } from '@/components/ui/Banner';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';

export function ImportGuide() {
  const { t } = useTranslation();
  return (
    <>
      <Introduction
        icon="file-text"
        title={t('invites.import.introTitle')}
        message={t('invites.import.introMessage')}
      />
      <ListGroup title={t('invites.import.columns')}>
        <ListRow
          icon="mail"
          title={t('auth.email')}
          description={t('invites.import.emailDescription')}
          trailing={<Badge label={t('invites.import.required')} tone="info" />}
        />
        <ListRow
          icon="user"
          tone="neutral"
          title={t('invites.form.name')}
          description={t('invites.import.nameDescription')}
        />
        <ListRow
          icon="shield"
          tone="neutral"
          title={t('common.role')}
          description={t('invites.import.roleDescription')}
        />
        <ListRow
          icon="map-pin"
          tone="neutral"
          title={t('invites.import.units')}
          description={t('invites.import.unitsDescription')}
        />
      </ListGroup>
      <Hint message={t('invites.import.limits')} />
    </>
  );
}

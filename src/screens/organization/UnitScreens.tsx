import { useTranslation } from 'react-i18next';
import { UnitEditor } from '@/components/organization/UnitEditor';
import { unitIcons } from '@/components/organization/unitIcons';
import { UnitList } from '@/components/organization/UnitList';
import type { UnitKind } from '@/hooks/organization/useOrganization';
import { ListDetail } from '@/navigation/ListDetail';

function UnitsScreen({ kind }: { kind: UnitKind }) {
  const { t } = useTranslation();
  return (
    <ListDetail
      renderList={(selection) => <UnitList kind={kind} {...selection} />}
      renderDetail={(detail) => <UnitEditor kind={kind} {...detail} />}
      placeholder={{
        icon: unitIcons[kind],
        title: t(`organization.${kind}.select`),
        message: t('organization.selectMessage'),
      }}
    />
  );
}

export const StoresScreen = () => <UnitsScreen kind="store" />;
export const GradesScreen = () => <UnitsScreen kind="grade" />;
export const CoursesScreen = () => <UnitsScreen kind="course" />;

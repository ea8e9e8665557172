import { useTranslation } from 'react-i18next';
import { TemplateEditor } from '@/components/hygiene/TemplateEditor';
import { TemplateList } from '@/components/hygiene/TemplateList';
import { ListDetail } from '@/navigation/ListDetail';

export function HygieneTemplatesScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      renderList={(selection) => <TemplateList {...selection} />}
      renderDetail={({ id }) => <TemplateEditor storeId={id} />}
      placeholder={{
        icon: 'check-square',
        title: t('hygiene.templates.selectTitle'),
        message: t('hygiene.templates.selectMessage'),
      }}
    />
  );
}

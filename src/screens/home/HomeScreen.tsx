import { useTranslation } from 'react-i18next';
import { HomeHeader } from '@/components/home/HomeHeader';
import { NewPosts } from '@/components/home/NewPosts';
import { Overview } from '@/components/home/Overview';
import { isSetupComplete, SetupChecklist } from '@/components/home/SetupChecklist';
import { TaskList } from '@/components/home/TaskList';
import { UpcomingShift } from '@/components/home/UpcomingShift';
import { ItemCard } from '@/components/ui/Card';
import { Columns, COLUMNS_MAX_WIDTH } from '@/components/ui/Columns';
import { Icon, IconTile } from '@/components/ui/Icon';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useCurrentUser } from '@/contexts/SessionContext';
import { useHome, useOfflinePrefetch } from '@/hooks/home/useHome';
import { useAppNavigation } from '@/navigation/types';

function AdminSettingsCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ItemCard
      title={t('organization.admin.title')}
      description={t('organization.admin.description')}
      leading={<IconTile name="sliders" tone="violet" />}
      trailing={<Icon name="chevron-right" />}
      onPress={() => navigation.navigate('Admin')}
    />
  );
}

export function HomeScreen() {
  const isAdmin = useCurrentUser().role === 'admin';
  const query = useHome();
  useOfflinePrefetch(query.data);

  return (
    <Screen
      header={<HomeHeader unreadCount={query.data?.unreadCount ?? 0} />}
      maxWidth={COLUMNS_MAX_WIDTH}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ shifts, tasks, posts, overview, setup }) => {
          const isSettingUp = setup !== undefined && !isSetupComplete(setup);
          return (
            <Columns
              first={
                <>
                  <UpcomingShift shifts={shifts} />
                  {isAdmin && <AdminSettingsCard />}
                  {isSettingUp && <SetupChecklist setup={setup} />}
                  {(tasks.length > 0 || !isSettingUp) && <TaskList tasks={tasks} />}
                </>
              }
              second={
                <>
                  {overview && <Overview overview={overview} />}
                  <NewPosts posts={posts} />
                </>
              }
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}

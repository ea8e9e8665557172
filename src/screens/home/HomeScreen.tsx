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
import type { Schemas } from '@/services/api/types';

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

function HomePrimary({ shifts, tasks, setup }: Schemas['Home']) {
  const isAdmin = useCurrentUser().role === 'admin';
  const isSettingUp = setup !== undefined && !isSetupComplete(setup);
  return (
    <>
      <UpcomingShift shifts={shifts} />
      {isAdmin && <AdminSettingsCard />}
      {isSettingUp && <SetupChecklist setup={setup} />}
      {(tasks.length > 0 || !isSettingUp) && <TaskList tasks={tasks} />}
    </>
  );
}

export function HomeScreen() {
  const query = useHome();
  useOfflinePrefetch(query.data?.tasks);
  const { posts = [], overview, unreadCount = 0 } = query.data ?? {};
  const hasOverview =
    overview !== undefined && (overview.periods.length > 0 || overview.hygiene.storeCount > 0);
  const hasSecondColumn = hasOverview || posts.length > 0;

  return (
    <Screen
      header={<HomeHeader unreadCount={unreadCount} />}
      maxWidth={hasSecondColumn || !query.data ? COLUMNS_MAX_WIDTH : undefined}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(home) =>
          hasSecondColumn ? (
            <Columns
              first={<HomePrimary {...home} />}
              second={
                <>
                  {hasOverview && <Overview overview={overview} />}
                  {posts.length > 0 && <NewPosts posts={posts} />}
                </>
              }
            />
          ) : (
            <HomePrimary {...home} />
          )
        }
      </QueryView>
    </Screen>
  );
}

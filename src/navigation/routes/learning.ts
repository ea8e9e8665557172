import { LearnScreen } from '@/screens/learning/LearnScreen';
import { EditPostScreen, NewPostScreen } from '@/screens/learning/PostEditorScreens';
import { EditVideoScreen, NewVideoScreen } from '@/screens/learning/VideoEditorScreens';
import { VideoViewersScreen } from '@/screens/learning/VideoViewersScreen';
import type { ScreenTable } from '../screenTable';

export type LearnView = 'videos' | 'posts';

export type LearningRoutes = {
  /** `selectedId` is `video_<id>` or `post_<id>`. */
  Learn: { selectedId?: string; view?: LearnView } | undefined;
  NewPost: { draftId?: string } | undefined;
  EditPost: { postId: string };
  NewVideo: undefined;
  EditVideo: { videoId: string };
  VideoViewers: { videoId: string };
};

export const learningScreens: ScreenTable<LearningRoutes> = {
  Learn: {
    component: LearnScreen,
    path: 'learn/:selectedId?',
    tab: { icon: 'play-circle', labelKey: 'learning.tab' },
  },
  NewPost: { component: NewPostScreen, path: 'posts/new', roles: ['manager', 'admin'] },
  // An author who has since become staff may still edit their post.
  EditPost: { component: EditPostScreen, path: 'posts/:postId/edit' },
  NewVideo: { component: NewVideoScreen, path: 'videos/new', roles: ['admin'] },
  EditVideo: { component: EditVideoScreen, path: 'videos/:videoId/edit', roles: ['admin'] },
  VideoViewers: {
    component: VideoViewersScreen,
    path: 'videos/:videoId/viewers',
    roles: ['manager', 'admin'],
  },
};

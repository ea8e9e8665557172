import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '@/contexts/PlatformContext';
import { useSession } from '@/contexts/SessionContext';
import { useKeepActive } from '@/hooks/useKeepActive';
import { buildMediaSource } from '@/services/media/buildMediaSource';
import { savePhoto } from '@/services/media/savePhoto';
import type { PickedVideo } from '@/services/platform/MediaServices';
import { translateErrorCode } from '@/utils/errorMessages';

/** The server's limit, checked here because iOS copies the whole file before it sends the first byte. */
const MAX_VIDEO_BYTES = 2 * 1024 ** 3;

type VideoUploadState =
  /** `picking` lasts until the system has copied or converted the video, which can take minutes. */
  | { status: 'idle' | 'picking' | 'permissionRefused' }
  | { status: 'uploading'; video: PickedVideo; fraction: number }
  /** `video` is set when sending it again may succeed. */
  | { status: 'failed'; message: string; video?: PickedVideo };

interface VideoUploadCallbacks {
  onUploaded(storagePath: string, fileName: string): void;
  /** Gets a photo of an early frame, if the device can capture one. */
  onCover(photoPath: string): void;
}

/** Picks a video and uploads it at once. The upload is never queued, and ends with the component. */
export function useVideoUpload({ onUploaded, onCover }: VideoUploadCallbacks) {
  const { t } = useTranslation();
  const { apiUrl, photos, videos } = usePlatform();
  const { token, queryClient } = useSession();
  const [state, setState] = useState<VideoUploadState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(undefined);

  useKeepActive(state.status === 'uploading');
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function captureCover(video: PickedVideo): Promise<string> {
    return savePhoto(photos.files, await videos.captureFrame(video));
  }

  async function uploadVideo(video: PickedVideo) {
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    setState({ status: 'uploading', video, fraction: 0 });
    try {
      const { status, body } = await videos.upload(
        video,
        buildMediaSource(apiUrl, token, '/media'),
        {
          signal,
          onProgress: (fraction) =>
            !signal.aborted && setState({ status: 'uploading', video, fraction }),
        },
      );
      if (signal.aborted) return;
      // The native uploader bypasses the API client, which ends the session on the refetch's 401.
      if (status === 401) void queryClient.invalidateQueries();
      if (status !== 201) {
        const message = translateErrorCode(JSON.parse(body));
        setState({ status: 'failed', message, video: status >= 500 ? video : undefined });
        return;
      }
      onUploaded(JSON.parse(body).storagePath, video.name);
      setState({ status: 'idle' });
    } catch {
      if (!signal.aborted) setState({ status: 'failed', message: t('errors.network'), video });
      return;
    }
    // A video without a cover gets a drawn one, so a failed capture needs no message.
    await captureCover(video).then(onCover, () => undefined);
  }

  async function pickVideo() {
    try {
      if (!(await photos.requestPermission('library')))
        return setState({ status: 'permissionRefused' });
      setState({ status: 'picking' });
      const video = await videos.pickFromLibrary();
      if (!video) return setState({ status: 'idle' });
      if (video.byteCount <= MAX_VIDEO_BYTES) await uploadVideo(video);
      else setState({ status: 'failed', message: t('errors.video_too_large') });
    } catch {
      setState({ status: 'failed', message: t('learning.upload.unreadable') });
    }
  }

  function cancelUpload() {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, pickVideo, uploadVideo, cancelUpload };
}

export type VideoUpload = ReturnType<typeof useVideoUpload>;

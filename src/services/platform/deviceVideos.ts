import { File, UploadType } from 'expo-file-system';
import { launchImageLibraryAsync, VideoExportPreset } from 'expo-image-picker';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type { VideoServices } from './MediaServices';
import { renderJpeg } from './renderJpeg';

const COVER_MAX_EDGE = 1280;
const COVER_POSITION_SEC = 1;

/** iOS yields no thumbnail until the player has loaded its item. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    if (player.status === 'readyToPlay') resolve();
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`Video failed to load, cause=${error?.message}`));
    });
  });
}

export const deviceVideos: VideoServices = {
  async pickFromLibrary() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'videos',
      // Without a preset, iOS returns the original HEVC, which some Android devices cannot play.
      videoExportPreset: VideoExportPreset.H264_1920x1080,
    });
    const asset = assets?.[0];
    if (!asset) return undefined;
    const file = new File(asset.uri);
    return { uri: asset.uri, name: asset.fileName ?? file.name, byteCount: file.size };
  },

  async captureFrame({ uri }) {
    const player = createVideoPlayer(uri);
    try {
      await waitUntilReady(player);
      const [frame] = await player.generateThumbnailsAsync([COVER_POSITION_SEC]);
      if (!frame) throw new Error(`No video frame at positionSec=${COVER_POSITION_SEC}`);
      return await renderJpeg(frame, COVER_MAX_EDGE);
    } finally {
      player.release();
    }
  },

  // Unlike `fetch`, which reads its whole body into memory, the upload task streams from disk.
  upload: (video, { uri, headers }, { signal, onProgress }) =>
    new File(video.uri).upload(uri, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    }),

  // The native players send the headers with each range request.
  openStream: async (source) => source,
};

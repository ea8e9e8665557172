import { getDocumentAsync } from 'expo-document-picker';
import type { VideoServices } from '@/services/platform/MediaServices';
import { fetchBlob } from './browserPhotos';

export const browserVideos: VideoServices = {
  async pickFromLibrary() {
    const file = (await getDocumentAsync({ type: 'video/*', base64: false })).assets?.[0]?.file;
    return file && { uri: URL.createObjectURL(file), name: file.name, byteCount: file.size };
  },

  async captureFrame({ uri }) {
    const video = Object.assign(document.createElement('video'), { src: uri, currentTime: 1 });
    await new Promise((onseeked, onerror) => Object.assign(video, { onseeked, onerror }));
    const size = { width: video.videoWidth, height: video.videoHeight };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return canvas.toDataURL('image/jpeg');
  },

  // `fetch` reports no upload progress.
  async upload(video, { uri, headers }, { signal, onProgress }) {
    const form = new FormData();
    form.append('file', await fetchBlob(video.uri), video.name);
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', uri);
      for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error('The upload got no response'));
      signal.addEventListener('abort', () => request.abort());
      request.send(form);
    });
  },

  // A `<video>` element cannot send headers, so the preview downloads the whole file first.
  async openStream({ uri, headers }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`Video download failed, status=${response.status}`);
    return { uri: URL.createObjectURL(await response.blob()), headers: {} };
  },
};

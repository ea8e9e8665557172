export const media = {
  photo: 'Photo',
  camera: 'Camera',
  library: 'Library',
  openCamera: 'Camera: take a photo',
  openLibrary: 'Library: choose a photo',
  takePhoto: 'Take a photo',
  shutter: 'Take the photo',
  switchCamera: 'Switch camera',
  cameraFailed: 'The camera isn’t responding. Try again, or close it and use the library.',
  preparingPhoto: 'Preparing the photo',
  photoFailed: 'That photo couldn’t be added. Try another one.',
  viewPhoto: 'View photo {{position}}',
  removePhoto: 'Remove photo {{position}}',
  photoPosition: 'Photo {{position}} of {{total}}',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  permissionRefused: {
    camera: 'Noren isn’t allowed to use the camera. You can go on without a photo.',
    library: 'Noren isn’t allowed to open your photos. You can go on without a photo.',
  },
  continueWithoutPhoto: 'Go on without a photo',
  openSettings: 'Open Settings',
};

export const mediaErrors = {
  photo_too_large: 'That photo is larger than 20 MB. Choose a smaller one.',
  video_too_large: 'That video is larger than 2 GB. Trim it, or export it at a lower quality.',
  media_type_unsupported:
    'That kind of file can’t be used. Choose a photo, or an MP4 or MOV video.',
  media_unreadable: 'That file is damaged and can’t be opened. Choose another one.',
  media_unavailable: 'The server can’t store files right now. Please try again later.',
  media_missing: 'An attached file is no longer available. Remove it and attach it again.',
};

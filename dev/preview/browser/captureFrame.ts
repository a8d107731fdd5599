import { createElement } from './createElement';

const FRAME_TIME_SECONDS = 4;

/** Resolves with the object URL of a JPEG, centre-cropped to `aspectRatio`. */
export async function captureFrame(
  videoUri: string,
  aspectRatio: number,
): Promise<string> {
  const video = createElement('video', { preload: 'auto', src: videoUri });
  await new Promise((resolve, reject) => {
    video.onloadedmetadata = () => (video.currentTime = FRAME_TIME_SECONDS);
    video.onseeked = resolve;
    video.onerror = () =>
      reject(new Error(`Cannot decode ${videoUri}: ${video.error?.message}`));
  });

  const { videoWidth, videoHeight } = video;
  const width = Math.min(videoWidth, videoHeight * aspectRatio);
  const height = width / aspectRatio;
  const canvas = new OffscreenCanvas(width, height);
  canvas
    .getContext('2d')
    ?.drawImage(video, (width - videoWidth) / 2, (height - videoHeight) / 2);
  const image = await canvas.convertToBlob({ type: 'image/jpeg' });
  return URL.createObjectURL(image);
}

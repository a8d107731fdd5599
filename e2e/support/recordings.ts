import { createAudio, createTones, generateRecording } from './media';

/** Lasts 12 s: tones of 2 s that start at 0, 5 and 10 s, and pauses of 3 s. */
export function generatePausedRecording(): string {
  const tones = createTones({
    firstOnsetSeconds: 0,
    periodSeconds: 5,
    lengthSeconds: 2,
  });
  return generateRecording({
    durationSeconds: 12,
    audioTracks: [createAudio(`${tones}|${tones}`)],
  });
}

/** The pauses of that recording, less the default padding of 150 ms. */
export const CUTS_SECONDS = [
  [2.15, 4.85],
  [7.15, 9.85],
];
export const KEPT_SECONDS = 6.6;

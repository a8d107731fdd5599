import { computeVideoBitrate, createRenderPlan } from '../renderPlan';
import { SOURCE } from './builders';

describe('computeVideoBitrate', () => {
  // 0.06 bits per pixel is 3 Mbps, and 0.2 is 10 Mbps.
  const source = { ...SOURCE, width: 1000, height: 1000, fps: 50 };

  it.each([
    ['doubles at most', 1_000_000, 2_000_000],
    ['raises to 0.06 bits per pixel', 2_000_000, 3_000_000],
    ['keeps 0.06 bits per pixel', 3_000_000, 3_000_000],
    ['keeps a bitrate between the limits', 6_000_000, 6_000_000],
    ['caps at 0.2 bits per pixel', 10_000_001, 10_000_000],
  ])('%s', (_, videoBitrate, expected) => {
    expect(computeVideoBitrate({ ...source, videoBitrate }, source)).toBe(
      expected,
    );
  });

  it.each([
    ['hevc', 6_000_000],
    ['vp9', 6_000_000],
    ['av1', 6_000_000],
    ['other', 4_000_000],
  ])('converts 4 Mbps of %s to %i', (videoCodec, expected) => {
    const encoded = { ...source, videoBitrate: 4_000_000, videoCodec };
    expect(computeVideoBitrate(encoded, source)).toBe(expected);
  });

  it('scales by the ratio of output to source pixels', () => {
    const output = { width: 500, height: 1000 };
    expect(
      computeVideoBitrate({ ...source, videoBitrate: 8_000_000 }, output),
    ).toBe(4_000_000);
  });
});

describe('createRenderPlan', () => {
  it('estimates the size from the video bitrate, 128 kbps and the headers', () => {
    expect(
      createRenderPlan(SOURCE, 'landscape_16_9', 8000).estimatedBytes,
    ).toBe(10_132_096);
  });

  it('adds no audio bitrate for a source without audio', () => {
    const source = { ...SOURCE, hasAudio: false };
    expect(
      createRenderPlan(source, 'landscape_16_9', 8000).estimatedBytes,
    ).toBe(10_004_096);
  });

  it('requires 1.2 times the estimate as free space', () => {
    expect(
      createRenderPlan(SOURCE, 'landscape_16_9', 8000).requiredFreeBytes,
    ).toBe(12_158_516);
  });

  it('derives the bitrate from the cropped frame', () => {
    expect(createRenderPlan(SOURCE, 'vertical_9_16', 8000).videoBitrate).toBe(
      3_166_667,
    );
  });
});

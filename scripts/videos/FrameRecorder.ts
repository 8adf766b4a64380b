import type { CDPSession, Page } from '@playwright/test';

import type { VideoEncoder } from './VideoEncoder';

/** Advances the page's paused clock one video frame at a time, and encodes each frame. */
export class FrameRecorder {
  private readonly page: Page;
  private readonly session: CDPSession;
  private readonly encoder: VideoEncoder;
  private readonly frameRate: number;
  private frameCount = 0;
  private lastImage: Buffer | null = null;

  constructor(page: Page, session: CDPSession, encoder: VideoEncoder, frameRate: number) {
    this.page = page;
    this.session = session;
    this.encoder = encoder;
    this.frameRate = frameRate;
  }

  getTimeSec(): number {
    return this.frameCount / this.frameRate;
  }

  async recordFrame(): Promise<void> {
    // The clock takes whole milliseconds.
    const startMs = Math.round(1000 * this.getTimeSec());
    this.frameCount++;
    const elapsedMs = Math.round(1000 * this.getTimeSec()) - startMs;

    // Unlike `runFor`, this fires one animation frame, so the 3D view draws only once.
    await this.page.clock.fastForward(elapsedMs);
    const hasChanged = await this.page.evaluate(
      durationMs => window.recordingHooks.finishFrame(durationMs),
      elapsedMs
    );
    if (hasChanged || !this.lastImage) {
      this.lastImage = await this.captureImage();
    }
    await this.encoder.writeFrame(this.lastImage);
  }

  async recordUntil(timeSec: number): Promise<void> {
    while (this.getTimeSec() < timeSec) {
      await this.recordFrame();
    }
  }

  /** Calls `update` before each frame, with a progress that ends at 1. */
  async recordAnimation(
    durationSec: number,
    update: (progress: number) => Promise<void>
  ): Promise<void> {
    const frameCount = Math.round(durationSec * this.frameRate);
    for (let index = 1; index <= frameCount; index++) {
      await update(index / frameCount);
      await this.recordFrame();
    }
    if (frameCount === 0) {
      await update(1);
    }
  }

  private async captureImage(): Promise<Buffer> {
    const { data } = await this.session.send('Page.captureScreenshot', {
      format: 'jpeg',
      quality: 95,
      optimizeForSpeed: true,
    });
    return Buffer.from(data, 'base64');
  }
}

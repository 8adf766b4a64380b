import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Writable } from 'node:stream';

const KEYFRAME_INTERVAL_SEC = 2;

/** Pipes JPEG frames to ffmpeg, which writes a silent H.264 file. */
export class VideoEncoder {
  private readonly input: Writable;
  private readonly exit: Promise<unknown[]>;

  constructor(outputPath: string, frameRate: number) {
    const options = [
      '-loglevel error -y',
      `-f image2pipe -codec:v mjpeg -framerate ${frameRate} -i pipe:0`,
      // Hardware decoders expect limited range. The tags describe JPEG's colours.
      '-pix_fmt yuv420p -color_range tv',
      '-colorspace smpte170m -color_primaries bt709 -color_trc bt709',
      `-codec:v libx264 -preset veryfast -crf 23 -g ${KEYFRAME_INTERVAL_SEC * frameRate}`,
      // Moves the index to the front, so that a stream plays before it has downloaded.
      '-movflags +faststart',
    ];
    const ffmpeg = spawn('ffmpeg', [...options.join(' ').split(' '), outputPath], {
      stdio: ['pipe', 'inherit', 'inherit'],
    });
    this.input = ffmpeg.stdin;
    this.exit = once(ffmpeg, 'close');
  }

  async writeFrame(jpeg: Buffer): Promise<void> {
    if (!this.input.write(jpeg)) {
      await once(this.input, 'drain');
    }
  }

  closeInput(): void {
    this.input.end();
  }

  async finishFile(): Promise<void> {
    this.closeInput();
    const [exitCode] = await this.exit;
    if (exitCode !== 0) {
      throw new Error(`ffmpeg's exit code must be 0, got ${exitCode}`);
    }
  }
}

import type { ExpoWebGLRenderingContext } from 'expo-gl';

import type { OffscreenFrame } from '@/src/context/services';

/** A framebuffer with colour and depth. Its size is in pixels. */
export class OffscreenTarget implements OffscreenFrame {
  readonly framebuffer: WebGLFramebuffer;

  private readonly renderbuffers: WebGLRenderbuffer[];

  constructor(
    readonly gl: ExpoWebGLRenderingContext,
    readonly width: number,
    readonly height: number
  ) {
    this.framebuffer = gl.createFramebuffer();
    gl.bindFramebuffer(gl.FRAMEBUFFER, this.framebuffer);
    this.renderbuffers = [
      this.attachRenderbuffer(gl.COLOR_ATTACHMENT0, gl.RGBA8),
      this.attachRenderbuffer(gl.DEPTH_ATTACHMENT, gl.DEPTH_COMPONENT24),
    ];
  }

  dispose(): void {
    this.gl.deleteFramebuffer(this.framebuffer);
    this.renderbuffers.forEach(renderbuffer => this.gl.deleteRenderbuffer(renderbuffer));
  }

  private attachRenderbuffer(attachment: GLenum, format: GLenum): WebGLRenderbuffer {
    const { gl } = this;
    const renderbuffer = gl.createRenderbuffer();
    gl.bindRenderbuffer(gl.RENDERBUFFER, renderbuffer);
    gl.renderbufferStorage(gl.RENDERBUFFER, format, this.width, this.height);
    gl.framebufferRenderbuffer(gl.FRAMEBUFFER, attachment, gl.RENDERBUFFER, renderbuffer);
    return renderbuffer;
  }
}

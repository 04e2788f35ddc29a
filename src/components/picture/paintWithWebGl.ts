import { LUMA } from '../../colour/grade';
import type { PageFrame } from '../../services/previewWire';
import { TONE_STEPS, type GradeTables } from './gradeTables';
import { withVideoFrame } from './withVideoFrame';

/** One triangle that covers the canvas. */
const VERTEX = `#version 300 es
out vec2 place;
void main() {
  place = vec2(gl_VertexID & 1, gl_VertexID >> 1) * 2.0;
  gl_Position = vec4(place.x * 2.0 - 1.0, 1.0 - place.y * 2.0, 0.0, 1.0);
}`;

const FRAGMENT = `#version 300 es
precision highp float;
uniform sampler2D picture, tones;
uniform vec2 shift;
uniform float saturation;
in vec2 place;
out vec4 colour;
vec4 tone(float code) { return texelFetch(tones, ivec2(code * 255.0 + 0.5, 0), 0); }
void main() {
  vec3 code = texture(picture, place + shift).rgb;
  vec3 toned = vec3(tone(code.r).r, tone(code.g).g, tone(code.b).b);
  colour = vec4(mix(vec3(dot(toned, vec3(${LUMA.join()}))), toned, saturation), 1.0);
}`;

const [PICTURE, TONES] = [0, 1];

function linkProgram(gl: WebGL2RenderingContext): WebGLProgram | null {
  const program = gl.createProgram();
  for (const [type, source] of [[gl.VERTEX_SHADER, VERTEX] as const, [gl.FRAGMENT_SHADER, FRAGMENT] as const]) {
    const shader = gl.createShader(type);
    if (!shader) return null;
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  return program;
}

let onGraphicsCard: boolean | undefined;

/** WebGL that a browser emulates is slower than a plain canvas. */
export function hasFastWebGl(): boolean {
  if (onGraphicsCard === undefined) {
    const gl = document.createElement('canvas').getContext('webgl2', { failIfMajorPerformanceCaveat: true });
    const renderer = gl?.getParameter(
      gl.getExtension('WEBGL_debug_renderer_info')?.UNMASKED_RENDERER_WEBGL ?? gl.RENDERER,
    );
    onGraphicsCard = !!gl && !/swiftshader|llvmpipe|basic render/i.test(renderer);
  }
  return onGraphicsCard;
}

/** Null where the browser refuses WebGL. */
export function paintWithWebGl(canvas: HTMLCanvasElement) {
  const gl = canvas.getContext('webgl2', { alpha: false, antialias: false, depth: false });
  const program = gl && linkProgram(gl);
  if (!program) return null;

  gl.useProgram(program);
  for (const unit of [PICTURE, TONES]) {
    gl.activeTexture(gl.TEXTURE0 + unit);
    gl.bindTexture(gl.TEXTURE_2D, gl.createTexture());
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
  }
  const [tones, shift, saturation] = ['tones', 'shift', 'saturation'].map((name) =>
    gl.getUniformLocation(program, name),
  );
  gl.uniform1i(tones, TONES);

  const upload = (unit: number, width: number, height: number, pixels: Uint8Array) => {
    gl.activeTexture(gl.TEXTURE0 + unit);
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, width, height, 0, gl.RGBA, gl.UNSIGNED_BYTE, pixels);
  };
  const uploadVideo = (video: VideoFrame) => {
    gl.activeTexture(gl.TEXTURE0 + PICTURE);
    gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, video);
  };
  return {
    paint(frame: PageFrame, tables: GradeTables): void {
      const { width, height, pixels } = frame;
      if (frame.isI420) withVideoFrame(frame, uploadVideo);
      else upload(PICTURE, width, height, pixels);
      upload(TONES, TONE_STEPS, 1, tables.tones);
      gl.uniform2fv(shift, tables.shift);
      gl.uniform1f(saturation, tables.saturation);
      gl.viewport(0, 0, width, height);
      gl.drawArrays(gl.TRIANGLES, 0, 3);
    },
    // A page may hold only a few contexts, and loses its oldest past that.
    release: () => gl.getExtension('WEBGL_lose_context')?.loseContext(),
  };
}

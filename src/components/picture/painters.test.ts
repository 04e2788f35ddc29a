import loadSkia from 'canvaskit-wasm';
import { buildSync } from 'esbuild';
import { chromium } from 'playwright-core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { findChromium } from '../../../scripts/programs.mjs';
import { distance } from '../../../test/support/decoding';
import { gradeColour } from '../../colour/grade';
import { clamp } from '../../colour/maths';
import { gradeSchema } from '../../model/schema/colour';
import { gradeTablesOf, TONE_STEPS } from './gradeTables';
import { PICTURE_SHADER } from './pictureShader';

const [width, height] = [64, 16];
const colourAt = (x, y) => [(x + y * 64) % 256, (x * 5 + y * 3) % 256, (x * y) % 256];
const rgba = (paint) =>
  Array.from({ length: width * height }, (_, at) => [...paint(at % width, Math.floor(at / width)), 255]).flat();
const pixels = Uint8Array.from(rgba(colourAt));

let browser, page, skia;
beforeAll(async () => {
  skia = await loadSkia();
  browser = await chromium.launch({ executablePath: findChromium() });
  page = await browser.newPage();
  const contents = "export * from './paintWithCanvas';";
  const bundle = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    globalName: 'painters',
    write: false,
  });
  await page.addScriptTag({ content: bundle.outputFiles[0].text });
});
afterAll(() => browser?.close());

const inChromium =
  (frame = { width, height, pixels }) =>
  (tables) =>
    page.evaluate(
      ({ frame, tables }) => {
        const { width, height } = frame;
        const canvas = new OffscreenCanvas(width, height);
        window.painters.paintWithCanvas(canvas)(frame, tables);
        const copy = new OffscreenCanvas(width, height).getContext('2d');
        copy.drawImage(canvas, 0, 0);
        return [...copy.getImageData(0, 0, width, height).data];
      },
      { frame, tables },
    );

function inSkia({ tones, shift, saturation, grey }) {
  const { AlphaType, ColorSpace, ColorType, FilterMode, MipmapMode, TileMode } = skia;
  const info = {
    width,
    height,
    alphaType: AlphaType.Opaque,
    colorType: ColorType.RGBA_8888,
    colorSpace: ColorSpace.SRGB,
  };
  const smooth = [TileMode.Clamp, FilterMode.Linear, MipmapMode.None];
  const children = [
    skia.MakeImage(info, pixels, width * 4).makeShaderOptions(TileMode.Repeat, ...smooth),
    skia
      .MakeImage({ ...info, width: TONE_STEPS, height: 1 }, tones, tones.length)
      .makeShaderOptions(TileMode.Clamp, ...smooth),
  ];
  const paint = new skia.Paint();
  paint.setShader(
    skia.RuntimeEffect.Make(PICTURE_SHADER).makeShaderWithChildren(
      [width, height, ...shift, saturation, ...grey],
      children,
    ),
  );
  const canvas = skia.MakeSurface(width, height).getCanvas();
  canvas.drawPaint(paint);
  return canvas.readPixels(0, 0, info);
}

describe.each([
  ['a browser’s canvas', inChromium()],
  ['the phone’s Skia shader', inSkia],
])('%s', (_, draw) => {
  test.each([
    {},
    { gamma: [4, 2, 0.5], exposure: 2, pan: 90, tilt: 45 },
    { saturation: 1.7, lift: [0.1, -0.1, 0], gain: [0.6, 1.5, 1], pan: -135, tilt: -22.5 },
  ])('draws the grade %j as the lamps get it', async (settings) => {
    const grade = gradeSchema.parse(settings);
    const expected = rgba((x, y) => {
      const from = colourAt(
        (x - (grade.pan / 360) * width + width) % width,
        clamp(y + (grade.tilt / 180) * height, 0, height - 1),
      );
      return gradeColour(
        grade,
        from.map((code) => code / 255),
      ).map((code) => code * 255);
    });
    expect(distance(await draw(gradeTablesOf(grade)), expected)).toBeLessThan(2);
  });
});

describe('a browser’s canvas', () => {
  test.each([
    { yuv: [0, 128, 128], rgb: [0, 0, 0] },
    { yuv: [26, 128, 128], rgb: [26, 26, 26] },
    { yuv: [255, 128, 128], rgb: [255, 255, 255] },
    { yuv: [41, 106, 223], rgb: [191, 0, 0] },
    { yuv: [137, 54, 41], rgb: [0, 191, 0] },
    { yuv: [14, 223, 119], rgb: [0, 0, 191] },
  ])('draws Rec.709 planes of $yuv as $rgb, and grades them', async ({ yuv, rgb }) => {
    const planes = yuv.flatMap((value, plane) => Array((width * height) / (plane ? 4 : 1)).fill(value));
    const planar = { layout: 'yuv420', bits: 8, matrix: 'rec709', fullRange: true };
    const draw = inChromium({ width, height, planar, pixels: Uint8Array.from(planes) });
    for (const gain of [1, 0.5]) {
      const drawn = await draw(gradeTablesOf(gradeSchema.parse({ gain: [gain, gain, gain] })));
      expect(
        distance(
          drawn,
          rgba(() => rgb.map((code) => code * gain)),
        ),
      ).toBeLessThan(2);
    }
  });
});

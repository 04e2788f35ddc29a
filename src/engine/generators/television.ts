import { bytesOf } from '../../colour/convert';
import { createCanvas, defineGenerator, palette, percent, rgb, speed } from './generator';
import { drift, hash } from './noise';
import { pack } from './ramp';

/** Each beat may hold one cut. */
const BEAT_SECONDS = 0.5;
/** A cut falls this far into its beat at most, so that no shot is a mere flash. */
const LATEST_CUT = 0.5;
/** Every run of this many beats has a cut, however slow the pace. */
const RUN_BEATS = 16;

/** What is drawn by lot for each beat. */
const LOTS = { cuts: 0, moment: 1, level: 2, ground: 3, subject: 4, x: 5, y: 6, run: 7 };
const lot = (beat: number, which: number) => hash(8 * beat + which) % 1;

const cutTime = (beat: number) => (beat === 0 ? 0 : (beat + LATEST_CUT * lot(beat, LOTS.moment)) * BEAT_SECONDS);

function hasCut(beat: number, chance: number): boolean {
  const inRun = beat % RUN_BEATS;
  return lot(beat, LOTS.cuts) < chance || inRun === Math.floor(lot(beat - inRun, LOTS.run) * RUN_BEATS);
}

/** The beat in which the shot that is on began. */
function shotAt(time: number, chance: number): number {
  let beat = Math.floor(time / BEAT_SECONDS);
  while (beat > 0 && !(hasCut(beat, chance) && cutTime(beat) <= time)) beat--;
  return beat;
}

/** Shots of uneven length, each a lit subject that drifts over a ground. It never goes out, as a screen doesn't. */
export const television = defineGenerator({
  name: 'Television',
  params: {
    speed: speed(1, 2),
    pace: percent('Pace', 0.5),
    contrast: percent('Contrast', 0.7),
    palette: palette(
      rgb(110, 160, 255),
      rgb(190, 215, 255),
      rgb(255, 255, 255),
      rgb(255, 205, 150),
      rgb(130, 220, 210),
    ),
  },
  start() {
    const { width, height, pixels, frame } = createCanvas(32);
    let colours: ReturnType<typeof bytesOf>[] = [];
    let chance = 0;
    let contrast = 0;
    return {
      frame,
      tune(values) {
        colours = values.palette.map((colour) => bytesOf(colour));
        chance = 0.7 * values.pace ** 2;
        contrast = values.contrast;
      },
      paint(time) {
        const shot = shotAt(time, chance);
        // Each shot takes up the drift somewhere else, so that nothing carries across a cut.
        const moment = time + 7 * shot;
        const ground = colours[Math.floor(lot(shot, LOTS.ground) * colours.length)];
        const subject = colours[Math.floor(lot(shot, LOTS.subject) * colours.length)];
        const waver = 0.7 * drift(moment * 0.8, 1) + 0.3 * drift(moment * 2.3, 2);
        const level = (1 - 0.85 * contrast * lot(shot, LOTS.level)) * (1 - (0.1 + 0.2 * contrast) * waver);
        const groundLevel = level * (1 - 0.5 * contrast);
        const centreX = (0.6 * lot(shot, LOTS.x) + 0.4 * drift(moment * 0.4, 3)) * width;
        const centreY = (0.6 * lot(shot, LOTS.y) + 0.4 * drift(moment * 0.3, 4)) * height;
        const falloff = 4 / (height * height);
        for (let y = 0, at = 0; y < height; y++) {
          for (let x = 0; x < width; x++, at++) {
            const near = 1 / (1 + falloff * ((x - centreX) * (x - centreX) + (y - centreY) * (y - centreY)));
            const lit = near * level;
            const rest = (1 - near) * groundLevel;
            pixels[at] = pack(
              subject[0] * lit + ground[0] * rest,
              subject[1] * lit + ground[1] * rest,
              subject[2] * lit + ground[2] * rest,
            );
          }
        }
      },
    };
  },
});

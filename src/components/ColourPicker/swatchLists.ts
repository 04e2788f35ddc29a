import { DAYLIGHT } from '../../colour/adjust';
import type { Colour } from '../../colour/colour';
import { copyText } from '../../colour/format';
import { duvOf } from '../../colour/tint';
import { withDetails } from '../../model/details';
import { freeName } from '../../model/freeName';
import { newId } from '../../model/schema/fields';
import type { Swatch } from '../../model/types';
import { currentProject, edit } from '../../stores/project';
import { changeSettings, useShow } from '../../stores/show';
import { toast } from '../../stores/toast';

const RECENT_COUNT = 8;
const MAX_SWATCHES = 1000;

const white = (name: string, kelvin: number, tint = 0) => ({ name, colour: { ...DAYLIGHT, kelvin, duv: duvOf(tint) } });

const pure = (name: string, hue: number) => ({
  name,
  colour: { model: 'hsi', hue, saturation: 1, intensity: 1 } satisfies Colour,
});

export const LIGHT_SOURCES = [
  white('Candle', 1950),
  white('Sodium', 2100, 5),
  white('Household', 2700),
  white('Tungsten', 3200),
  white('Fluorescent', 4100, 25),
  white('Daylight', 5600),
  white('Shade', 7500),
  // As films light it. Real moonlight is near 4,100 K.
  white('Moonlight', 9500, 25),
];

export const PURE_COLOURS = [
  pure('Red', 0),
  pure('Orange', 30),
  pure('Yellow', 60),
  pure('Green', 120),
  pure('Cyan', 180),
  pure('Blue', 240),
  pure('Violet', 270),
  pure('Magenta', 300),
];

export function rememberColour(colour: Colour): void {
  const earlier = useShow.getState().settings.recentColours.filter((other) => copyText(other) !== copyText(colour));
  changeSettings({ recentColours: [colour, ...earlier].slice(0, RECENT_COUNT) });
}

function editSwatches(recipe: (swatches: Swatch[]) => Swatch[]): void {
  edit((whole) => withDetails(whole, { swatches: recipe(whole.project.swatches) }));
}

/** Says so where there is no room. A project that came with more than the limit keeps them all. */
export function checkRoomForSwatch(): boolean {
  const hasRoom = currentProject().project.swatches.length < MAX_SWATCHES;
  if (!hasRoom)
    toast(`A project holds at most ${MAX_SWATCHES.toLocaleString('en')} swatches. Delete some to save this one.`);
  return hasRoom;
}

export function saveSwatch(name: string, colour: Colour): void {
  if (checkRoomForSwatch()) placeSwatch({ id: newId(), name, colour }, Infinity);
}

/** Adds, replaces or moves a swatch, so that it stands at `index`. A new name that another has gets a number. */
export function placeSwatch(swatch: Swatch, index: number): void {
  editSwatches((swatches) => {
    const others = swatches.filter(({ id }) => id !== swatch.id);
    const isRenamed = swatches.find(({ id }) => id === swatch.id)?.name !== swatch.name;
    const name = isRenamed
      ? freeName(
          others.map((other) => other.name),
          swatch.name,
        )
      : swatch.name;
    return [...others.slice(0, index), { ...swatch, name }, ...others.slice(index)];
  });
}

/** Puts another swatch, or none, in the place of one, and offers to put it back. */
function swapSwatch(swatch: Swatch, replacements: Swatch[], verb: string): void {
  const { id: projectId, swatches } = currentProject().project;
  editSwatches(() => swatches.flatMap((each) => (each.id === swatch.id ? replacements : each)));
  toast(`${verb} “${swatch.name}”.`, {
    label: 'Undo',
    run: () => currentProject().project.id === projectId && placeSwatch(swatch, swatches.indexOf(swatch)),
  });
}

export const deleteSwatch = (swatch: Swatch): void => swapSwatch(swatch, [], 'Deleted');

export const recolourSwatch = (swatch: Swatch, colour: Colour): void =>
  swapSwatch(swatch, [{ ...swatch, colour }], 'Replaced');

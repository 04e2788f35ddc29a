import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findProfile } from '../../fixtures/library';
import { cellCount, hasFixedCells, totalCells } from '../cells';
import { Fault } from '../fault';
import { patchOf } from '../patch';
import { profileSchema } from '../schema/profile';
import { projectSchema } from '../schema/project';
import {
  addFixtures,
  changeGrid,
  changeMode,
  duplicateFixtures,
  importFixtures,
  libraryIdOf,
  moveToFreeAddress,
  removeFixtures,
  reorderFixtures,
  restoreFixtures,
  updateFixtures,
} from '.';

const EMPTY = projectSchema.parse({});
const generic = (key, modeName = '8-bit') => ({ profile: findProfile(`bundled:generic/${key}`), modeName });
const grid = (pixelCols, pixelRows = 1) => ({ pixelCols, pixelRows });

function lamp(id, source, types, cellCount = 1) {
  const mode = { channels: types.map((type) => ({ type })), pixelChannels: types.map((_, at) => at), cellCount };
  return { profile: profileSchema.parse({ id, source, name: id, modes: [mode] }), modeName: 'Default' };
}

const RGB = generic('rgb');
const TUBE = lamp('Tube', 'library', ['red', 'green', 'blue'], 16);
const OWN = lamp('Own', 'custom', ['dimmer']);
const OWN_EDITED = lamp('Own', 'custom', ['dimmer', 'fan']);

const patchSheet = ({ fixtures }) => fixtures.map((f) => `${f.name} ${f.startUniverse}/${f.startAddress}`);
const firstId = (project) => project.fixtures[0].id;

describe('adding', () => {
  it('centres a fixture, with square cells whatever the picture’s shape', () => {
    for (const aspect of [16 / 9, 9 / 16]) {
      const { x, y, w, h } = addFixtures(EMPTY, { ...RGB, grid: grid(8, 2), aspect }).fixtures[0].rect;
      expect([x + w / 2, y + h / 2]).toEqual([expect.closeTo(0.5), expect.closeTo(0.5)]);
      expect((w * aspect) / 8).toBeCloseTo(h / 2);
    }
  });

  it('names and addresses fixtures in order, on into the next universe', () => {
    const project = addFixtures(addFixtures(EMPTY, RGB), { ...RGB, grid: grid(100), count: 3 });
    expect(patchSheet(project)).toEqual(['RGB 1 1/1', 'RGB 2 1/4', 'RGB 3 1/304', 'RGB 4 2/92']);
  });

  it('never addresses a lamp across two universes', () => {
    const ten = addFixtures(EMPTY, { ...TUBE, count: 10 });
    expect(patchSheet(addFixtures(ten, { ...TUBE, count: 2 })).slice(9)).toEqual([
      'Tube 10 1/433',
      'Tube 11 2/1',
      'Tube 12 2/49',
    ]);
    expect(patchSheet(duplicateFixtures(ten, [firstId(ten)])).at(-1)).toBe('Tube 11 2/1');
    expect(patchSheet(moveToFreeAddress(ten, firstId(ten)))[0]).toBe('Tube 1 2/1');
    expect(patchSheet(addFixtures(EMPTY, { ...RGB, count: 171 })).at(-1)).toBe('RGB 171 2/1');
    expect(patchSheet(addFixtures(EMPTY, { ...generic('rgbw'), count: 128 })).at(-1)).toBe('RGBW 128 1/509');
  });

  it('leaves room for the channels that whole pixels skip', () => {
    const strip = addFixtures(EMPTY, { ...RGB, grid: grid(171) });
    const project = addFixtures(updateFixtures(strip, [firstId(strip)], { wholePixels: true }), RGB);
    expect(patchSheet(project)).toEqual(['RGB 1 1/1', 'RGB 2 2/4']);
  });

  it('lays any number out on the picture, apart and in reading order', () => {
    const side = fc.integer({ min: 1, max: 6 });
    const aspects = fc.constantFrom(0.5, 1, 16 / 9, 4);
    fc.assert(
      fc.property(side, side, fc.integer({ min: 1, max: 70 }), aspects, (cols, rows, count, aspect) => {
        const kind = { ...RGB, grid: grid(cols, rows) };
        const row = { ...kind, name: 'Row', universe: 1, address: 1, send: true };
        const added = addFixtures(EMPTY, { ...kind, count, aspect });
        for (const { fixtures } of [added, importFixtures(EMPTY, Array(count).fill(row), aspect)]) {
          fixtures.forEach(({ rect: { x, y, w, h } }, at) => {
            const next = fixtures[at + 1]?.rect;
            expect(x >= 0 && y >= 0 && x + w <= 1 && y + h <= 1).toBe(true);
            if (next) expect(next.y > y + h || (next.y === y && next.x > x + w)).toBe(true);
          });
        }
      }),
    );
  });

  it('keeps a patch sheet’s names, addresses and Send', () => {
    const project = importFixtures(EMPTY, [
      { ...TUBE, name: 'Dash', universe: 7, address: 101, send: false },
      { ...RGB, name: 'Key', universe: 2, address: 5, send: true },
    ]);
    expect(patchSheet(project)).toEqual(['Dash 7/101', 'Key 2/5']);
    expect(project.fixtures).toMatchObject([{ send: false, pixelCols: 16 }, { send: true }]);
  });

  it('refuses the 2,561st cell, by any way in', () => {
    const full = addFixtures(addFixtures(EMPTY, RGB), { ...RGB, grid: grid(2559) });
    const message = 'A project holds at most 2,560 cells, and this would make 2,561.';
    expect(() => addFixtures(full, RGB)).toThrow(message);
    expect(() => importFixtures(full, [{ ...RGB, name: 'A', universe: 1, address: 1, send: true }])).toThrow(message);
    expect(() => duplicateFixtures(full, [firstId(full)])).toThrow(message);
    expect(() => changeGrid(full, firstId(full), { pixelCols: 2 })).toThrow(message);
    expect(() => changeMode(full, firstId(full), TUBE)).toThrow('at most 2,560 cells');
  });

  it('gives a duplicate the next number and the next free address', () => {
    const project = addFixtures(EMPTY, { ...TUBE, count: 2 });
    expect(patchSheet(duplicateFixtures(project, [firstId(project)]))).toEqual([
      'Tube 1 1/1',
      'Tube 2 1/49',
      'Tube 3 1/97',
    ]);
  });
});

describe('profiles', () => {
  it('are carried once, with the modes in use, until their last fixture goes', () => {
    const project = [OWN, RGB, RGB].reduce((so, kind) => addFixtures(so, kind), EMPTY);
    const carried = ({ profiles }) => profiles.map(({ name, modes }) => [name, ...modes.map((mode) => mode.name)]);
    expect(carried(project)).toEqual([
      ['Own', 'Default'],
      ['RGB', '8-bit'],
    ]);
    expect(carried(removeFixtures(project, [firstId(project)]))).toEqual([['RGB', '8-bit']]);
    expect(carried(changeMode(project, firstId(project), generic('rgb', '16-bit')))).toEqual([
      ['RGB', '8-bit', '16-bit'],
    ]);
  });

  it('never change under fixtures that are already placed', () => {
    const reopened = projectSchema.parse(JSON.parse(JSON.stringify(addFixtures(EMPTY, OWN))));
    const project = [OWN_EDITED, OWN_EDITED, OWN].reduce((so, kind) => addFixtures(so, kind), reopened);
    expect(patchOf(project, 'pro').fixtures.map(({ channels }) => channels.length)).toEqual([1, 2, 2, 1]);
    expect(project.profiles.map(({ id }) => libraryIdOf(id))).toEqual(['Own', 'Own']);
  });
});

describe('grids and modes', () => {
  it('only rearranges a real lamp’s cells', () => {
    const project = addFixtures(EMPTY, TUBE);
    expect(changeGrid(project, firstId(project), { pixelRows: 2 }).fixtures[0]).toMatchObject(grid(8, 2));
    expect(() => changeGrid(project, firstId(project), { pixelCols: 5 })).toThrow('This mode has 16 cells');
  });

  it('keeps each cell’s dimmer in its column and row', () => {
    const added = addFixtures(EMPTY, { ...RGB, grid: grid(2, 2) });
    const project = updateFixtures(added, [firstId(added)], { cellDimmers: [0.1, 0.2, 0.3] });
    expect(changeGrid(project, firstId(added), { pixelCols: 3 }).fixtures[0].cellDimmers).toEqual([
      0.1, 0.2, 1, 0.3, 1, 1,
    ]);
  });

  it('clears a match with a change of lamp, and keeps it through a change of mode', () => {
    const added = addFixtures(EMPTY, RGB);
    const match = { asked: { kelvin: 3200, duv: 0 }, read: { kelvin: 3050, duv: 0.002 } };
    const project = updateFixtures(added, [firstId(added)], { match });
    const changed = (kind) => changeMode(project, firstId(project), kind).fixtures[0];
    expect(changed(generic('rgb', '16-bit'))).toMatchObject({ modeName: '16-bit', match });
    expect([changed(generic('rgbw')).match, changed(TUBE).match]).toEqual([null, null]);
  });

  it('keeps a grid through a change of mode where it can, and drops another lamp’s channel values', () => {
    const added = addFixtures(EMPTY, { ...RGB, grid: grid(6, 3) });
    const project = updateFixtures(added, [firstId(added)], { channelValues: { 1: 9 } });
    const changed = (kind) => changeMode(project, firstId(project), kind).fixtures[0];
    expect(changed(generic('grb'))).toMatchObject(grid(6, 3));
    expect(changed(TUBE)).toMatchObject(grid(16));
    expect(changed(generic('strip', '960-channel'))).toMatchObject(grid(320));
    expect(changed(TUBE).channelValues).toEqual({});
    expect(changeMode(project, firstId(project), RGB)).toBe(project);
  });

  it('refuses a fixture of more than 40 universes', () => {
    expect(() => addFixtures(EMPTY, { ...generic('cct-rgbw', '16-bit'), grid: grid(64, 40) })).toThrow('40 universes');
  });
});

describe('any run of edits', () => {
  const number = fc.oneof(
    { arbitrary: fc.integer({ min: 1, max: 16 }), weight: 6 },
    { arbitrary: fc.constantFrom(0, -1, 0.5, 512, 513, 2560, 63999, 64000, NaN, Infinity), weight: 2 },
  );
  const part = fc.double({ min: -0.1, max: 1.1 });
  const grids = fc.record({ pixelCols: number, pixelRows: number });
  const kind = fc
    .tuple(fc.constantFrom(RGB, TUBE, OWN, OWN_EDITED, generic('cct-rgbw', '16-bit')), fc.option(grids, { freq: 2 }))
    .map(([choice, grid]) => ({ ...choice, grid: grid ?? undefined }));
  const address = fc.record({ universe: number, address: number });
  const fields = fc.record(
    {
      startUniverse: number,
      startAddress: number,
      dimmer: part,
      rect: fc.record({ x: part, y: part, w: part, h: part }),
    },
    { requiredKeys: [] },
  );
  const edits = fc.oneof(
    fc.tuple(kind, fc.integer({ min: 0, max: 4 })).map(
      ([k, count]) =>
        (p) =>
          addFixtures(p, { ...k, count }),
    ),
    fc.tuple(kind, address).map(
      ([k, at]) =>
        (p) =>
          importFixtures(p, [{ ...k, ...at, name: 'Row', send: true }]),
    ),
    fields.map((changed) => (p, id) => updateFixtures(p, [id], changed)),
    number.map((pixelRows) => (p, id) => changeGrid(p, id, { pixelRows })),
    grids.map((sides) => (p, id) => changeGrid(p, id, sides)),
    kind.map((k) => (p, id) => changeMode(p, id, k)),
    number.map((place) => (p, id) => reorderFixtures(p, [id], place)),
    fc.constantFrom(duplicateFixtures, removeFixtures).map((change) => (p, id) => change(p, [id])),
  );

  it('leaves a project that opens, with other fixtures untouched', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(edits, fc.nat()), { minLength: 10, maxLength: 30 }), (run) => {
        let project = EMPTY;
        for (const [apply, pick] of run) {
          const before = project;
          const id = before.fixtures[pick % before.fixtures.length]?.id ?? 'absent';
          try {
            project = apply(before, id);
          } catch (error) {
            expect(error).toBeInstanceOf(Fault);
          }
          expect(before.fixtures.every((f) => f.id === id || project.fixtures.includes(f))).toBe(true);
        }
        const patch = patchOf(project, 'pro');
        expect(projectSchema.safeParse(JSON.parse(JSON.stringify(project))).error).toBeUndefined();
        expect(totalCells(project.fixtures)).toBeLessThanOrEqual(2560);
        expect(patch.byId.size).toBe(project.fixtures.length);
        expect(new Set(patch.fixtures.map(({ profile }) => profile)).size).toBe(project.profiles.length);
        patch.fixtures.forEach(({ profile, mode }, at) => {
          if (hasFixedCells(profile, mode)) expect(cellCount(project.fixtures[at])).toBe(mode.cellCount);
        });
      }),
    );
  });
});

describe('restoring a removed fixture', () => {
  const before = addFixtures(addFixtures(EMPTY, TUBE), RGB);
  const [tube, rgb] = before.fixtures;
  const removed = removeFixtures(before, [tube.id]);

  it('brings back its place and profile, and keeps later edits', () => {
    const restored = restoreFixtures(updateFixtures(removed, [rgb.id], { dimmer: 0.5 }), before, [tube.id]);
    expect(restored.fixtures).toEqual([tube, { ...rgb, dimmer: 0.5 }]);
    expect(restored.profiles).toContainEqual(TUBE.profile);
  });

  it('keeps its channels where another version of its profile came since', () => {
    const changed = addFixtures(removed, lamp('Tube', 'library', ['dimmer'], 16));
    const { fixtures } = patchOf(restoreFixtures(changed, before, [tube.id]), 'pro');
    expect(fixtures.map(({ mode }) => mode.channels.length)).toEqual([3, 3, 1]);
  });

  it('leaves a project that has it already, and any other project', () => {
    const other = projectSchema.parse({});
    expect(restoreFixtures(before, before, [tube.id])).toBe(before);
    expect(restoreFixtures(other, before, [tube.id])).toBe(other);
  });
});

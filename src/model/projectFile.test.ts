import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findProfile } from '../fixtures/library';
import { Fault } from './fault';
import { patchOf } from './patch';
import { formatProject, parseProject } from './projectFile';

const RGB = 'bundled:generic/rgb';
const read = (file) => parseProject(typeof file === 'string' ? file : JSON.stringify(file), findProfile);
const withFixture = (fields) => ({
  fixtures: [{ profileId: RGB }, { name: 'Key', profileId: RGB, ...fields }],
  profiles: [bar('custom'), bar('library')],
});
const bar = (source) => ({
  id: source,
  source,
  name: 'Bar',
  modes: [{ name: 'Cells', channels: [{ type: 'dimmer' }], pixelChannels: [0], cellCount: 8 }],
});

describe('a project as a person writes it', () => {
  it('needs only a profile for each fixture, and carries just the modes in use', () => {
    const { fixtures, profiles, output } = read({ fixtures: [{ profileId: RGB }] });
    expect(fixtures[0]).toMatchObject({ name: 'RGB', modeName: '8-bit', startUniverse: 1, pixelCols: 1, send: true });
    expect(profiles.map(({ id, modes }) => [id, modes.length])).toEqual([[RGB, 1]]);
    expect(output).toMatchObject({ protocol: 'sacn', priority: 100, fps: 44 });
  });

  it("gives a fixture the library's first mode, whatever mode an earlier one named", () => {
    const { fixtures } = read({ fixtures: [{ profileId: RGB, modeName: '16-bit' }, { profileId: RGB }] });
    expect(fixtures.map(({ modeName }) => modeName)).toEqual(['16-bit', '8-bit']);
  });

  it("prefers the file's version of a mode, and asks the library for one that the file lacks", () => {
    const carried = { id: RGB, name: 'RGB', modes: [{ name: '8-bit', channels: [{ type: 'blue' }] }] };
    const fixtures = ['8-bit', '16-bit'].map((modeName) => ({ profileId: RGB, modeName }));
    const patch = patchOf(read({ fixtures, profiles: [carried] }), 'pro');
    expect(patch.fixtures.map(({ channels }) => channels.length)).toEqual([1, 6]);
  });

  it.each([
    ['custom', {}, [8, 1]],
    ['custom', { pixelCols: 4 }, [4, 1]],
    ['custom', { pixelRows: 8 }, [1, 8]],
    ['library', { pixelCols: 4 }, [4, 2]],
    ['library', { pixelRows: 1 }, [8, 1]],
  ])('completes the grid of a %s mode from %j', (profileId, grid, expected) => {
    const { pixelCols, pixelRows } = read(withFixture({ profileId, ...grid })).fixtures[1];
    expect([pixelCols, pixelRows]).toEqual(expected);
  });

  it('reads comments, trailing commas, other letter case and quoted numbers', () => {
    const { fixtures, output } = read(`\uFEFF{ // the rig\r
      "Fixtures": [{ "profile_id": "Bundled:Generic/RGB", "MODENAME": "16 Bit", "start address": "17", "_why": 1, }],
      output: { protocol: 'Art-Net' },
    }`);
    expect(fixtures[0]).toMatchObject({ profileId: RGB, modeName: '16-bit', startAddress: 17 });
    expect(output.protocol).toBe('artnet');
  });

  it("takes the data model's links between records, and nulls for what is left out", () => {
    const { fixtures } = read({
      project: { sourceId: 's', outputConfigId: 'o', inputConfigId: 'i', fileUri: null },
      source: null,
      fixtures: [{ projectId: 'p', profileId: RGB, cellDimmers: null, curves: null, modeName: null }],
      output: { id: 'o' },
    });
    expect(fixtures[0]).toMatchObject({ cellDimmers: [], modeName: '8-bit' });
  });

  it('gives a fixture that was copied whole an id of its own', () => {
    const [first, second] = read({ fixtures: Array(2).fill({ id: 'a', profileId: RGB }) }).fixtures;
    expect([first.id, second.id === 'a']).toEqual(['a', false]);
  });
});

describe('a fault', () => {
  it.each([
    [{ startAddress: 600 }, 'startAddress must be a whole number from 1 to 512, not 600.'],
    [{ startAddress: null }, 'startAddress must be a whole number from 1 to 512, not null.'],
    [{ startUniverse: '1.000' }, 'startUniverse must be a whole number from 1 to 63999, not "1.000".'],
    [{ startAdress: 5 }, 'startAdress is not a field. Did you mean startAddress?'],
    [{ universe: 5 }, 'universe is not a field. Did you mean startUniverse?'],
    [{ startAddress: 5, StartAddress: 6 }, 'startAddress is given twice.'],
    [{ rect: { width: 1 } }, 'rect.width is not a field. The fields here are x, y, w, h.'],
    [{ send: 'no' }, 'send must be true or false, not "no".'],
    [{ cellDimmers: [1, 50] }, 'cellDimmers[1] must be a number from 0 to 1, not 50.'],
    [{ profileId: 'ofl:no/such' }, `profileId "ofl:no/such" is neither in the file’s profiles nor in the library.`],
    [{ modeName: 'Turbo' }, 'modeName "Turbo" is not a mode of RGB. It has "8-bit", "16-bit".'],
    [{ profileId: 'library', pixelCols: 3 }, 'pixelCols × pixelRows must make the mode’s 8 cells, not 3.'],
  ])('in %j names the fixture and the field', (fields, message) => {
    expect(() => read(withFixture(fields))).toThrow(new Fault(`Fixture 2 ("Key"): ${message}`));
  });

  it.each([
    ['', 'The file is empty.'],
    ['{"fixtures": [{"na', 'stops before the end'],
    ['{\n  "fixtures": []\n  "output": {}\n}', 'line 3, column 3'],
    ['[]', 'not one of Dapple’s'],
    [{ formatVersion: 3, layers: [] }, 'A newer Dapple saved this file'],
    [{ formatVersion: 'one' }, 'formatVersion must be 1 or 2.'],
    [{ output: { protocol: { toString: 1 } } }, 'output.protocol must be one of sacn, artnet, off.'],
    [{ output: { targets: ['10.0.0'] } }, 'output.targets[0] must be an IPv4 address'],
    [{ profiles: [bar('custom'), bar('custom')] }, 'Two profiles have the id "custom"'],
    [{ mergeRules: [{ universe: 3 }, { universe: 3, mode: 'ltp' }] }, 'Two merge rules are for universe 3'],
  ])('in the file %j names the cause', (file, cause) => {
    expect(() => read(file)).toThrow(cause);
  });

  it('comes one cell past the cap', () => {
    expect(read(withFixture({ pixelCols: 2559 })).fixtures).toHaveLength(2);
    expect(() => read(withFixture({ pixelCols: 2560 }))).toThrow('at most 2,560 cells');
    expect(() => read({ fixtures: Array(200_000).fill({}) })).toThrow('at most 2,560 cells');
  });

  it('stops a project from being saved too big to open again', () => {
    expect(() => formatProject(read({ project: { name: 'é'.repeat(10_000_000) } }))).toThrow('20 MB');
  });
});

it('reads any change to a file as a Fault, or as a project that patches and saves unchanged', () => {
  const whole = formatProject(read({ ...withFixture({ profileId: 'custom' }), source: { generatorType: 'solid' } }));
  const paths = (value) =>
    Object.entries(value).flatMap(([key, part]) => [
      [key],
      ...(part instanceof Object ? paths(part) : []).map((rest) => [key, ...rest]),
    ]);
  const anything = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.integer({ min: -1, max: 600 }));
  fc.assert(
    fc.property(fc.constantFrom(...paths(JSON.parse(whole))), anything, (path, value) => {
      const file = JSON.parse(whole);
      path.slice(0, -1).reduce((part, key) => part[key], file)[path.at(-1)] = value;
      let project;
      try {
        project = read(file);
      } catch (error) {
        return void expect(error).toBeInstanceOf(Fault);
      }
      expect(patchOf(project, 'pro').fixtures).toHaveLength(project.fixtures.length);
      expect(read(formatProject(project))).toEqual(project);
    }),
    { numRuns: 1000 },
  );
});

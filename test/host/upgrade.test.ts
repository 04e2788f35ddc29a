// Release 0.1.0 wrote the data folder in test/samples/release-0.1.0. Its paths place it at /sample/data, with its outside
// files in /sample/shows. The levels here were recorded from that release's packets.
import { cpSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';

import { closing } from '../network/setup';
import bundledLamps from '../samples/bundled-lamps-0.1.0.json';
import { putFile, runDapple, tempFolder } from '../support/cli';
import { paintedClip } from '../support/clips';
import { distance } from '../support/decoding';
import { startReceiver } from '../support/receiver';
import { startShow } from '../support/show';

const [NIGHT_DRIVE, CAR] = ['2hwpk9z5rx2pxe', 'pwhcrsqgfxhlep'];
const CID = '812f855942734f3b8a58aef9fb269bf8';
/** The clip's colour is not its optimized copy's, so the levels say which of them plays. */
const CLIP = [40, 200, 100];

let folder, home;
const textOf = (path) => readFileSync(join(folder, path), 'utf8');
const textFiles = () => readdirSync(folder, { recursive: true }).filter((path) => /\.(dapple|json)$/.test(path));
const dapple = (...args) => runDapple(args, { home, cwd: join(folder, 'shows') });

beforeEach(async () => {
  folder = tempFolder();
  home = join(folder, 'data');
  cpSync(join(__dirname, '../samples/release-0.1.0'), home, { recursive: true });
  for (const path of textFiles()) {
    putFile(join(folder, path), textOf(path).replaceAll('/sample', folder.replaceAll('\\', '/')));
  }
  for (const id of [NIGHT_DRIVE, CAR]) {
    const { file, text } = JSON.parse(textOf(`data/links/${id}.json`));
    putFile(file.uri, text);
  }
  mkdirSync(join(folder, 'shows/clips'));
  await paintedClip(join(folder, 'shows/clips'), () => CLIP, { name: 'drive.mov' });
});

describe('a data folder of 0.1.0', () => {
  it('is listed, opened and tidied with no file changed or lost', async () => {
    const paths = textFiles();
    const before = paths.map(textOf);
    const show = await startShow(home);
    const listed = await show.listProjects();
    expect(listed).toMatchObject(['Untitled', 'Car', 'Night drive'].map((name) => ({ name, fault: null })));
    for (const { id } of listed) await show.openProject(id);
    await show.freeStorage();
    await show.freeSavedElsewhere();
    await show.close();

    expect(show.state.links).toMatchObject({ [NIGHT_DRIVE]: { fault: null }, [CAR]: { fault: null } });
    expect(show.notices()).toEqual([]);
    expect(paths.map(textOf)).toEqual(before);
    expect(readdirSync(join(home, 'optimized'))).toHaveLength(1);
  });

  it.each([
    ['Night drive.dapple', NIGHT_DRIVE, []],
    ['Car.dapple', CAR, ['Car (as written).dapple']],
  ])('goes on saving to %s', async (name, id, added) => {
    const outside = () => readdirSync(join(folder, 'shows')).sort();
    const before = outside();
    const show = await startShow(home);
    expect(await show.importProject({ name, uri: join(folder, 'shows', name) })).toBe(id);
    const { fixtures } = await show.openProject(id);
    await show.change({ fixtures: [{ id: fixtures[0].id, dimmer: 0.5 }] });

    const saved = () => JSON.parse(textOf(`shows/${name}`));
    await expect.poll(() => saved().fixtures[0].dimmer).toBe(0.5);
    expect(saved()).toMatchObject({ formatVersion: 2, sources: [{ videoUri: 'clips/drive.mov' }] });
    expect(outside()).toEqual([...before, ...added].sort());
  });

  it('plays its optimized copy with the same levels and CID', async () => {
    const wire = closing(await startReceiver({ port: 5568 }));
    expect(await dapple('play', 'Night drive.dapple', '--seconds', '0.1')).toMatchObject({ status: 0 });
    await expect.poll(() => wire.terminated).toHaveLength(6);

    expect(wire.frames[0]).toMatchObject({ cid: CID, sourceName: 'Dapple: Night drive', priority: 120 });
    for (const [lamp, universe, address, levels] of [
      ['Wand', 1, 1, [137, 221, 36, 76, 44, 194, 40]],
      ['SkyPanel', 1, 8, [255, 0, 133, 255, 133, 91, 81, 81, 0, 0, 0, 0]],
      ['Tube', 1, 101, Array(16).fill([221, 137, 36]).flat()],
      ['Porch', 2, 1, [78]],
      ['Vortex', 2, 11, [255, 0, 0, 255, 221, 137, 36, 36, 0, 0]],
      ['Neon', 2, 101, [76, 44, 194]],
    ]) {
      expect(wire.levels(universe).splice(address - 1, levels.length), lamp).toEqual(levels);
    }
  });
});

it('the project and the patch sheet in the manual of 0.1.0 still import and play', async () => {
  const wire = closing(await startReceiver({ port: 5568 }));
  expect(await dapple('play', 'Car.dapple', '--seconds', '0.1')).toMatchObject({ status: 0, stdout: '' });
  await expect
    .poll(() =>
      distance(
        wire.levels(1, 64),
        Array(16)
          .fill([...CLIP, 40])
          .flat(),
      ),
    )
    .toBeLessThanOrEqual(1);

  const rows = ['Key,1,1,SkyPanel S60-C,P01', 'Tube,1,21,Astera Titan Tube,42: RGB RGB 16pix', 'Porch,2,1,Dimmer,'];
  putFile(join(folder, 'shows/patch.csv'), ['Name,Universe,Address,Profile,Mode', ...rows].join('\n'));
  const { stdout } = await dapple('import', 'patch.csv', '--into', 'Car.dapple', '--json');
  const added = [
    { name: 'Key', profileId: 'ofl:arri/skypanel-s60c', modeName: 'P01: CCT & RGBW 8bit' },
    { name: 'Tube', profileId: 'ofl:astera/fp1-titan-tube', modeName: '42: RGB RGB 16pix' },
    { name: 'Porch', profileId: 'bundled:generic/dimmer', modeName: '8-bit' },
  ];
  expect(JSON.parse(stdout).rows).toMatchObject(added.map((row, at) => ({ ...row, line: at + 2, errors: [] })));
  expect(JSON.parse(textOf('shows/Car.dapple')).fixtures.slice(2)).toMatchObject(added);
});

it('the bundled lamps of 0.1.0 keep their ids, and their modes still come first', async () => {
  const lamps = JSON.parse((await dapple('fixtures', '--json')).stdout);
  const listed = bundledLamps.map(({ id, modes }) => {
    const lamp = lamps.find((each) => each.id === id);
    return { ...lamp, modes: lamp?.modes.slice(0, modes.length) };
  });
  expect(listed).toEqual(bundledLamps);
});

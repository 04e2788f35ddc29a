import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';

import { pickPath, places } from '../../../host/disk/places';
import { putFile, tempFolder } from '../../../test/support/cli';
import { startShow } from '../../../test/support/show';
import { readProject } from '../projectText';
import { writeShowFolder } from './writeFolder';

const clip = (name, text = name) => putFile(join(tempFolder(), name), text);
const written = (...sources) => ({
  formatVersion: 2,
  project: { name: 'Night: 2/3' },
  sources,
  fixtures: [{ name: 'Key', profileId: 'bundled:generic/rgb' }],
});
const namesIn = (folder) => readdirSync(folder, { recursive: true }).sort();

function longClip() {
  const path = clip('long.mov');
  truncateSync(path, 9e6);
  return path;
}

async function showWith(project) {
  const show = await startShow();
  putFile(join(show.home, 'projects/a.dapple'), project);
  return show;
}

describe('an export', () => {
  it('holds each clip once under a relative path, and opens after a move', async () => {
    const [first, second] = [clip('Drive é.mov', 'one'), clip('drive É.mov', 'two')];
    const show = await showWith(
      written(
        { videoUri: first, optimizedUri: clip('small.mov') },
        { videoUri: second, optimizedUri: join(tempFolder(), 'gone.mov') },
        { videoUri: first },
        { videoUri: join(tempFolder(), 'gone.mov'), optimizedUri: clip('left.mov') },
        { generatorType: 'chase' },
      ),
    );
    const drive = tempFolder();
    await show.exportProject('a', pickPath(drive));
    expect(show.notices().join()).toContain('Exported to the folder “Night- 2-3”');

    const moved = join(drive, 'moved');
    renameSync(join(drive, 'Night- 2-3'), moved);
    [first, second].forEach((path) => rmSync(path));
    expect(readdirSync(moved).sort()).toEqual([
      'Dapple.gdtf',
      'Night- 2-3.dapple',
      'media',
      'media-optimized',
      'patch.csv',
    ]);
    expect(namesIn(join(moved, 'media'))).toEqual(['Drive é.mov', 'drive É 2.mov']);

    const other = await startShow();
    const { sources } = await other.saved(await other.importFolder(pickPath(moved)));
    const contents = sources.map((each) =>
      [each.videoUri, each.optimizedUri].map((uri) => uri && readFileSync(uri, 'utf8')),
    );
    expect(contents).toEqual([
      ['one', 'small.mov'],
      ['two', null],
      ['one', null],
      ['left.mov', null],
      [null, null],
    ]);
    await expect(other.importFolder(pickPath(drive))).rejects.toThrow('holds no Dapple project');
  });

  it('takes a new name beside an earlier one', async () => {
    const [show, drive] = [await showWith(written()), tempFolder()];
    const earlier = putFile(join(drive, 'NIGHT- 2-3/patch.csv'), 'theirs');
    await show.exportProject('a', pickPath(drive));
    expect(readdirSync(drive).sort()).toEqual(['NIGHT- 2-3', 'Night- 2-3 2']);
    expect(readFileSync(earlier, 'utf8')).toBe('theirs');
  });

  it.each(['cancelHandover', 'close'])('shows progress, runs alone, and leaves nothing after %s', async (stop) => {
    const [show, drive] = [await showWith(written({ videoUri: longClip() })), tempFolder()];
    const seen = [];
    show.subscribe(({ state }) => state?.handover?.progress > 0 && seen.push(state.handover.progress) && show[stop]());
    const exporting = show.exportProject('a', pickPath(drive));
    await expect(show.exportProject('a', pickPath(drive))).rejects.toThrow('Another show');
    await exporting;
    expect([seen, namesIn(drive)]).toEqual([[0.46], []]);
    expect(show.state).toMatchObject({ handover: null, exportFault: null });
  });

  it('names a missing clip until that is dismissed', async () => {
    const [show, drive] = [await showWith(written({ videoUri: join(tempFolder(), 'gone.mov') })), tempFolder()];
    await show.exportProject('a', pickPath(drive));
    expect([show.state.exportFault, namesIn(drive)]).toEqual([expect.stringContaining('gone.mov is missing'), []]);
    await show.cancelHandover();
    expect(show.state.exportFault).toBeNull();
  });
});

describe('a show’s new folder', () => {
  const write = (videoUri, drive, onProgress = () => undefined) =>
    writeShowFolder(
      places,
      readProject(JSON.stringify(written({ videoUri }))),
      { parent: pickPath(drive), name: 'out' },
      { onProgress, signal: new AbortController().signal },
    );

  it('is not made from a clip that changes meanwhile', async () => {
    const [path, drive] = [longClip(), tempFolder()];
    await expect(write(path, drive, () => truncateSync(path, 5e6))).rejects.toThrow('changed while');
    expect(namesIn(drive)).toEqual([]);
  });

  it('gives way to one that appears meanwhile', async () => {
    const drive = tempFolder();
    await expect(write(clip('a.mov'), drive, () => putFile(join(drive, 'out/theirs'), 'x'))).rejects.toThrow('exists');
    expect(namesIn(drive)).toEqual(['out', join('out', 'theirs')]);
  });

  it('can be an empty one', async () => {
    const drive = tempFolder();
    mkdirSync(join(drive, 'out'));
    await write(clip('a.mov'), drive);
    expect([existsSync(join(drive, 'out/media/a.mov')), readdirSync(join(drive, 'out')).length]).toEqual([true, 4]);
  });
});

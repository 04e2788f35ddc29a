import fc from 'fast-check';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';

import { primariesNote, readMovieTags } from '../../modules/video/phone/movieTags';
import { readStillTags } from '../../modules/video/phone/stillTags';
import { ffmpeg, generatedClip, H264, PRORES } from '../support/clips';
import { scratchFolder } from './run';

const scratch = scratchFolder();
const bytesOf = (file: Uint8Array) => ({
  size: file.length,
  read: (at, length) => new DataView(Uint8Array.from(file.subarray(at, at + length)).buffer),
});
const make = async (name: string, encode: string[]) =>
  readFileSync(await generatedClip(path.join(scratch, name), 'testsrc2=s=64x36:d=0.04', encode));
const tagsFor = (primaries: string, transfer = 'bt709') => [
  '-vf',
  `setparams=colorspace=bt709:color_primaries=${primaries}:color_trc=${transfer}`,
];

function decode(name: string, file: Uint8Array, ...filters: string[]) {
  writeFileSync(path.join(scratch, name), file);
  return ffmpeg(['-i', path.join(scratch, name), '-vf', ['extractplanes=y', ...filters].join(), '-f', 'rawvideo', '-']);
}

const orienting = (quarterTurns: number, mirrored: boolean) => [
  ...Array(quarterTurns).fill('transpose=clock'),
  ...(mirrored ? ['hflip'] : []),
];

describe("a movie's own boxes", () => {
  it.each([
    ['P3', 12, [...H264, ...tagsFor('smpte432')]],
    ['Rec.2020 ProRes', 9, [...PRORES, ...tagsFor('bt2020')]],
    ['HLG, which is tone-mapped,', 1, [...H264, ...tagsFor('bt2020', 'arib-std-b67')]],
    ['no tags', undefined, H264],
    [
      'P3 after a sound track',
      12,
      ['-f', 'lavfi', '-i', 'sine=d=0.1', '-map', '1', '-map', '0', ...H264, ...tagsFor('smpte432')],
    ],
  ])('give %s the primaries %s', async (_, primaries, encode) => {
    expect(readMovieTags(bytesOf(await make('a.mov', encode)))).toEqual({
      isCutShort: false,
      mirrored: false,
      primaries,
    });
  });

  // Each is a track header's matrix, with the turns that AVFoundation and Media3 find in it.
  it.each([
    [[0, 1, -1, 0], 1],
    [[-1, 0, 0, -1], 2],
    [[-1, 0, 0, 1], 0],
    [[1, 0, 0, -1], 2],
    [[0, 1, 1, 0], 1],
    [[0, -1, -1, 0], 3],
  ])('mirror %j as ffmpeg does', async ([a, b, c, d], quarterTurns) => {
    const plain = await make('a.mp4', H264);
    const marked = Buffer.from(plain);
    [a, b, 0, c, d].forEach((value, at) => marked.writeInt32BE(value << 16, marked.lastIndexOf('tkhd') + 44 + at * 4));
    const { mirrored } = readMovieTags(bytesOf(marked));
    expect(await decode('a.mp4', plain, ...orienting(quarterTurns, mirrored))).toEqual(await decode('b.mp4', marked));
  });

  it("take a copy's primaries from its note, which leaves it playable", async () => {
    const copy = await make('a.mp4', [...H264, ...tagsFor('bt709')]);
    const noted = Buffer.concat([copy, primariesNote(12)]);
    expect(readMovieTags(bytesOf(noted))).toMatchObject({ primaries: 12, isCutShort: false });
    expect(await decode('a.mp4', noted)).toEqual(await decode('b.mp4', copy));
  });
});

describe('a still', () => {
  const SIZE = { width: 64, height: 36 };

  it.each(['a.png', 'a.jpg'])('such as %s has its size, and is damaged if cut anywhere', async (name) => {
    const file = await make(name, []);
    const withTrailer = Buffer.concat([file, Buffer.from('a video')]);
    expect(readStillTags(bytesOf(withTrailer))).toEqual({ size: SIZE, quarterTurns: 0, mirrored: false });
    for (let length = 4; length < file.length - 4; length += 7) {
      expect(readStillTags(bytesOf(file.subarray(0, length)))).toBe('damaged');
    }
  });

  it.each([2, 3, 4, 5, 6, 7, 8])("is set upright from Exif's orientation %i as ffmpeg does", async (orientation) => {
    const plain = await make('a.jpg', []);
    const tiff =
      orientation % 2
        ? `4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000`
        : `49492a0008000000 0100 1201 0300 01000000 0${orientation}000000`;
    const exif = Buffer.from(`ffd8 ffe1 0022 457869660000 ${tiff} 00000000`.replaceAll(' ', ''), 'hex');
    const marked = Buffer.concat([exif, plain.subarray(2)]);
    const { quarterTurns, mirrored } = readStillTags(bytesOf(marked));
    expect(await decode('a.jpg', plain, ...orienting(quarterTurns, mirrored))).toEqual(await decode('b.jpg', marked));
  });
});

it('never throws on a damaged file, nor takes a movie for a still', async () => {
  const files = [
    await make('a.mov', [...H264, ...tagsFor('smpte432')]),
    await make('a.png', []),
    await make('a.jpg', []),
  ];
  expect(readStillTags(bytesOf(files[0]))).toBeNull();
  const anyDamage = fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 1, 7, 255)), { maxLength: 60, size: 'max' });
  const survives = fc.property(fc.constantFrom(...files), anyDamage, fc.nat(9000), (whole, damage, length) => {
    const file = Buffer.from(whole);
    for (const [at, byte] of damage) file[at % file.length] = byte;
    for (const read of [readMovieTags, readStillTags])
      expect(() => read(bytesOf(file.subarray(0, length)))).not.toThrow();
  });
  fc.assert(survives, { numRuns: 1000 });
});

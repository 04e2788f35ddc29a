// Each edit takes a project and returns the next, keeping the identity of whatever it leaves alone. One that cannot be
// made throws a Fault. An id that the project does not hold changes nothing.
export {
  addFixtures,
  duplicateFixtures,
  importFixtures,
  namesFor,
  restoreFixtures,
  type Addition,
  type ImportedFixture,
} from './add';
export { moveToFreeAddress, readdress, usualStart } from './addresses';
export { changeGrid } from './grid';
export { addGroup, refuseGroupName, removeGroup, updateGroup } from './groups';
export { breaksLock } from './lock';
export { carryOver, changeMode, hasFreeGrid } from './mode';
export { placeFixtures } from './place';
export { libraryIdOf } from './profiles';
export {
  goLive,
  keepLive,
  pinFixtures,
  removalWarning,
  removeSource,
  renameSource,
  restoreSource,
  trimSource,
  updateSource,
} from './sources';
export {
  brightest,
  dimTogether,
  findFixture,
  findFixtures,
  removeFixtures,
  reorderFixtures,
  updateFixtures,
  type FixtureFields,
} from './update';

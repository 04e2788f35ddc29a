// Each edit takes a project and returns the next, keeping the identity of whatever it leaves alone. One that cannot be
// made throws a Fault. An id that the project does not hold changes nothing.
export { addFixtures, duplicateFixture, importFixtures, restoreFixture, type ImportedFixture } from './add';
export { moveToFreeAddress } from './addresses';
export { changeGrid } from './grid';
export { carryOver, changeMode, hasFreeGrid } from './mode';
export { libraryIdOf } from './profiles';
export { findFixture, removeFixture, reorderFixture, updateFixtures, type FixtureFields } from './update';

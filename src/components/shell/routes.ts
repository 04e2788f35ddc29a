export type Routes = {
  Projects: undefined;
  Stage: undefined;
  /** Opens on this source, or else on the live one. Null is for adding one. */
  Source: { sourceId: string | null } | undefined;
  /** With `replaceFor`, the chosen mode becomes that fixture's, and nothing is added. */
  Library: { replaceFor: string } | undefined;
  FixtureEditor: { fixtureId: string };
  /** `profileId` edits a custom profile. `lampType` and `modeName` build one for a patch sheet's unknown lamp. */
  ProfileBuilder: { profileId?: string; lampType?: string; modeName?: string } | undefined;
  CsvImport: undefined;
  Output: undefined;
  Input: undefined;
  Grade: undefined;
  Test: undefined;
  Licence: undefined;
  Settings: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes an app's routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

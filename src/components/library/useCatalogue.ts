import { useMemo } from 'react';

import { catalogue, type Lamp } from '../../fixtures/catalogue';
import { useShow } from '../../stores/show';

/** Every lamp that can be picked, with the user's own profiles. */
export function useCatalogue(): Lamp[] {
  const own = useShow(({ customProfiles }) => customProfiles);
  return useMemo(() => catalogue(own), [own]);
}

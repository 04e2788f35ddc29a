import { createLicenceService } from '@dapple/licence';

import { Fault } from '../../src/model/fault';
import { LICENCE_KINDS, PAID_TIERS, tierAt, TIERS, type Licence } from '../../src/model/licence';
import { quote } from '../../src/model/reading/wording';
import { oneOf } from '../../src/model/schema/fields';
import { fromStore } from '../../src/show/licensing';
import { createStorage, dataFolder } from '../disk/storage';
import { say } from '../terminal';

const service = () => createLicenceService(createStorage(dataFolder()));

function describe(licence: Licence): string {
  if (licence.tier === 'none') return 'No licence (tier none): Dapple previews but sends nothing.';
  const { name, universes } = TIERS[licence.tier];
  const day = licence.expiresAt?.slice(0, 'YYYY-MM-DD'.length);
  if (tierAt(licence, Date.now()) === 'none')
    return `${name} (${licence.kind}) lapsed on ${day}: Dapple previews but sends nothing.`;
  return `${name} (${licence.kind}): ${universes} universes${day ? `, until ${day}` : ''}.`;
}

function choose<const Values extends readonly [string, ...string[]]>(noun: string, values: Values, typed: string) {
  const { data, error } = oneOf(values).safeParse(typed);
  if (error) throw new Fault(`The ${noun} ${error.issues[0].message}, not ${quote(typed)}.`);
  return data;
}

export async function run(): Promise<void> {
  console.log(describe(await fromStore(service().getLicence())));
}

export async function buy(typedTier: string, typedKind: string): Promise<void> {
  const [tier, kind] = [choose('tier', PAID_TIERS, typedTier), choose('kind', LICENCE_KINDS, typedKind)];
  const licences = service();
  const products = await fromStore(licences.listProducts());
  console.log(describe(await fromStore(licences.purchase(tier, kind))));
  if (products.every(({ price }) => price === null)) say('No payment was taken.');
}

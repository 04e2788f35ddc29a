import { createLicenceService } from '@dapple/licence';

import { Fault } from '../../src/model/fault';
import {
  endOf,
  isBelow,
  LICENCE_KINDS,
  PAID_TIERS,
  purchaseAt,
  purchasesOf,
  tierAt,
  TIERS,
  type Licence,
  type Purchase,
} from '../../src/model/licence';
import { quote } from '../../src/model/reading/wording';
import { oneOf } from '../../src/model/schema/fields';
import { fromStore } from '../../src/show/licensing';
import { createStorage, dataFolder } from '../disk/storage';
import { say } from '../terminal';

const service = () => createLicenceService(createStorage(dataFolder()));

const dayOf = ({ expiresAt }: Purchase) => expiresAt?.slice(0, 'YYYY-MM-DD'.length);

/** The tier that applies at `now`, and each lower one that outlasts it. */
function terms(licence: Licence, now: number): string[] {
  const purchase = purchaseAt(licence, now);
  if (!purchase) return [];
  const { name, universes } = TIERS[purchase.tier];
  const until = purchase.expiresAt ? `, until ${dayOf(purchase)}` : '';
  return [`${name} (${purchase.kind}): ${universes} universes${until}.`, ...terms(licence, endOf(purchase))];
}

function describe(licence: Licence): string {
  const now = Date.now();
  const [last] = purchasesOf(licence);
  if (!last) return 'No licence (tier none): Dapple previews but sends nothing.';
  const current = terms(licence, now);
  if (current.length === 0) {
    return `${TIERS[last.tier].name} (${last.kind}) lapsed on ${dayOf(last)}: Dapple previews but sends nothing.`;
  }
  const losesPro = current.length > 1 && tierAt(licence, now) === 'pro';
  return `${current.join(' Then ')}${losesPro ? ' Reaction diffusion stops when Pro ends.' : ''}`;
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
  const held = await fromStore(licences.getLicence()).catch(() => null);
  if (held && !isBelow(tierAt(held, Number.MAX_VALUE), tier)) {
    console.log(describe(held));
    return say(`This licence already includes ${TIERS[tier].name} for life, so nothing was bought.`);
  }
  const products = await fromStore(licences.listProducts());
  console.log(describe(await fromStore(licences.purchase(tier, kind))));
  if (products.every(({ price }) => price === null)) say('No payment was taken.');
}

// Hermes has no Web Crypto, and ids are drawn from it as soon as the stores load.
import { getRandomValues } from 'expo-crypto';

if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });

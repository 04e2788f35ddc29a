export { packEngine as default } from '../../../scripts/packEngine.mjs';

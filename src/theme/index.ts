export {colors, eggBandColors, tones, type Tone} from './colors';
export {opacities, radii, sizes, spacing} from './spacing';
export {typography, type TextVariant} from './typography';

export {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  textStyles,
  tones,
  type TextVariant,
  type Tone,
} from './theme';

export {
  colors,
  durationsMs,
  fonts,
  opacities,
  radii,
  shadows,
  sizes,
  spacing,
  textStyles,
  tones,
  type TextVariant,
  type Tone,
} from './theme';

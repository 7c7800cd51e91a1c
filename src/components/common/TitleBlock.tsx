import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../config';
import { AppText } from './AppText';

interface TitleBlockProps {
  title: string;
  message: string;
  titleVariant?: 'heading' | 'screenTitle';
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TitleBlock({
  title,
  message,
  titleVariant = 'heading',
  isCentered = false,
  style,
}: TitleBlockProps) {
  return (
    <View style={[styles.block, style]}>
      <AppText role="heading" variant={titleVariant} isCentered={isCentered}>
        {title}
      </AppText>
      <AppText tone="muted" isCentered={isCentered}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
});

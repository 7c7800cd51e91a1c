import Bug from 'lucide-react-native/icons/bug';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import type { FeedbackCategory } from '../../types';
import { AppText, Chip, ChipGroup } from '../common';

const CATEGORY_OPTIONS = [
  { category: 'bug', label: 'Bug', icon: Bug },
  { category: 'idea', label: 'Idea', icon: Lightbulb },
  { category: 'other', label: 'Other', icon: MessageCircle },
] as const;

/** The `category` field of the enclosing `FormProvider`. */
export function CategoryField() {
  const { field } = useController<{ category: FeedbackCategory }>({
    name: 'category',
  });
  return (
    <View style={styles.field}>
      <AppText variant="rowTitle">Category</AppText>
      <ChipGroup role="radiogroup" label="Category">
        {CATEGORY_OPTIONS.map(({ category, label, icon }) => (
          <Chip
            key={category}
            role="radio"
            label={label}
            icon={icon}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});

import ExternalLink from 'lucide-react-native/icons/external-link';
import { AppText, Button } from '../common';

// The bar does not scroll, so at the largest text size it would cover most of a small screen.
const MAX_DISCLOSURE_FONT_SCALE = 1.4;

interface OpenListingBarProps {
  onPress: () => void;
}

export function OpenListingBar({ onPress }: OpenListingBarProps) {
  return (
    <>
      <Button
        label="Open on marketplace"
        icon={ExternalLink}
        isSingleLine
        onPress={onPress}
      />
      <AppText
        variant="caption"
        tone="muted"
        isCentered
        maxFontSizeMultiplier={MAX_DISCLOSURE_FONT_SCALE}
      >
        Opens eBay. We may earn a commission at no cost to you.
      </AppText>
    </>
  );
}
